import * as z from 'zod';
import { FeedError } from './FeedError.ts';
import { bounded, type FeedRow, type Fields } from './FeedRow.ts';

const text = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => bounded(String(value ?? '')));
const image = z.object({ id: text, src: text, variant_ids: z.array(text).nullish() });

const variantSchema = z.object({
  id: text,
  price: text,
  compare_at_price: text,
  option1: text,
  option2: text,
  option3: text,
  featured_image: image.nullish(),
  available: text,
  // An export from the shop's admin has these in place of `available`.
  inventory_management: text,
  inventory_policy: text,
  inventory_quantity: text,
});

const productSchema = z.object({
  id: text,
  title: text,
  handle: text,
  vendor: text,
  product_type: text,
  status: text,
  tags: z.union([z.array(z.string()).transform((tags) => bounded(tags.join(', '))), text]).optional(),
  options: z
    .array(z.union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)]))
    .nullish(),
  images: z.array(image).nullish(),
  variants: z.array(variantSchema),
});

export class UnknownSite extends FeedError {
  constructor() {
    super(
      "A saved Shopify file does not say where its shop is. To add it, give the shop's address with --site.",
    );
  }
}

/** A product has at most these. */
export const OPTIONS = [1, 2, 3];
const COLOUR = /colou?r|farbe|couleur|kleur/i;
const LETTERED = /^([2-5]?x*[sl]|m|x*-?(small|large)|medium)$/i;
const SIZE = /size|gr(ö|oe?)(ß|ss)e|taille|pointure|talla|taglia|maat|waist/i;

/** A variant's colour and size, from the names of its product's options and its own values of them. */
export function optionFields(names: string[], values: (string | undefined)[]): Fields {
  const [colour, size] = [COLOUR, SIZE].map((wanted) => names.findIndex((name) => wanted.test(name))) as [
    number,
    number,
  ];
  const isWaist = /waist/i.test(names[size] ?? '') && /^\d\d$/.test(values[size] ?? '');
  return {
    colour: size === 0 && names.length === 1 ? 'one colour' : values[colour],
    // Older shops list their sizes under the default option, "Title".
    size: isWaist ? `W${values[size]}` : (values[size] ?? values.find((value) => LETTERED.test(value ?? ''))),
    sizeSystem: /\b(US|UK|EU|FR|IT|AU)\b/i.exec(names[size] ?? '')?.[0],
  };
}

export function variantInStock(tracker?: string, policy = 'deny', quantity = '1'): boolean {
  return !tracker || /^(continue|true)$/i.test(policy) || !(Number(quantity) <= 0);
}

export function productLink(site: string | undefined, handle: string | undefined): string | undefined {
  if (!site) throw new UnknownSite();
  return handle && bounded(new URL(`/products/${encodeURIComponent(handle.toWellFormed())}`, site).href);
}

/** One row for each variant. */
export function shopifyRows(record: unknown, row: number, site: string | undefined): FeedRow[] {
  const { data: product, error } = productSchema.safeParse(record);
  if (error)
    return [{ row, fault: `the field ${String(error.issues[0]?.path[0])} is not as Shopify writes it` }];
  if (product.variants.length === 0) return [{ row, fault: 'no variants' }];

  const images = product.images ?? [];
  const pictures = new Map(
    images.flatMap(({ src, variant_ids }) => (variant_ids ?? []).map((id) => [id, src])),
  );
  const page = productLink(site, product.handle);
  const optionNames = OPTIONS.flatMap((number) => bounded(product.options?.[number - 1]) ?? []);

  return product.variants.map((variant) => {
    const inStock =
      variant.available ??
      variantInStock(variant.inventory_management, variant.inventory_policy, variant.inventory_quantity);
    const fields: Fields = {
      id: variant.id,
      group: product.id,
      title: product.title,
      link: page && bounded(`${page}?variant=${variant.id}`),
      image: variant.featured_image?.src ?? pictures.get(variant.id) ?? images[0]?.src,
      price: variant.price,
      formerPrice: variant.compare_at_price,
      stock: String((product.status ?? 'active') === 'active' && inStock),
      brand: product.vendor,
      ...optionFields(optionNames, [variant.option1, variant.option2, variant.option3]),
      productType: product.product_type,
      tags: product.tags,
    };
    return { row, fields };
  });
}
