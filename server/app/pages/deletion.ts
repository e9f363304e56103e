export default /* html */ `
<p><strong>Deleting your account does not cancel your subscription.</strong> The store goes on billing until you cancel it in the
<a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
<a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>

<h2>How to delete it</h2>
<ol>
  <li>Open the app and continue with the Apple ID that you used before. Any phone will do, and you need no subscription.</li>
  <li>Open Profile, or stay on the subscription screen if that is what you see.</li>
  <li>Tap Delete account, and confirm.</li>
</ol>
<p>If you cannot use the app, ask through the support contact on its page in the App Store or Google Play.</p>

<h2>What is removed</h2>
<p>Your profile, scans, photos, favourites, collections and learned preferences are removed from our service at once, and
from the phone that you use to delete them. Any other phone that is signed in removes its copy when it next connects.
This cannot be undone.</p>
<p>We also end the link with your Apple ID and delete your record at RevenueCat. If either cannot be reached, we keep
the one identifier that it needs and try again until it succeeds.</p>

<h2>What remains</h2>
<p>So that your other phones can be told, we keep a hash of each one's sign-in for 180 days. It is linked to nothing else
about you.</p>
<p>A backup made before the deletion holds your data until that backup is replaced. Apple and Google keep their own
records of your purchases.</p>
`;
