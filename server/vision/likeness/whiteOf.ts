import { areaOf } from '../../../core/boxes.ts';
import { totalWeight, type Mask } from '../detection/Mask.ts';
import type { Picture } from '../Picture.ts';
import { LINEAR, type Light } from './lab.ts';

const SAMPLES_A_SIDE = 64;
/** The few that are brighter are lamps and glints. */
const WHITE_QUANTILE = 0.98;
/** Past these, the photo more likely has nothing white in it. */
const DIMMEST = 1 / 3;
const WEAKEST_CHANNEL = 0.55;
/** With less of the photo around it, a garment would be its own white. */
const ENOUGH_AROUND = 0.25;

/** The colour of white things in a photo, going by its brightest parts. */
export function whiteOf(picture: Picture): Light {
  const channels = [0, 1, 2].map(() => new Uint8Array(SAMPLES_A_SIDE ** 2));
  for (let at = 0; at < SAMPLES_A_SIDE ** 2; at++) {
    const [column, row] = [at % SAMPLES_A_SIDE, Math.floor(at / SAMPLES_A_SIDE)];
    const rgb = picture.rgbAt((column + 0.5) / SAMPLES_A_SIDE, (row + 0.5) / SAMPLES_A_SIDE);
    for (let channel = 0; channel < 3; channel++) channels[channel]![at] = rgb[channel]!;
  }
  const brightest = channels.map(
    (bytes) => LINEAR[bytes.sort()[Math.floor(WHITE_QUANTILE * bytes.length)]! || 1]!,
  );
  const strength = Math.max(...brightest);
  return brightest.map(
    (light) => Math.max(WEAKEST_CHANNEL, light / strength) * Math.max(DIMMEST, strength),
  ) as Light;
}

/** The photo's white, as far as it can be trusted for the garment under a mask. */
export function whiteFor(garment: Mask, white: Light): Light {
  const around = 1 - (areaOf(garment.region) * totalWeight(garment)) / garment.weights.length;
  const trust = Math.min(1, Math.max(0, around / ENOUGH_AROUND));
  return white.map((light) => light ** trust) as Light;
}
