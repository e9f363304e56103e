import type { Post } from '../../core/socialPost.ts';

/** The post's own address, with nothing that the sharing added. */
export function postAddress({ site, id }: Post, { pathname }: URL): string {
  const [, first = ''] = pathname.split('/');
  const handle = first.startsWith('@') ? first : null;
  switch (site) {
    case 'instagram':
      return `https://www.instagram.com/p/${id}/`;
    case 'tiktok':
      return `https://www.tiktok.com/${handle ?? '@'}/${pathname.includes('/photo/') ? 'photo' : 'video'}/${id}`;
    case 'pinterest':
      return `https://www.pinterest.com/pin/${id}/`;
    case 'youtube':
      return `https://www.youtube.com/${first === 'shorts' ? 'shorts/' : 'watch?v='}${id}`;
    case 'x':
      return `https://x.com/${first}/status/${id}`;
    case 'threads':
      return `https://www.threads.com/${handle ? `${handle}/post` : 't'}/${id}`;
  }
}
