import { TRIAL_DAYS } from '../../../core/entitlement.ts';
import { SCANS_PER_DAY } from '../../../core/limits.ts';

export default /* html */ `
<p>Outfit Shopping Finder marks the garments in a photo and shows similar products from shops, within your budget.
By using it you agree to these terms.</p>

<h2>Your subscription</h2>
<ul>
  <li>New scans need a weekly or yearly subscription, bought through the App Store or Google Play at the price shown there.</li>
  <li>The ${TRIAL_DAYS}-day free trial is given once for each store account. When it ends, the paid plan begins.</li>
  <li>A plan renews by itself until you cancel it in your store account. Cancel at least 24 hours before a period ends.
  The store handles payments and refunds.</li>
  <li>You can make up to ${SCANS_PER_DAY} scans in any 24 hours. Scans that fail on our side do not count.</li>
  <li>After a subscription ends, your scans, favourites and collections stay open to you.</li>
</ul>

<h2>Products and prices</h2>
<ul>
  <li>We sell no products. You buy from the shop, on its terms.</li>
  <li>Software finds the matches and can be wrong. A match looks like the garment; it is not the same product.</li>
  <li>Prices and stock come from the shops' own lists or from a product search, and can be out of date. A price marked ≈ is converted at a
  daily rate. The shop's page has the price that you pay.</li>
  <li>We may earn a commission when you buy through a link. That plays no part in the order of the matches.</li>
</ul>

<h2>Your photos</h2>
<p>Your photos stay yours. You allow us to store and analyse them in order to show you matches, as the
<a href="privacy">privacy page</a> describes. Send only photos and posts that you have the right to use, and nothing unlawful.</p>

<h2>Fair use</h2>
<p>The service is for your own shopping. Do not resell it, copy its catalogue or try to get around its limits.
We may close an account that does.</p>

<h2>The service</h2>
<p>The service can be unavailable at times, and its shops can change. Nothing here limits the rights that consumer
law gives you. You can <a href="delete-account">delete your account</a> at any time.
For questions, use the support contact on the app's page in the App Store or Google Play.</p>
`;
