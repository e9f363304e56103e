import { readFileSync } from 'node:fs';
import { ALL_KINDS, type Kind } from '../../../core/kinds.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { dot } from './vectors.ts';

export type KindCosines = Record<Kind, number>;

const prompts = new Weights(readFileSync(fittedPath('prompts.safetensors')));
const PROMPT_VECTORS = ALL_KINDS.map((kind) => [kind, prompts.get(kind).data] as const);

/** Taken off a kind's cosine. Without it, every loose printed dress is a kaftan and many a long black coat an abaya. */
const RARITY: Partial<Record<Kind, number>> = {
  sari: 0.005,
  abaya: 0.015,
  kaftan: 0.025,
  kurta: 0.015,
  hijab: 0.01,
};

/** How well each kind's prompts describe a picture, given its SigLIP embedding at unit length. */
export const kindCosines = (embedding: Float32Array): KindCosines =>
  Object.fromEntries(
    PROMPT_VECTORS.map(([kind, prompt]) => [kind, dot(embedding, prompt) - (RARITY[kind] ?? 0)]),
  ) as KindCosines;
