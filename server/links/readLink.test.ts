// Every page here is written for the test and served on loopback. A picture is told from the others by its width.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createGuardedFetch } from '../outbound/guardedFetch.ts';
import { drawnOutfit } from '../scans/testing/scanning.ts';
import { readLink } from './readLink.ts';
import { fakeWeb, file, ogImage, page } from './testing/fakeWeb.ts';

const web = await fakeWeb();
after(() => web.close());

const [BEST, LESSER, TINY] = [480, 240, 120];
const [best, lesser, tiny] = await Promise.all(
  [BEST, LESSER, TINY].map(async (width) => file(await drawnOutfit(width))),
);
const oembed = (thumbnail_url) => file(JSON.stringify({ version: '1.0', thumbnail_url }), 'application/json');

async function read(text, answers, signal = new AbortController().signal) {
  web.serve(answers);
  const { url, photo } = await readLink(web.fetch, text, signal);
  return [url, photo.width];
}
const unreadable = (text, answers) => assert.rejects(read(text, answers), { code: 'unreadable_url' }, text);

const down = (text, answers) => assert.rejects(read(text, answers), { code: 'link_unavailable' }, text);

describe('Instagram', () => {
  const post = 'https://www.instagram.com/p/Cx_1-a/';
  const embed = `${post}embed/captioned/`;
  const login = 'https://www.instagram.com/accounts/login/?next=%2Fp%2FCx_1-a%2F';
  const logo = 'https://static.cdninstagram.com/rsrc.php/v4/yI/r/a.png';
  const media = 'https://scontent.cdninstagram.com/v/t51.2885-15/1_n.jpg';
  const site = {
    [embed]: page(
      '',
      `<img class="Avatar" src="${media}?face"><img class="EmbeddedMediaImage" src="${media}?a=1&amp;oe=2">`,
    ),
    [post]: page(`<meta\n  property="og:image"\n  content="${media}?stp=c0.0.640.640a">`),
    [`${media}?a=1&oe=2`]: best,
    [`${media}?stp=c0.0.640.640a`]: lesser,
    'https://www.instagram.com/share/reel/BAx': 'https://www.instagram.com/reel/Cx_1-a/?igsh=who',
    [login]: page(ogImage(logo)),
    [logo]: best,
  };

  test('a post, a reel and a share link give the uncropped picture', async () => {
    for (const path of [
      'p/Cx_1-a/?igsh=who&img_index=2',
      'some.one/reel/Cx_1-a/',
      'reels/Cx_1-a',
      'share/reel/BAx',
    ]) {
      assert.deepEqual(await read(`https://www.instagram.com/${path}`, site), [post, BEST]);
      assert.doesNotMatch(web.requests().join(), /who/);
    }
  });

  test("with the embed walled, the post's own preview serves", async () => {
    assert.deepEqual(await read(post, { ...site, [embed]: login }), [post, LESSER]);
  });

  test('a redirect to the login page, a logo in place of the post, and a story are unreadable', async () => {
    await unreadable(post, { ...site, [embed]: login, [post]: login });
    assert.deepEqual(web.requests(), [embed, post]);
    await unreadable(post, { [post]: page(ogImage(logo)), [logo]: best });
    const story = 'https://www.instagram.com/stories/some.one/31/';
    await unreadable(story, { [story]: page(ogImage(media)), [media]: best });
  });
});

describe('TikTok', () => {
  const cover = 'https://p16-sign.tiktokcdn.com/obj/cover?x-expires=1';
  const endpoint = `https://www.tiktok.com/oembed?url=${encodeURIComponent('https://www.tiktok.com/@ann/video/731')}`;

  test('a short link to a video or to photos gives the cover, without opening the page', async () => {
    for (const kind of ['video', 'photo']) {
      const post = `https://www.tiktok.com/@ann/${kind}/731`;
      const site = {
        'https://vm.tiktok.com/ZM1/': `${post}?_t=8&u_code=who`,
        [endpoint]: oembed(cover),
        [cover]: best,
      };
      const text =
        'Check out this video! https://vm.tiktok.com/ZM1/ Get the app: https://www.tiktok.com/tiktoklite';
      assert.deepEqual(await read(text, site), [post, BEST]);
      assert.deepEqual(web.requests(), Object.keys(site));
    }
  });

  test("an embed's address and a share link give that post", async () => {
    const post = 'https://www.tiktok.com/@/video/731';
    const site = {
      [`https://www.tiktok.com/oembed?url=${encodeURIComponent(post)}`]: oembed(cover),
      [cover]: best,
    };
    for (const path of ['embed/v2/731?lang=en', 'share/video/731']) {
      assert.deepEqual(await read(`https://www.tiktok.com/${path}`, site), [post, BEST]);
    }
  });

  test('a removed video, whose page has an empty og:image, is unreadable', async () => {
    const post = 'https://www.tiktok.com/@ann/video/731';
    for (const answer of [file('{"code":400}', 'application/json', 400), page('Please wait')]) {
      await unreadable(post, { [endpoint]: answer, [post]: page(ogImage('')) });
    }
  });
});

describe('Pinterest', () => {
  const pin = 'https://www.pinterest.com/pin/9921/';
  const hop = 'https://api.pinterest.com/url_shortener/a1/redirect/';
  const endpoint = `https://www.pinterest.com/oembed.json?url=${encodeURIComponent(pin)}`;
  const [small, large] = ['236x', '736x'].map((size) => `https://i.pinimg.com/${size}/ab/cd.jpg`);
  const site = {
    'https://pin.it/a1': hop,
    [hop]: 'https://de.pinterest.com/pin/9921/sent/?invite_code=1&sender=2',
    [endpoint]: oembed(small),
    [small]: lesser,
    [large]: best,
  };

  test('a short link gives the large picture, or the thumbnail when there is none', async () => {
    assert.deepEqual(await read('Take a look! 📌 https://pin.it/a1', site), [pin, BEST]);
    assert.deepEqual(await read(pin, { ...site, [large]: file('Denied', 'text/xml', 403) }), [pin, LESSER]);
  });

  test('without oEmbed, the tag is found 500 KB into the page, with content before property', async () => {
    const late = page(
      `<style>${'a{}'.repeat(170_000)}</style><meta content="${large}" name="og:image" property="og:image">`,
    );
    assert.deepEqual(await read(pin, { [pin]: late, [large]: best }), [pin, BEST]);
  });

  test('a board is unreadable', async () => {
    const board = 'https://www.pinterest.com/ann/summer/';
    await unreadable('https://pin.it/a1', { ...site, [hop]: board, [board]: page(ogImage(large)) });
  });
});

describe('YouTube', () => {
  const cover = (name) => `https://i.ytimg.com/vi/abcDEF_12-3/${name}.jpg`;
  const video = 'https://www.youtube.com/watch?v=abcDEF_12-3';

  test('a Short gives its upright cover, and a video its largest', async () => {
    const site = { [cover('oar2')]: best, [cover('maxresdefault')]: lesser };
    const short = 'https://www.youtube.com/shorts/abcDEF_12-3';
    assert.deepEqual(await read(`${short}?si=who`, site), [short, BEST]);
    for (const link of [
      'https://youtu.be/abcDEF_12-3?si=who',
      'https://m.youtube.com/watch?feature=share&v=abcDEF_12-3',
    ]) {
      assert.deepEqual(await read(link, site), [video, LESSER]);
    }
  });

  test('the picture that comes with a 404 is passed over', async () => {
    const missing = file(await drawnOutfit(BEST), 'image/jpeg', 404);
    assert.deepEqual(await read(video, { [cover('maxresdefault')]: missing, [cover('hqdefault')]: lesser }), [
      video,
      LESSER,
    ]);
  });
});

describe('X and Threads', () => {
  const [tweet, thread] = ['https://x.com/ann/status/1881', 'https://www.threads.com/@ann/post/DA1b'];
  const showing = (post, picture) => ({ [post]: page(ogImage(picture)), [picture]: best });

  test('a post gives its picture', async () => {
    const x = showing(tweet, 'https://pbs.twimg.com/media/G1.jpg:large');
    assert.deepEqual(await read('https://twitter.com/ann/status/1881/photo/1?s=46&t=who', x), [tweet, BEST]);
    const threads = {
      ...showing(thread, 'https://scontent.cdninstagram.com/v/t51.2885-15/2_n.jpg'),
      'https://www.threads.com/share/Bq': `${thread}?xmt=who`,
    };
    for (const link of [
      'https://www.threads.net/@ann/post/DA1b?xmt=who',
      'https://www.threads.com/share/Bq',
    ]) {
      assert.deepEqual(await read(link, threads), [thread, BEST]);
    }
  });

  test("the author's avatar and the site's default picture are unreadable", async () => {
    await unreadable(tweet, showing(tweet, 'https://pbs.twimg.com/profile_images/1/a_400x400.jpg'));
    await unreadable(tweet, showing(tweet, 'https://abs.twimg.com/rweb/ssr/default/v2/og/image.png'));
    await unreadable(thread, showing(thread, 'https://scontent.cdninstagram.com/v/t51.2885-19/3_n.jpg'));
  });
});

describe('any other site', () => {
  const [look, picture] = ['https://blog.example/looks/june', 'https://blog.example/media/june.jpg'];

  test('og:image is found when relative, entity-encoded, or behind worse candidates', async () => {
    const heads = [
      ogImage('../media/june.jpg'),
      ogImage('//blog.example/media/june.jpg'),
      ogImage('https:&#x2F;&#x2F;blog.example&#47;media/june.jpg'),
      `<base href="/media/">${ogImage(' june.jpg ')}`,
      `<META NAME='twitter:image' CONTENT=${picture}>`,
      `${ogImage('/brand-logo.png')}${ogImage('/tiny.jpg')}${ogImage('/gone.jpg')}${ogImage(picture)}`,
      `<!-- ${ogImage('/old.jpg')} --><script>'${ogImage('/old.jpg')}'</script>${ogImage(picture)}`,
      `<title>Sign in style | June</title>${'<div>'.repeat(300_000)}${ogImage(picture)}`,
    ];
    const site = {
      [picture]: best,
      'https://blog.example/brand-logo.png': lesser,
      'https://blog.example/old.jpg': lesser,
      'https://blog.example/tiny.jpg': tiny,
    };
    for (const head of heads)
      assert.deepEqual(await read(look, { ...site, [look]: page(head) }), [look, BEST]);
  });

  test('a direct link is read whatever type it claims, and a garment may have a logo', async () => {
    const hoodie = 'https://shop.example/logo-hoodie';
    assert.deepEqual(
      await read(hoodie, { [hoodie]: file(await drawnOutfit(BEST), 'application/octet-stream') }),
      [hoodie, BEST],
    );
  });

  test('tracking parameters go, and the others stay byte for byte', async () => {
    const signed = `${picture}?sig=a%20b~c&w`;
    assert.deepEqual(await read(`${picture}?utm_source=x&sig=a%20b~c&fbclid=1&w#top`, { [signed]: best }), [
      signed,
      BEST,
    ]);
  });

  test('short links are followed, by redirect or by refresh, but not in circles', async () => {
    const refresh = (to) => page(`<noscript><meta http-equiv="refresh" content="0;URL=${to}"></noscript>`);
    const site = {
      'https://s.example/1': 'https://s.example/2',
      'https://s.example/2': refresh(`${look}?utm_medium=x`),
      [look]: page(ogImage(picture)),
      [picture]: best,
    };
    assert.deepEqual(await read('https://s.example/1', site), [look, BEST]);
    await unreadable(look, { [look]: refresh(look) });
    await unreadable(look, { [look]: look });
  });

  test('a wall, a profile, a logo, an error and what is no picture are unreadable', async () => {
    const showsPicture = page(ogImage(picture));
    const answers = [
      'https://blog.example/accounts/login/',
      page(`<title>Login • Blog</title>${ogImage(picture)}`),
      page(`<meta property="og:type" content="profile">${ogImage(picture)}`),
      page(ogImage('/logo_1200x630.png')),
      page(ogImage('javascript:alert(1)')),
      page('<title>June</title>'),
      file(ogImage(picture), 'text/html', 403),
      file('%PDF-1.7', 'application/pdf'),
      file(Buffer.alloc(11 * 2 ** 20)),
      tiny,
    ];
    const site = {
      [picture]: best,
      'https://blog.example/accounts/login/': showsPicture,
      'https://blog.example/logo_1200x630.png': best,
    };
    for (const answer of answers) await unreadable(look, { ...site, [look]: answer });
    await unreadable('No link here', {});
  });

  test('a site that is down or busy may be tried again, unless another way led to the picture', async () => {
    const outages = [503, 500, 429].map((status) => file('Later', 'text/html', status));
    for (const outage of [...outages, (response) => response.destroy()]) {
      await down(look, { [look]: outage });
      await down(look, { [look]: page(ogImage(picture)), [picture]: outage });
      const site = {
        [look]: page(ogImage('/cdn.jpg') + ogImage(picture)),
        'https://blog.example/cdn.jpg': outage,
      };
      assert.deepEqual(await read(look, { ...site, [picture]: best }), [look, BEST]);
    }
  });

  test('a name that does not exist is unreadable, and a name server that fails is not', async () => {
    for (const [cause, code] of [
      ['ENOTFOUND', 'unreadable_url'],
      ['EAI_AGAIN', 'link_unavailable'],
    ]) {
      const fetch = createGuardedFetch([], () =>
        Promise.reject(Object.assign(new Error(cause), { code: cause })),
      );
      await assert.rejects(readLink(fetch, look, new AbortController().signal), { code });
    }
  });

  test('a page that never ends is left once its picture is known', async () => {
    const endless = (response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).write(`${ogImage(picture)}<body>`);
    assert.deepEqual(await read(look, { [look]: endless, [picture]: best }), [look, BEST]);
  });

  test('sites that hang are given up on after 10 s in all', async () => {
    const hanging = [1, 2, 3, 4].map((n) => `https://blog.example/${n}.jpg`);
    await down(look, {
      [look]: page(hanging.map(ogImage).join('')),
      ...Object.fromEntries(hanging.map((url) => [url, () => {}])),
    });
    assert.ok(!web.requests().includes(hanging[3]));
  });

  test('a caller who leaves stops the reading', async () => {
    const caller = new AbortController();
    await assert.rejects(
      read(look, { [look]: () => caller.abort(new Error('Left')) }, caller.signal),
      /Left/,
    );
  });
});
