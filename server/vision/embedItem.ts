import { CATEGORY_OF_KIND } from '../../core/kinds.ts';
import { kindCosines } from './likeness/kindCosines.ts';
import type { Likeness } from './likeness/Likeness.ts';
import { rivalKinds } from './likeness/rivalKinds.ts';
import type { Subject } from './Subject.ts';
import type { QueryVector, Detection } from './types.ts';

/** An item's vector in its own category, and another where it may be sold in a second one. */
export async function embedItem(
  subject: Subject,
  item: Detection,
  likeness: Likeness,
): Promise<QueryVector[]> {
  const traits = await subject.traitsOf(item);
  const readings = [item];
  // A top under a coat looks like a coat too, but there the coat is an item of its own.
  const rival = rivalKinds(item.category, kindCosines(traits.embedding)).find(
    (kind) => !subject.wears([kind]),
  );
  if (rival && item.statedBy?.kind !== 'shopper') {
    readings.push({ ...item, category: CATEGORY_OF_KIND[rival], kind: rival });
  }
  return readings.map((reading) => ({
    category: reading.category,
    vector: likeness.itemVector(traits, reading),
  }));
}
