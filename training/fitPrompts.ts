import { COLOURS } from '../core/colours.ts';
import { ALL_KINDS, type Kind } from '../core/kinds.ts';
import { fittedPath } from '../server/vision/fittedPath.ts';
import { CUT_PROMPTS } from '../server/vision/likeness/cutPrompts.ts';
import { meanOf, unit } from '../server/vision/likeness/vectors.ts';
import type { EmbedText } from './siglipText.ts';
import { writeWeights } from './writeWeights.ts';

/** Where the kind's own name is ambiguous or is not how a caption would put it. */
const WORDING: Partial<Record<Kind, string>> = {
  shirt: 'a button-up shirt',
  'long-sleeve top': 'a long-sleeve t-shirt',
  vest: 'a sleeveless vest jacket',
  heels: 'high heel shoes',
  flats: 'ballet flat shoes',
  clutch: 'a clutch bag',
  watch: 'a wrist watch',
  tie: 'a necktie',
  ring: 'a finger ring',
  abaya: 'an abaya',
};

function promptsOf(kind: Kind): string[] {
  const isPlural = kind.endsWith('s') && kind !== 'dress';
  const noun = WORDING[kind] ?? (isPlural ? kind : `a ${kind}`);
  return [`a photo of ${noun}`, noun, `a product photo of ${noun}`, `a person wearing ${noun}`];
}

/** Each kind's vector is the mean of four plain prompts, so that the product needs no text tower. */
export const fitPrompts = (embedText: EmbedText): Promise<void> =>
  writeMeans(
    'prompts.safetensors',
    ALL_KINDS.map((kind) => [kind, promptsOf(kind)]),
    embedText,
  );

const COLOURED = ['a # top', '# trousers', 'a # dress', 'a # jacket', '# shoes', 'a # bag', 'a # scarf'];

/** Each colour's vector is the mean over the same few things in that colour. */
export async function fitColourPrompts(embedText: EmbedText): Promise<void> {
  const vectors: Record<string, Float32Array> = {};
  for (const colour of COLOURS) {
    const prompts = COLOURED.map((thing) => `a photo of ${thing.replace('#', colour)}`);
    vectors[colour] = meanOf(await Promise.all(prompts.map(embedText)));
  }
  await writeWeights(fittedPath('colours.safetensors'), vectors);
}

async function writeMeans(file: string, prompts: [string, string[]][], embedText: EmbedText): Promise<void> {
  const vectors: Record<string, Float32Array> = {};
  for (const [name, texts] of prompts) vectors[name] = unit(meanOf(await Promise.all(texts.map(embedText))));
  await writeWeights(fittedPath(file), vectors);
}

export const fitCutPrompts = (embedText: EmbedText): Promise<void> =>
  writeMeans('cuts.safetensors', CUT_PROMPTS, embedText);

const GOODS = ['top', 'shirt', 'trousers', 'jacket', 'shoes', 'clothing'];

export const fitDepartmentPrompts = (embedText: EmbedText): Promise<void> =>
  writeMeans(
    'departments.safetensors',
    ['men', 'women'].map((name) => [name, GOODS.map((goods) => `a photo of ${name}'s ${goods}`)]),
    embedText,
  );

const SCENERY = [
  'a blurred background',
  'a plain wall',
  'a brick wall',
  'a building',
  'a window',
  'a door',
  'pavement',
  'a road',
  'a floor',
  'sand',
  'grass',
  'trees',
  'the sky',
  'water',
  'a car',
  'furniture',
  'a shadow',
  'a blank surface',
];

export const fitSceneryPrompts = (embedText: EmbedText): Promise<void> =>
  writeMeans(
    'scenery.safetensors',
    SCENERY.map((thing) => [thing, [`a photo of ${thing}`, thing]]),
    embedText,
  );
