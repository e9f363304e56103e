import { FIELD_MAX_CHARACTERS } from './limits.ts';

/**
 * What each field is called, less case and punctuation: by Google and Meta, then by Awin, Impact and Tradedoubler.
 * Where a row fills several, the first wins: so the tracked link beats the shop's own, and the shop's picture
 * beats the network's thumbnail.
 */
const COLUMNS = {
  id: [
    'id',
    'merchantproductid',
    'awproductid',
    'offerid',
    'sku',
    'uniquemerchantsku',
    'catalogitemid',
    'tdproductid',
    'retailerid',
    'productid',
  ],
  group: ['itemgroupid', 'parentproductid', 'parentsku'],
  title: ['title', 'productname', 'name'],
  link: ['awdeeplink', 'link', 'merchantdeeplink', 'producturl', 'url'],
  page: ['merchantdeeplink', 'link', 'advertiserproducturl', 'sourceproducturl', 'producturl', 'url'],
  image: ['imagelink', 'merchantimageurl', 'largeimage', 'imageurl', 'awimageurl', 'productimage'],
  price: ['price', 'searchprice', 'storeprice', 'displayprice', 'currentprice'],
  formerPrice: ['productpriceold', 'rrpprice', 'originalprice', 'previousprice'],
  salePrice: ['saleprice'],
  saleDates: ['salepriceeffectivedate'],
  currency: ['currency'],
  stock: ['availability', 'instock', 'stockstatus', 'stockavailability'],
  forSale: ['isforsale', 'status', 'visibility'],
  brand: ['brand', 'brandname', 'manufacturer'],
  colour: ['color', 'colour', 'colors'],
  pattern: ['pattern', 'fashionpattern'],
  sleeves: ['sleevelength', 'sleevelengthtype', 'sleeves'],
  length: ['dresslength', 'skirtlength'],
  size: ['size', 'fashionsize'],
  sizeSystem: ['sizesystem'],
  condition: ['condition'],
  gender: ['gender', 'fashionsuitablefor'],
  ageGroup: ['agegroup', 'agerange'],
  productType: [
    'producttype',
    'merchantproductcategorypath',
    'fashioncategory',
    'merchantcategoryname',
    'categories',
  ],
  taxonomy: ['googleproductcategory', 'merchantcategory'],
  category: ['category'],
  tags: ['tags'],
  networkCategory: ['categoryname', 'tdcategoryname', 'fbproductcategory'],
} as const;

export type Field = keyof typeof COLUMNS;
/** Each has been through `bounded`. */
export type Fields = Partial<Record<Field, string>>;

/** Trimmed, never empty, and short: one value may be read again for each of a product's thousands of variants. */
export const bounded = (value: string | undefined): string | undefined =>
  value?.trim().slice(0, FIELD_MAX_CHARACTERS) || undefined;

/** `row` counts as a spreadsheet does in CSV and TSV, lines in JSON Lines, and items elsewhere. */
export type FeedRow = { row: number; fields: Fields } | { row: number; fault: string };

/** The fields that an operator can map to a column, by the names of Google's attributes. */
export const MAPPABLE: Record<string, Field> = {
  id: 'id',
  title: 'title',
  link: 'link',
  image_link: 'image',
  price: 'price',
  sale_price: 'salePrice',
  sale_price_effective_date: 'saleDates',
  currency: 'currency',
  availability: 'stock',
  item_group_id: 'group',
  brand: 'brand',
  color: 'colour',
  pattern: 'pattern',
  size: 'size',
  size_system: 'sizeSystem',
  condition: 'condition',
  gender: 'gender',
  age_group: 'ageGroup',
  product_type: 'productType',
  google_product_category: 'taxonomy',
};

export const columnName = (heading: string): string =>
  heading
    .slice(0, FIELD_MAX_CHARACTERS)
    .normalize()
    .toLowerCase()
    .replace(/^\s*g:|[^\p{L}\p{N}]/gu, '');

/** Where each name first stands. */
export const positionsOf = (names: string[]): Map<string, number> =>
  new Map(names.map((name, position) => [name, position] as const).reverse());

/** Each field with the `columnName`s that may hold it. */
export type Columns = readonly (readonly [Field, readonly string[]])[];

/** `mapped` gives headings for some of MAPPABLE, which then replace the usual ones. */
export function columnsWith(mapped: Record<string, string> = {}): Columns {
  const own = Object.entries(mapped).map(([name, heading]) => [MAPPABLE[name], [columnName(heading)]]);
  const columns = { ...COLUMNS, ...Object.fromEntries(own) };
  if (mapped.link) columns.page = columns.link;
  return Object.entries(columns) as [Field, string[]][];
}

/** Takes a row's values by their `columnName`. */
export function toFields(columns: Columns, valueOf: (column: string) => string | undefined): Fields {
  const fields: Fields = {};
  for (const [field, names] of columns) {
    for (const name of names) fields[field] ??= bounded(valueOf(name));
  }
  return fields;
}

/** What reading a feed's rows takes, besides its text. */
export interface Reading {
  columns: Columns;
  /** The headings that the operator has named. */
  mapped: string[];
  /** The shop's address, which Shopify's files do not hold. */
  site: string | undefined;
  /** For prices that name none. */
  currency: string | undefined;
  onTableEnd?: (end: TableEnd) => void;
}

/** A table has no closing mark, so only a comparison with the file before can show that its last row was cut. */
export interface TableEnd {
  /** A hash of the last row's other cells. */
  lastRow: string;
  lastCell: string;
  hasLineBreak: boolean;
}

/** Reads the rows below a header, in order. */
export interface Table {
  /** How many cells a whole row has. */
  width: number;
  /** Null for a row that is no product. */
  read(cells: string[], row: number): FeedRow | null;
  /** For a format that marks its end. Throws if that was not reached. */
  end?(): void;
}
