// What a site shows in place of a post. Scanning it would use up a scan to say "No outfit found".
import { ALL_KINDS } from '../../core/kinds.ts';
import { CATEGORIES } from '../../core/taxonomy.ts';

const WALL_PATH = /\/(log[-_]?in|sign[-_]?(in|up))(\.\w+)?(\/|$)/i;
const WALL_HOST = /^(accounts|login|consent)\./;
const WALL_TITLE = /(^|[|•·:/–—-] )(log ?in|sign ?(in|up))($| [|•·:/–—-]| to | or )/i;

export const isWallAddress = ({ hostname, pathname }: URL): boolean =>
  WALL_HOST.test(hostname) || WALL_PATH.test(pathname);

export const isWallTitle = (title: string): boolean => WALL_TITLE.test(title);

/** Tested on host and path. */
const LOGO_AND_AVATAR_PLACES = [
  /^(static\.cdninstagram\.com|abs\.twimg\.com|s\.pinimg\.com|yt3\.(ggpht|googleusercontent)\.com)\//,
  /\/rsrc\.php\//,
  /\/(profile_images|profile_banners|avatars?|logos?|(share|social)[-_]icons?)\//,
  // How Instagram, Threads and TikTok file profile pictures.
  /\/t51\.\d+-19\//,
  /^[^/]*tiktokcdn[^/]*\/.*-avt-/,
];
const LOGO_WORDS = new Set(['logo', 'favicon', 'avatar', 'placeholder']);
const GARMENT_WORDS = new Set([
  ...ALL_KINDS.flatMap((kind) => kind.split(/\W/)),
  ...CATEGORIES,
  'tee',
  'tshirt',
  'cap',
  'pants',
]);

/** `siteName` is in lower case and without spaces. A file of just that name is the site's emblem. */
export function isLogoOrAvatar({ hostname, pathname }: URL, siteName?: string | null): boolean {
  if (LOGO_AND_AVATAR_PLACES.some((place) => place.test(hostname + pathname))) return true;
  const fileName = pathname.slice(pathname.lastIndexOf('/') + 1);
  const words = fileName.toLowerCase().split(/[^a-z]+/);
  if (words.slice(0, -1).join('') === siteName && !/\d/.test(fileName)) return true;
  // "logo-hoodie.jpg" is something to wear.
  return words.some((word) => LOGO_WORDS.has(word)) && !words.some((word) => GARMENT_WORDS.has(word));
}
