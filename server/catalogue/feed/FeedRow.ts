/**
 * What Google and Awin call each field, less case and punctuation. Where a row fills several, the first wins:
 * so the tracked link beats the shop's own, and the shop's picture beats the network's thumbnail.
 */
export const COLUMNS = {
  id: ['id', 'merchantproductid', 'awproductid', 'offerid', 'sku'],
  group: ['itemgroupid', 'parentproductid'],
  title: ['title', 'productname'],
  link: ['awdeeplink', 'link', 'merchantdeeplink'],
  page: ['merchantdeeplink', 'link'],
  image: ['imagelink', 'merchantimageurl', 'largeimage', 'imageurl', 'awimageurl'],
  price: ['price', 'searchprice', 'storeprice', 'displayprice'],
  formerPrice: ['productpriceold', 'rrpprice'],
  salePrice: ['saleprice'],
  saleDates: ['salepriceeffectivedate'],
  currency: ['currency'],
  stock: ['availability', 'instock', 'stockstatus'],
  forSale: ['isforsale'],
  brand: ['brand', 'brandname'],
  colour: ['color', 'colour'],
  pattern: ['pattern', 'fashionpattern'],
  size: ['size', 'fashionsize'],
  sizeSystem: ['sizesystem'],
  condition: ['condition'],
  gender: ['gender', 'fashionsuitablefor'],
  ageGroup: ['agegroup'],
  productType: ['producttype', 'merchantproductcategorypath', 'fashioncategory'],
  taxonomy: ['googleproductcategory', 'merchantcategory'],
  tags: ['tags'],
  networkCategory: ['categoryname'],
} as const;

export type Field = keyof typeof COLUMNS;
/** Trimmed, and never empty. */
export type Fields = Partial<Record<Field, string>>;

/** `row` counts as a spreadsheet does in CSV and TSV, lines in JSON Lines, and items elsewhere. */
export type FeedRow = { row: number; fields: Fields } | { row: number; fault: string };

export const KNOWN_COLUMNS: ReadonlySet<string> = new Set(Object.values(COLUMNS).flat());
const FIELDS = Object.entries(COLUMNS) as [Field, readonly string[]][];

export const columnName = (heading: string): string => heading.toLowerCase().replace(/^\s*g:|[^a-z0-9]/g, '');

/** Takes a row's values by their `columnName`. */
export function toFields(valueOf: (column: string) => string | undefined): Fields {
  const fields: Fields = {};
  for (const [field, columns] of FIELDS) {
    for (const column of columns) fields[field] ??= valueOf(column)?.trim() || undefined;
  }
  return fields;
}
