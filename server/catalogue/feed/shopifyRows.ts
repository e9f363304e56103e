import * as z from 'zod';
import { FeedError } from './FeedError.ts';
import type { FeedRow, Fields } from './FeedRow.ts';

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim() || undefined);
const image = z.object({ id: text, src: text, variant_ids: z.array(text).nullish() });

const variantSchema = z.object({
  id: text,
  price: text,
  compare_at_price: text,
  option1: text,
  option2: text,
  option3: text,
  featured_image: image.nullish(),
  available: z.boolean().optional(),
  // An export from the shop's admin has these in place of `available`.
  inventory_management: text,
  inventory_policy: text,
  inventory_quantity: z.number().nullish(),
});

const productSchema = z.object({
  id: text,
  title: text,
  handle: text,
  vendor: text,
  product_type: text,
  status: text,
  tags: z.union([z.array(z.string()).transform((tags) => tags.join(', ')), text]).optional(),
  options: z.array(z.object({ name: z.string() })).default([]),
  images: z.array(image).default([]),
  variants: z.array(variantSchema),
});

export class UnknownSite extends FeedError {
  constructor() {
    super(
      "A saved Shopify file does not say where its shop is. To add it, give the shop's address with --site.",
    );
  }
}

function inStock(variant: z.infer<typeof variantSchema>): boolean {
  const isCounted = variant.inventory_management && variant.inventory_policy !== 'continue';
  return variant.available ?? (!isCounted || (variant.inventory_quantity ?? 1) > 0);
}

/** One row for each variant. `site` is the shop's address, which Shopify's JSON does not hold. */
export function shopifyRows(record: unknown, row: number, site: string | undefined): FeedRow[] {
  if (!site) throw new UnknownSite();
  const { data: product, error } = productSchema.safeParse(record);
  if (error)
    return [{ row, fault: `the field ${String(error.issues[0]?.path[0])} is not as Shopify writes it` }];
  if (product.variants.length === 0) return [{ row, fault: 'no variants' }];

  const optionNamed = (name: RegExp): number => product.options.findIndex((option) => name.test(option.name));
  const [colour, size] = [optionNamed(/colou?r|farbe|couleur/i), optionNamed(/size|größe|taille/i)];
  const hasOnlySizes = size === 0 && product.options.length === 1;
  const pictures = new Map(
    product.images.flatMap(({ src, variant_ids }) => (variant_ids ?? []).map((id) => [id, src])),
  );

  return product.variants.map((variant) => {
    const options = [variant.option1, variant.option2, variant.option3];
    const path = product.handle && `/products/${encodeURIComponent(product.handle)}?variant=${variant.id}`;
    const fields: Fields = {
      id: variant.id,
      group: product.id,
      title: product.title,
      link: path && new URL(path, site).href,
      image: variant.featured_image?.src ?? pictures.get(variant.id) ?? product.images[0]?.src,
      price: variant.price,
      formerPrice: variant.compare_at_price,
      stock: String(inStock(variant) && (product.status ?? 'active') === 'active'),
      brand: product.vendor,
      colour: hasOnlySizes ? 'one colour' : options[colour],
      size: options[size],
      productType: product.product_type,
      tags: product.tags,
    };
    return { row, fields };
  });
}
