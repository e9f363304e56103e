// The shapes of social sites' links. Plain patterns, because Hermes has only part of the URL class.

export type Site = 'instagram' | 'tiktok' | 'pinterest' | 'youtube' | 'x' | 'threads';

export interface Post {
  site: Site;
  id: string;
}

interface Shapes {
  site: Site;
  domain: RegExp;
  /** Tested on `host/path?query`. A short link names no post until it is followed. */
  short?: RegExp;
  /** The same, with the post's id as the first group. */
  post: RegExp;
}

const SITES: readonly Shapes[] = [
  {
    site: 'instagram',
    domain: /(^|\.)(instagram\.com|instagr\.am)$/,
    short: /^[^/]+\/share\/./,
    post: /^[^/]+\/(?:[\w.]+\/)?(?:p|reels?|tv)\/(?!audio\/)([\w-]+)/,
  },
  {
    site: 'tiktok',
    domain: /(^|\.)tiktok\.com$/,
    short: /^(v[mt]\.tiktok\.com|[^/]+\/t)\/\w/,
    post: /^[^/]+\/(?:@[^/]*\/(?:video|photo)|v|embed(?:\/v2)?|player\/v1|share\/video)\/(\d+)/,
  },
  {
    site: 'pinterest',
    domain: /(^|\.)(pin\.it|pinterest\.(com|(com?\.)?[a-z]{2}))$/,
    short: /^(pin\.it|api\.pinterest\.com\/url_shortener)\/\w/,
    // An id may follow the pin's title and two dashes.
    post: /^[^/]+\/pin\/(?:[^/?]*--(?=\d+(?:[/?]|$)))?([\w-]+)/,
  },
  {
    site: 'youtube',
    domain: /(^|\.)(youtube\.com|youtu\.be)$/,
    post: /^(?:youtu\.be\/|[^/]+\/(?:(?:shorts|live|embed)\/|watch\/?\?(?:.*&)?v=))([\w-]{11})(?![\w-])/,
  },
  {
    site: 'x',
    domain: /(^|\.)(x|twitter)\.com$/,
    post: /^[^/]+\/(?:\w+|i\/web)\/status\/(\d+)/,
  },
  {
    site: 'threads',
    domain: /(^|\.)threads\.(com|net)$/,
    short: /^[^/]+\/share\/./,
    post: /^[^/]+\/(?:@[\w.]+\/post|t)\/([\w-]+)/,
  },
];

function locate(link: string): { shapes: Shapes | undefined; place: string } {
  const [, authority = '', rest = ''] = /^https?:\/\/([^/?#\\]*)([^#]*)/i.exec(link) ?? [];
  const host = authority.toLowerCase();
  return { shapes: SITES.find(({ domain }) => domain.test(host)), place: host + rest };
}

export const siteOf = (link: string): Site | null => locate(link).shapes?.site ?? null;

export function isShortLink(link: string): boolean {
  const { shapes, place } = locate(link);
  return shapes?.short?.test(place) ?? false;
}

export function postOf(link: string): Post | null {
  const { shapes, place } = locate(link);
  const id = shapes?.post.exec(place)?.[1];
  return shapes && id && !isShortLink(link) ? { site: shapes.site, id } : null;
}
