import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fittedPath } from './fittedPath.ts';
import { DIMENSIONS } from './likeness/Likeness.ts';
import type { Recipe } from './types.ts';

/** Raise it with any change to the code or the models that moves a vector. Fitted files count by their hash. */
const REVISION = 7;
const FITTED = [
  'adapters.safetensors',
  'head.safetensors',
  'prompts.safetensors',
  'colours.safetensors',
  'cuts.safetensors',
  'departments.safetensors',
  'likeness.safetensors',
  'calibration.json',
];

const hash = createHash('sha256');
for (const name of FITTED) hash.update(readFileSync(fittedPath(name)));

export const RECIPE: Recipe = {
  version: `${REVISION}-${hash.digest('hex').slice(0, 12)}`,
  dimensions: DIMENSIONS,
  calibration: JSON.parse(readFileSync(fittedPath('calibration.json'), 'utf8')),
};
