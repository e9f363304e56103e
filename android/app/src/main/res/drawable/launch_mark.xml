<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#1A1714" android:fillType="evenOdd" android:pathData="M49.2 40H50.3Q51 44.6 54 46.4Q57 44.6 57.7 40H58.8Q58.8 44 60 47.2L58 53H50L48 47.2Q49.2 44 49.2 40ZM49.9 54.2H58.1Q63 61 65.6 70Q54 73.6 42.4 70Q45 61 49.9 54.2Z" />
    <path android:fillColor="#0B5563" android:fillType="evenOdd" android:pathData="M46.5 33H72V78H36V43.5H37.3V76.7H70.7V34.3H46.5Z" />
    <path android:fillColor="#0B5563" android:fillType="evenOdd" android:pathData="M30.5 35.5a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0ZM35.1 32.6Q37 32.4 38.1 31.1H39V39H40.7V39.7H35.4V39H37.1V33.1H35.1Z" />
</vector>
