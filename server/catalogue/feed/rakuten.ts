import { cutOff } from './FeedError.ts';
import { bounded, type Field, type Fields, type Table } from './FeedRow.ts';

/** Rakuten's text files name no columns. They open with the advertiser's id and close with a count of rows. */
export const RAKUTEN_HEADER = /^HDR\|\d+\|/;
const TRAILER = 'TRL';
const CLOTHING_CLASS = '60';

/** Each field's position in a text file, and its path in an XML one. */
type Places = Partial<Record<Field | 'class', [number, string]>>;

const PRIMARY: Places = {
  id: [0, 'productid'],
  title: [1, 'name'],
  category: [3, 'category/primary'],
  productType: [4, 'category/secondary'],
  link: [5, 'url/product'],
  page: [5, 'url/product'],
  image: [6, 'url/productimage'],
  salePrice: [12, 'price/sale'],
  price: [13, 'price/retail'],
  brand: [16, 'brand'],
  stock: [22, 'shipping/availability'],
  class: [24, 'attributeclass/classid'],
  currency: [25, 'price/currency'],
};

/** Other classes of product keep other things in these places. */
const CLOTHING: Places = {
  tags: [29, 'attributeclass/producttype'],
  size: [30, 'attributeclass/size'],
  colour: [32, 'attributeclass/color'],
  gender: [33, 'attributeclass/gender'],
  ageGroup: [35, 'attributeclass/age'],
};

function rakutenFields(valueAt: (position: number, path: string) => string | undefined): Fields {
  const read = (places: Places): Fields & { class?: string } =>
    Object.fromEntries(Object.entries(places).map(([field, place]) => [field, bounded(valueAt(...place))]));
  const { class: productClass = CLOTHING_CLASS, category, productType, ...primary } = read(PRIMARY);
  return {
    ...primary,
    ...(productClass === CLOTHING_CLASS && read(CLOTHING)),
    // The two are one path, which most advertisers fill from Google's taxonomy.
    taxonomy: bounded([category, productType?.replaceAll('~~', ' > ')].filter(Boolean).join(' > ')),
  };
}

export function rakutenTable(): Table {
  let isClosed = false;
  return {
    width: Infinity,
    read(cells, row) {
      isClosed = cells[0] === TRAILER;
      return isClosed ? null : { row, fields: rakutenFields((position) => cells[position]) };
    },
    end() {
      if (!isClosed) throw cutOff(`before its closing ${TRAILER} line`);
    },
  };
}

/** `values` are a `<product>`'s attributes and texts, by their paths. */
export const rakutenXmlFields = (values: Map<string, string>): Fields =>
  rakutenFields((_position, path) => values.get(path));
