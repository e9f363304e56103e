import type { Aspect } from '../core/cut.ts';
import { ALL_KINDS, type Kind } from '../core/kinds.ts';
import { SMALL_CATEGORIES } from '../core/taxonomy.ts';
import type { Traits } from '../server/vision/likeness/Traits.ts';
import { withSurroundings } from '../server/vision/likeness/withSurroundings.ts';
import { productTraits } from '../server/vision/productTraits.ts';
import type { ProductFacts } from '../server/vision/types.ts';
import type { SampleProduct } from './sampleProducts.ts';
import { streetPhotos } from './streetPhotos.ts';
import type { Workbench } from './Workbench.ts';

/** A garment as the models see it, and what its source says it is. */
export interface Example extends ProductFacts {
  traits: Traits;
}

const KIND_OF_LABEL: Record<string, Kind> = {
  ...Object.fromEntries(ALL_KINDS.map((kind) => [kind, kind])),
  glasses: 'sunglasses',
  jumper: 'sweater',
  pants: 'trousers',
  pumps: 'heels',
  purse: 'handbag',
  romper: 'jumpsuit',
  wedges: 'heels',
};

export async function productExamples(
  bench: Workbench,
  products: SampleProduct[],
): Promise<(Example & SampleProduct)[]> {
  return bench.map('Products', products, async (product) => ({
    ...product,
    traits: await productTraits(await bench.extractorFor(product.imagePath), product.category),
  }));
}

/** The items of the training photos, in their true boxes and masks. */
export async function streetExamples(bench: Workbench): Promise<Example[]> {
  const byPhoto = await bench.map('Street photos', streetPhotos('train'), async ({ path, items }) => {
    const extractor = await bench.extractorFor(path);
    const hidden: Aspect[] = items.some(({ category }) => category === 'outerwear') ? ['sleeves'] : [];
    const examples = items.map(async ({ category, label, box, trueMask }) => {
      const frame = withSurroundings(box, category, extractor.picture);
      const isSmall = SMALL_CATEGORIES.includes(category);
      const traits = await extractor.traits(frame, await trueMask(), { isSmall });
      return { category, kind: KIND_OF_LABEL[label] ?? null, traits: { ...traits, inView: { hidden } } };
    });
    return Promise.all(examples);
  });
  return byPhoto.flat();
}
