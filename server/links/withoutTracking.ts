import { siteOf } from '../../core/socialPost.ts';

const TRACKING_PARAMETER =
  /^(utm_\w+|mc_[ce]id|_ga|_gl|(fb|g|d|tt|tw|y)clid|msclkid|[gw]braid|igsh|igshid|mibextid|epik|srsltid|si)(=|$)/i;

/** Some parameters name the person who shared the link, so they are neither sent on nor stored. */
export function withoutTracking(link: URL): URL {
  const url = new URL(link);
  // Cut as text, because URLSearchParams would re-encode the rest and break a signed address.
  const kept = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => !TRACKING_PARAMETER.test(parameter));
  url.search = siteOf(url.href) ? '' : kept.join('&');
  url.hash = '';
  return url;
}
