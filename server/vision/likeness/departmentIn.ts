import { readFileSync } from 'node:fs';
import type { Category, Department } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { dot, minus } from './vectors.ts';

const prompts = new Weights(readFileSync(fittedPath('departments.safetensors')));
const TOWARDS_MEN = minus(prompts.get('men').data, prompts.get('women').data);

/** Anyone may want any bag, accessory or jewel. */
const DIVIDED: Category[] = ['top', 'bottom', 'outerwear', 'shoes'];
/** How much nearer to one department's prompts a picture must be. A wrong department hides a product, so it is wide. */
const MARGIN = 0.035;

/** The department that a shop's picture is surely of, or `all`. It is never asked of a shopper's photo. */
export function departmentIn(embedding: Float32Array, category: Category): Department {
  const lead = dot(embedding, TOWARDS_MEN);
  if (!DIVIDED.includes(category) || Math.abs(lead) < MARGIN) return 'all';
  return lead > 0 ? 'men' : 'women';
}
