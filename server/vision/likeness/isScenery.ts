import { readFileSync } from 'node:fs';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { kindCosines } from './kindCosines.ts';
import { dot } from './vectors.ts';

const prompts = new Weights(readFileSync(fittedPath('scenery.safetensors')));
const SCENERY = prompts.keys.map((name) => prompts.get(name).data);

/** Whether a picture is more like a wall, a road or the sky than like anything worn. A blur is fairly near every kind. */
export const isScenery = (embedding: Float32Array): boolean =>
  Math.max(...SCENERY.map((prompt) => dot(embedding, prompt))) >
  Math.max(...Object.values(kindCosines(embedding)));
