import { withoutTracking } from '../../../core/linkIdentity.ts';
import { Skip } from './Skip.ts';

const MAX_LENGTH = 2000;

function webAddress(text: string): URL | null {
  const url = /^https?:\/\//i.test(text) && text.length <= MAX_LENGTH ? URL.parse(text) : null;
  return url && !url.username && !url.password ? url : null;
}

/** Returns the link as the feed wrote it, since an affiliate's parameters may not survive re-encoding. */
export function readProductAddress(text: string | undefined): string | Skip {
  if (!text) return new Skip('no link');
  const url = webAddress(text);
  if (!url) return new Skip('the link is not an http(s) address');
  return /^[!-~]+$/.test(text) ? text : url.href;
}

const VARIANT_PARAMETER =
  /^(var(iant|iation)?(_?id)?|v|sku\w*|(dwvar|attribute|selected)\w*|\w*(colou?r|size)\w*|farbe|couleur|kleur|taille|talla|taglia|maat)(=|$)/i;

/** The same for every variant of a product. An affiliate's link is taken for the shop's page that it names. */
export function productPage(link: string | undefined): string | undefined {
  if (!link?.includes('?')) return link?.split('#')[0];
  const named = URL.parse(link)?.searchParams.values().find(webAddress);
  const [place, query] = withoutTracking(named ?? link).split('?');
  const kept = query?.split('&').filter((parameter) => !VARIANT_PARAMETER.test(parameter)) ?? [];
  return kept.length > 0 ? `${place}?${kept.join('&')}` : place;
}

/** An http(s) address or, for a path relative to a feed on disk, a file: one inside the feed's folder. */
export function readImageAddress(text: string | undefined, feed: URL): string | Skip {
  if (!text) return new Skip('no picture');
  if (/^([a-z][a-z0-9+.-]*:|\/\/)/i.test(text)) {
    const url = webAddress(text.startsWith('//') ? `https:${text}` : text);
    return url?.href ?? new Skip("the picture's address is not an http(s) one");
  }
  const path = text.length <= MAX_LENGTH && !/%2f|%5c/i.test(text) ? URL.parse(text, feed.href) : null;
  if (path?.href.startsWith(new URL('.', feed).href)) return path.href;
  return new Skip("the picture's path leaves the feed's folder", text);
}
