<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item android:drawable="@drawable/launch_mark" android:width="192dp" android:height="192dp" android:gravity="center" />
</layer-list>
