import { SIGNED_OUT_PHOTO_DAYS } from '../../../core/limits.ts';

export default /* html */ `
<p>We keep what the app needs to find and save products for you. We show no adverts and sell no data.</p>

<h2>What we keep</h2>
<ul>
  <li><strong>Your account:</strong> the identifier that Apple gives us, and a token with which we end that link when you
  delete the account. We do not store your name or email address.</li>
  <li><strong>Your choices:</strong> style, budget, currency, department, sizes, country, preferred categories and your consent.</li>
  <li><strong>Your scans:</strong> a private copy of each photo, without its location or other metadata; the garments
  found in it and what you chose for them; and the address of a link that you shared, with the product that it shows.</li>
  <li><strong>What you save and tap:</strong> favourites, collections, and the products that you open, save or mark
  “Not for me”. These order your later results.</li>
  <li><strong>Your subscription:</strong> its status, plan and end date. We never see your payment details.</li>
</ul>
<p>To limit sign-in attempts we keep a hash of your network address for about an hour.</p>
<p>A photo that has not been sent yet stays on your phone. If you sign out and do not sign in again there, the app deletes
it when it is next opened after ${SIGNED_OUT_PHOTO_DAYS} days.</p>

<h2>Who else receives data</h2>
<ul>
  <li><strong>Anthropic</strong> receives a scan's photo, so that its AI model Claude can list the garments. This happens
  only once you have allowed it, and nothing about your account goes with the photo. We do not use photos to identify
  people or to train models.</li>
  <li><strong>Channel3</strong>, a product search, may be asked when our own shops have too few close matches for a garment.
  This too happens only once you have allowed photo analysis. It receives a few words about the garment, such as its colour
  and cut, with your price range, country, currency and department, and whether you accept second-hand. It may show such
  searches to shops. It never receives your photo or anything that identifies you. To keep a product that you saved up to
  date, we ask it for that product again.</li>
  <li><strong>Apple</strong> signs you in.</li>
  <li><strong>RevenueCat</strong> receives your account's random id and your store receipts, and tells us whether you
  are subscribed.</li>
  <li><strong>A social site or a shop</strong> gets a request from our server, not from your phone, when you share a link to it.</li>
  <li><strong>A shop</strong>, and Channel3 or any affiliate network that its link passes through, sees your visit when
  you open a product, as on any website. We may earn a commission if you buy.</li>
  <li><strong>Google</strong> receives a garment's description from your phone if you tap “Search the web”.</li>
</ul>

<h2>Your controls</h2>
<p>All of these are in the app's Profile tab. We keep your data until you use them.</p>
<ul>
  <li><strong>Withdraw consent</strong> stops new scans and searches at Channel3. The rest of the app goes on working.</li>
  <li><strong>Clear history</strong> removes your scans, their photos and what the app has learned from your taps.
  Favourites, hidden products, collections and the scans in them stay. So do the times of your recent scans, for the daily
  limit. A cleared scan goes within a day of leaving its last collection.</li>
  <li><strong><a href="delete-account">Delete account</a></strong> removes everything. So does deleting your Apple
  Account.</li>
</ul>
<p>For a copy of your data, or any question, use the support contact on the app's page in the App Store or Google Play.</p>
`;
