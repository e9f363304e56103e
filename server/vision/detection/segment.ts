import type { Box, Point } from '../../../core/api/scans.ts';
import { areaOf } from '../../../core/boxes.ts';
import { WHOLE_PICTURE, type Size } from '../Picture.ts';
import type { Outputs } from '../runtime/passes.ts';
import { CLASSES, SCENES } from './classes.ts';
import { ARRANGEMENTS, type Figure, type Layout } from './findFigures.ts';
import { CELLS_PER_PATCH } from './headGraph.ts';
import { boxAround, islandsOf } from './Mask.ts';
import { maskOf, type Segmentation } from './Segmentation.ts';

export interface Grid {
  rows: number;
  cols: number;
}

/** Runs DINOv2 and the head on a region of one photo, squashed to a grid of patches. */
export type SegmentPass = (region: Box, grid: Grid) => Promise<Outputs>;

/** What both heads see in one pass. */
export interface HeadOutputs extends Segmentation {
  layout: Layout;
}

// The head is trained at these sizes: training/views.py.
const GLANCE_PATCHES = 160;
const PRODUCT_PATCHES = 256;
export const CLOSE_PATCHES = 400;
const FEWEST_PATCHES_A_SIDE = 4;

/** Shares of the person's longer side. */
const SIDE_MARGIN = 0.055;
const END_MARGIN = 0.035;
/** A glance places a small person roughly. If they fill less of the close look than this, it is taken again. */
const WELL_FRAMED = 0.55;

const FAINT_LIMB = 0.3;
const PERSON_CLASSES = CLASSES.filter((name) => name !== 'background');

export function gridFor(aspect: number, patches: number): Grid {
  const widest = patches / FEWEST_PATCHES_A_SIDE;
  const cols = Math.min(widest, Math.max(FEWEST_PATCHES_A_SIDE, Math.round(Math.sqrt(patches * aspect))));
  return { rows: Math.round(patches / cols), cols };
}

const likeliest = <Name>(names: readonly Name[], { data }: Outputs[string]): Name =>
  names[data.indexOf(Math.max(...data))]!;

export async function segmentRegion(
  pass: SegmentPass,
  photo: Size,
  region: Box,
  patches: number,
): Promise<HeadOutputs> {
  const grid = gridFor((region.w * photo.width) / (region.h * photo.height), patches);
  const { cells, scene, layout, arrangement } = await pass(region, grid);
  const place = { region, width: grid.cols * CELLS_PER_PATCH, height: grid.rows * CELLS_PER_PATCH };
  return {
    ...place,
    cells: cells!.data,
    scene: likeliest(SCENES, scene!),
    layout: { ...place, cells: layout!.data, arrangement: likeliest(ARRANGEMENTS, arrangement!) },
  };
}

/** With margins that are shares of the box's longer side, as far as the photo goes. */
export function widened(box: Box, sides: number, ends: number, photo: Size): Box {
  const length = Math.max(box.w * photo.width, box.h * photo.height);
  const [across, down] = [(sides * length) / photo.width, (ends * length) / photo.height];
  const [x, y] = [Math.max(0, box.x - across), Math.max(0, box.y - down)];
  return { x, y, w: Math.min(1, box.x + box.w + across) - x, h: Math.min(1, box.y + box.h + down) - y };
}

export const frameAround = (person: Box, photo: Size): Box => widened(person, SIDE_MARGIN, END_MARGIN, photo);

/** A square whose reach from the point is a share of the photo's longer side. */
export function around({ x, y }: Point, reach: number, { width, height }: Size): Box {
  const [across, down] = [
    (reach * Math.max(width, height)) / width,
    (reach * Math.max(width, height)) / height,
  ];
  return { x: x - across, y: y - down, w: 2 * across, h: 2 * down };
}

/** The largest figure, with a margin. A glance can lose thin legs, so what lies above or below it belongs to it. */
function framePerson(segmentation: Segmentation, photo: Size): Box | undefined {
  const mask = maskOf(segmentation, PERSON_CLASSES);
  const pieces = islandsOf(mask, FAINT_LIMB).map((cells) => ({ cells, box: boxAround(cells, mask) }));
  const body = pieces[0]?.box;
  if (!body) return undefined;
  const inLine = pieces.filter(({ box }) => box.x < body.x + body.w && box.x + box.w > body.x);
  const box = boxAround(
    inLine.flatMap(({ cells }) => cells),
    mask,
  );
  return frameAround(box, photo);
}

export const glanceAt = (pass: SegmentPass, photo: Size, region = WHOLE_PICTURE): Promise<HeadOutputs> =>
  segmentRegion(pass, photo, region, GLANCE_PATCHES);

/** A glance at the whole photo finds the person, so that the close look spends its patches on them alone. */
export async function segmentOutfit(
  pass: SegmentPass,
  photo: Size,
  glance: Segmentation,
): Promise<Segmentation> {
  const frame = glance.scene === 'unworn' ? undefined : framePerson(glance, photo);
  if (!frame) return glance;
  const close = await segmentRegion(pass, photo, frame, CLOSE_PATCHES);
  const better = framePerson(close, photo);
  if (!better || areaOf(better) / areaOf(frame) >= WELL_FRAMED) return close;
  return segmentRegion(pass, photo, better, CLOSE_PATCHES);
}

/** One of several people. */
export async function segmentPerson(pass: SegmentPass, photo: Size, person: Figure): Promise<Segmentation> {
  const close = await segmentRegion(pass, photo, frameAround(person.box, photo), CLOSE_PATCHES);
  return { ...close, scene: 'worn' };
}

/** A shop's photo is framed on its product already. */
export function segmentProduct(pass: SegmentPass, photo: Size): Promise<Segmentation> {
  return segmentRegion(pass, photo, WHOLE_PICTURE, PRODUCT_PATCHES);
}
