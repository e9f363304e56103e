import type { Category } from '../../core/taxonomy.ts';
import { cutInView } from './detection/cutInView.ts';
import { garmentMask, locateGarment } from './detection/garmentMask.ts';
import { segmentProduct } from './detection/segment.ts';
import type { FeatureExtractor } from './FeatureExtractor.ts';
import type { Traits } from './likeness/Traits.ts';
import { WHOLE_PICTURE } from './Picture.ts';

/** A shop's picture is read whole, and the mask tells the product from whatever else the model wears. */
export async function productTraits(extractor: FeatureExtractor, category: Category): Promise<Traits> {
  const segmentation = await segmentProduct(extractor.segment, extractor.picture);
  const traits = await extractor.traits(WHOLE_PICTURE, garmentMask(segmentation, category));
  if (category !== 'dress' && category !== 'bottom') return traits;
  // A shop shows its product's sleeves, but often not a model's legs.
  const { hidden, hem } = cutInView(segmentation, locateGarment(segmentation, category), extractor.picture);
  return { ...traits, inView: { hidden: hidden.filter((aspect) => aspect === 'length'), hem } };
}
