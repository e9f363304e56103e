import { UnknownCurrency } from './FeedError.ts';
import { bounded, columnName, positionsOf, type Fields, type Reading, type Table } from './FeedRow.ts';
import { optionFields, OPTIONS, productLink, variantInStock } from './shopifyRows.ts';

/** The headings of the admin's product CSV: its long-standing ones, then those of its newer template. */
const HEADINGS = {
  handle: ['handle', 'urlhandle'],
  title: ['title'],
  vendor: ['vendor'],
  type: ['type', 'customproducttype'],
  taxonomy: ['productcategory', 'googleshoppinggoogleproductcategory'],
  tags: ['tags'],
  published: ['published', 'publishedononlinestore'],
  status: ['status'],
  gender: ['googleshoppinggender'],
  ageGroup: ['googleshoppingagegroup'],
  condition: ['googleshoppingcondition'],
  picture: ['imagesrc', 'productimageurl'],
  sku: ['variantsku', 'sku'],
  price: ['variantprice', 'price'],
  formerPrice: ['variantcompareatprice', 'compareatprice'],
  variantPicture: ['variantimage', 'variantimageurl'],
  tracker: ['variantinventorytracker', 'inventorytracker'],
  quantity: ['variantinventoryqty', 'inventoryquantity'],
  policy: ['variantinventorypolicy', 'continuesellingwhenoutofstock'],
};

type Cells = (string | undefined)[];

export const isShopifyExport = (names: string[]): boolean =>
  names.includes('option1value') || names.includes('variantprice')
    ? HEADINGS.handle.some((name) => names.includes(name))
    : names.includes('urlhandle') && names.includes('price');

/** A product's first row holds what its variants share. Later rows add a variant, or only a picture. */
export function shopifyExportTable(headings: string[], { site, currency }: Reading): Table {
  if (!currency) throw new UnknownCurrency();
  const positions = positionsOf(headings.map(columnName));
  const cell = (cells: Cells, ...candidates: string[]): string | undefined =>
    candidates.map((name) => cells[positions.get(name) ?? cells.length]).find(Boolean);
  let first: Cells = [];
  const skus = new Set<string>();

  return {
    width: headings.findLastIndex((heading) => heading.trim()) + 1,
    read(written, row) {
      const cells = written.map(bounded);
      const own = (name: keyof typeof HEADINGS): string | undefined => cell(cells, ...HEADINGS[name]);
      const shared = (name: keyof typeof HEADINGS): string | undefined => cell(first, ...HEADINGS[name]);
      const handle = own('handle');
      if (handle !== shared('handle')) {
        first = cells;
        skus.clear();
      }
      const values = OPTIONS.map((number) => cell(cells, `option${number}value`));
      if (first !== cells && !own('price') && !values.some(Boolean)) return null;

      // The export has no variant ids, and a shop may leave its SKUs out or give one to every size.
      const sku = own('sku');
      const id = sku && !skus.has(sku) ? sku : bounded([handle, ...values].filter(Boolean).join(' / '));
      if (sku) skus.add(sku);
      const isOnSale =
        !/^false$/i.test(shared('published') ?? '') && /^active$/i.test(shared('status') ?? 'active');
      const optionNames = OPTIONS.flatMap((number) => cell(first, `option${number}name`) ?? []);
      const fields: Fields = {
        id,
        group: handle,
        title: shared('title'),
        link: productLink(site, handle),
        image: own('variantPicture') ?? shared('picture'),
        price: own('price'),
        formerPrice: own('formerPrice'),
        stock: String(isOnSale && variantInStock(own('tracker'), own('policy'), own('quantity'))),
        brand: shared('vendor'),
        ...optionFields(optionNames, values),
        condition: shared('condition'),
        gender: shared('gender'),
        ageGroup: shared('ageGroup'),
        productType: shared('type'),
        taxonomy: shared('taxonomy'),
        tags: shared('tags'),
      };
      return { row, fields };
    },
  };
}
