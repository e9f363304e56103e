import type { Post } from '../../core/socialPost.ts';
import type { Visit } from './Visit.ts';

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

/** Where a post's picture may be, best first. A later place is looked up only when the earlier ones failed. */
export async function* postPictures(
  visit: Visit,
  { site, id }: Post,
  address: string,
): AsyncGenerator<string | URL> {
  switch (site) {
    case 'instagram':
      // The post's own page offers a square crop, which cuts off shoes and hats.
      yield* await visit.pictures(`${address}embed/captioned/`);
      yield* await visit.pictures(address);
      return;

    case 'tiktok': {
      // oEmbed refuses a photo post's address, but takes its id as a video's.
      const cover = await visit.thumbnail(
        'https://www.tiktok.com/oembed',
        address.replace('/photo/', '/video/'),
      );
      if (cover) yield cover;
      yield* await visit.pictures(address);
      return;
    }

    case 'pinterest': {
      const thumbnail = await visit.thumbnail('https://www.pinterest.com/oembed.json', address);
      if (thumbnail) yield thumbnail.replace('/236x/', '/736x/');
      yield* await visit.pictures(address);
      if (thumbnail) yield thumbnail;
      return;
    }

    case 'youtube': {
      // oar2 is a Short's upright cover. Only the last is there for every video.
      const covers = [...(address.includes('/shorts/') ? ['oar2'] : []), 'maxresdefault', 'hqdefault'];
      yield* covers.map((cover) => `https://i.ytimg.com/vi/${id}/${cover}.jpg`);
      return;
    }

    case 'x':
    case 'threads':
      yield* await visit.pictures(address);
  }
}
