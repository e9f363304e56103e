import type { Category } from '../../core/taxonomy.ts';
import { garmentMask } from './detection/garmentMask.ts';
import { segmentProduct } from './detection/segment.ts';
import type { Examiner } from './Examiner.ts';
import type { Traits } from './likeness/Likeness.ts';
import { WHOLE_PICTURE } from './Picture.ts';

/** A shop's picture is read whole, and the mask tells the product from whatever else the model wears. */
export async function productTraits(examiner: Examiner, category: Category): Promise<Traits> {
  const segmentation = await segmentProduct(examiner.segment, examiner.picture);
  return examiner.traits(WHOLE_PICTURE, garmentMask(segmentation, category));
}
