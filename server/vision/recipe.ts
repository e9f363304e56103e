import { CATEGORIES } from '../../core/taxonomy.ts';
import type { Calibration, Recipe } from './types.ts';

const calibration: Calibration = {
  curve: [
    [0.3, 0],
    [0.9, 1],
  ],
  floor: 0.3,
};

export const RECIPE: Recipe = {
  version: 'siglip-plain-1',
  dimensions: 768,
  calibration: Object.fromEntries(
    CATEGORIES.map((category) => [category, calibration]),
  ) as Recipe['calibration'],
};
