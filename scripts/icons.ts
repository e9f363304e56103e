// Draws the app icon and the launch screens' mark, and writes the palette where native code can read it.
// The output is committed: run `npm run icons` after changing the drawing or the palette.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { dark, light, type Palette } from '../src/utils/theme/palette.ts';

const ANDROID = 'android/app/src/main';
const APP_ICON = 'ios/OutfitFinder/Images.xcassets/AppIcon.appiconset';
const BRAND = 'ios/Shared/Brand.xcassets';

// Drawn on Android's adaptive-icon grid: 108 units, of which a launcher shows the middle 72 at most.
// The numeral is a hole in its badge, so that the mark also works in one colour.
const BOX = 'M46.5 33H72V78H36V43.5H37.3V76.7H70.7V34.3H46.5Z';
const BADGE =
  'M30.5 35.5a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0Z' +
  'M35.1 32.6Q37 32.4 38.1 31.1H39V39H40.7V39.7H35.4V39H37.1V33.1H35.1Z';
const DRESS =
  'M49.2 40H50.3Q51 44.6 54 46.4Q57 44.6 57.7 40H58.8Q58.8 44 60 47.2L58 53H50L48 47.2Q49.2 44 49.2 40Z' +
  'M49.9 54.2H58.1Q63 61 65.6 70Q54 73.6 42.4 70Q45 61 49.9 54.2Z';

type Shape = { path: string; colour: string };

const mark = (dress: string, box: string): Shape[] => [
  { path: DRESS, colour: dress },
  { path: BOX, colour: box },
  { path: BADGE, colour: box },
];
const iconMark = mark(light.ground, light.ground);

function draw(shapes: Shape[], pixels: number, backdrop = ''): Sharp {
  const paths = shapes.map(({ path, colour }) => `<path d="${path}" fill="${colour}" fill-rule="evenodd"/>`);
  const size = `width="${pixels}" height="${pixels}" viewBox="18 18 72 72"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${backdrop}${paths.join('')}</svg>`),
  );
}

const drawIcon = (pixels: number, radius = 0): Sharp =>
  draw(
    iconMark,
    pixels,
    `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${light.accent}"/>`,
  );

async function save(path: string, content: string | Sharp): Promise<void> {
  const file = join(import.meta.dirname, '..', path);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, typeof content === 'string' ? content : await content.png().toBuffer());
}

const saveContents = (folder: string, contents: object): Promise<void> =>
  save(
    `${folder}/Contents.json`,
    `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

function vectorDrawable(shapes: Shape[]): string {
  const paths = shapes.map(
    ({ path, colour }) =>
      `    <path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${path}" />\n`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
${paths.join('')}</vector>\n`;
}

const androidColours = ({ ground, accent }: Palette): string => `<resources>
    <color name="ground">${ground}</color>
    <color name="accent">${accent}</color>
    <color name="icon_ground">${light.accent}</color>
</resources>\n`;

async function writeAndroid(): Promise<void> {
  for (const [suffix, palette] of Object.entries({ '': light, '-night': dark })) {
    await save(`${ANDROID}/res/values${suffix}/colors.xml`, androidColours(palette));
    await save(
      `${ANDROID}/res/drawable${suffix}/launch_mark.xml`,
      vectorDrawable(mark(palette.ink, palette.accent)),
    );
  }
  await save(`${ANDROID}/res/drawable/icon_mark.xml`, vectorDrawable(iconMark));
  // Android 7 has no adaptive icons.
  for (const [density, pixels] of Object.entries({
    mdpi: 48,
    hdpi: 72,
    xhdpi: 96,
    xxhdpi: 144,
    xxxhdpi: 192,
  })) {
    await save(`${ANDROID}/res/mipmap-${density}/ic_launcher.png`, drawIcon(pixels, 14));
  }
  await save(`${ANDROID}/ic_launcher-playstore.png`, drawIcon(512));
}

function appleColour(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((start) => `0x${hex.slice(start, start + 2)}`);
  return { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
}

async function writeIos(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await save(`${APP_ICON}/icon.png`, drawIcon(1024).removeAlpha());
  await saveContents(APP_ICON, {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const themes = [
    { name: 'light', palette: light, appearances: undefined },
    { name: 'dark', palette: dark, appearances: [{ appearance: 'luminosity', value: 'dark' }] },
  ];
  await saveContents(BRAND, {});
  const roles = {
    Ground: 'ground',
    Ink: 'ink',
    QuietInk: 'quiet',
    Accent: 'accent',
    OnAccent: 'onAccent',
  } as const;
  for (const [name, role] of Object.entries(roles)) {
    const colors = themes.map(({ palette, appearances }) => ({
      appearances,
      color: appleColour(palette[role]),
      idiom: 'universal',
    }));
    await saveContents(`${BRAND}/${name}.colorset`, { colors });
  }

  const images = [];
  for (const { name, palette, appearances } of themes) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      await save(`${BRAND}/Mark.imageset/${filename}`, draw(mark(palette.ink, palette.accent), 128 * scale));
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  await saveContents(`${BRAND}/Mark.imageset`, { images });
}

await writeAndroid();
await writeIos();
