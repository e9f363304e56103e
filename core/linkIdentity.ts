// Which part of a link says where it leads. Plain text work, because Hermes has only part of the URL class.
import { postOf, siteOf } from './socialPost.ts';

/** Added by adverts, affiliate networks, mailings, share buttons and shops' own search. */
const TRACKING_PARAMETER =
  /^(utm_\w+|mc_[ce]id|_ga|_gl|gad_\w+|(fb|g|d|tt|tw|y)clid|msclkid|[gw]braid|igsh|igshid|mibextid|epik|srsltid|si|ref_|irclickid|cjevent|awc|ran(mid|eaid|siteid)|_branch_\w+|_(pos|psq|sid|ss|kx)|share_id|social_share)(=|$)/i;

/** Some parameters name the person who shared the link, so they are neither sent on nor stored. */
export function withoutTracking(link: string): string {
  const [, place = '', query = ''] = /^([^?#]*)\??([^#]*)/.exec(link)!;
  // Cut as text, because encoding the rest anew would break a signed address.
  const kept = siteOf(link) ? [] : query.split('&').filter((one) => one && !TRACKING_PARAMETER.test(one));
  return kept.length > 0 ? `${place}?${kept.join('&')}` : place;
}

/** The same for any two shares of one post or page, as far as that shows without following them. */
export function linkIdentity(link: string): string {
  const post = postOf(link);
  if (post) return `${post.site}:${post.id}`;
  const [, host = '', path = '', query = ''] =
    /^https?:\/\/(?:www\.|m\.)?([^/?]*)([^?]*)\??(.*)/i.exec(withoutTracking(link)) ?? [];
  return host ? `${host.toLowerCase()}${path.replace(/\/$/, '')}?${query.split('&').sort().join('&')}` : link;
}
