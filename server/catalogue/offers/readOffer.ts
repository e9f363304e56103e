import type { Cut } from '../../../core/cut.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { ShopSize } from '../../../core/sizesInText.ts';
import type { Category, Department } from '../../../core/taxonomy.ts';
import type { Fields } from '../feed/FeedRow.ts';
import type { OpenFeed } from '../feed/FeedSource.ts';
import { productPage, readImageAddress, readProductAddress } from './addresses.ts';
import { departmentOf, impliedDepartment, isForChildren } from './audience.ts';
import { classify, UNNAMED, type Garment, type Wording } from './classify.ts';
import { cleanText } from './cleanText.ts';
import { readSize, splitSize } from './offerSizes.ts';
import { readPricing, type Pricing } from './pricing.ts';
import { LEFT_OUT } from './senses.ts';
import { Skip } from './Skip.ts';
import { statedCut } from './statedCut.ts';

/** One row, understood. */
export interface Offer extends Pricing {
  sku: string;
  /** The same for every size of one colourway. */
  colourway: string;
  /** The same for every colourway of one product. */
  group: string;
  title: string;
  category: Category;
  kind: Kind | null;
  /** For the picture to settle. An `unnamed` product's category only holds its place until then. */
  doubt?: Garment | 'unnamed';
  statedCut: Cut;
  department: Department;
  /** Its department is `all` because the shop says so. */
  unisex: boolean;
  size: ShopSize;
  /** The system of its bare numbers. */
  sizeSystem?: string;
  secondHand: boolean;
  inStock: boolean;
  link: string;
  /** An http(s) or file: address. */
  image: string;
}

const IN_STOCK =
  /^(y|yes|true|instock|available|availablefororder|limitedavailability|lowstock|preorder|backorder|ja|oui|s[ií]|auflager|lieferbar|verfügbar|enstock|disponib(i)?le|opvoorraad)$/;
const SOLD_OUT =
  /^(n|no|false|outofstock|soldout|unavailable|notavailable|discontinued|archived|draft|hidden|staging|markassold|nein|non|nee|nichtauflager|nichtlieferbar|ausverkauft|(en)?rupturedestock|épuisé|agotado|esaurito|uitverkocht|nietopvoorraad)$/;
const SECOND_HAND =
  /\bused|refurbished|second.?hand|pre.?(owned|loved)|gebraucht|occasion|usad[oa]|usato|tweedehands|gebruikt|like.?new|wie neu|comme neuf|seconde main|segunda mano/i;
/** "Never used", "ungebraucht". */
const UNUSED =
  /\b(un|on|(never|not|nie|nicht|nunca|no|mai|non|nooit|niet)[ _-](been )?)(used|gebraucht|usad[oa]|usato|gebruikt)/gi;
/** What a spreadsheet makes of a long number. Different ids then look the same. */
const ROUNDED_ID = /^\d([.,]\d+)?E\+\d+$/i;

/** Awin leaves the stock blank for shops that list only what they have. */
function readStock(text = 'yes'): boolean | Skip {
  // A count goes below zero when a shop has oversold.
  if (/^[-+]?\d+([.,]\d+)?$/.test(text)) return parseFloat(text) > 0;
  const word = text.toLowerCase().replace(/^https?:\/\/schema\.org\/|[\s_-]/g, '');
  if (IN_STOCK.test(word)) return true;
  return SOLD_OUT.test(word)
    ? false
    : new Skip('the availability is not one such as in_stock or out_of_stock', text);
}

function variantKeys(
  fields: Fields,
  offer: Pick<Offer, 'sku' | 'title' | 'image' | 'size'>,
): Pick<Offer, 'colourway' | 'group'> {
  const look = cleanText(`${fields.colour ?? ''} ${fields.pattern ?? ''}`).toLowerCase();
  if (fields.group) {
    const group = `group ${fields.group}`;
    return { group, colourway: `${group}\n${fields.colour ? look : offer.image}` };
  }
  // With no group, a title alone proves nothing: a second-hand shop has hundreds of "Blue shirt".
  const { sku, title, image } = offer;
  const colourway = offer.size.label ? `sized ${title}\n${look}\n${image}` : `sku ${sku}`;
  return { colourway, group: `page ${productPage(fields.page)}\n${title}\n${fields.colour ? '' : image}` };
}

const LETTER_SIZE = /^([2-5]?X*[SL]|M)$/i;
const CLOTHING =
  /^(166|1604)\b|apparel|clothing|(wo)?menswear|kleidung|v[êe]tements|\bropa\b|abbigliamento|kleding/i;

/** A row that names nothing goes on to its picture only if it seems to be worn: feeds list mugs and sofas too. */
function garmentOf(
  wording: Wording,
  isForWearer: boolean,
): Pick<Offer, 'category' | 'kind' | 'doubt'> | Skip {
  const named = classify(wording);
  const isUnnamed = named instanceof Skip && named.reason === UNNAMED;
  const seemsWorn =
    isUnnamed && (isForWearer || CLOTHING.test(wording.taxonomy) || CLOTHING.test(wording.productType));
  return seemsWorn ? { category: 'top', kind: null, doubt: 'unnamed' } : named;
}

export function readOffer(
  fields: Fields,
  feed: Pick<OpenFeed, 'base' | 'currency'> & { sizeSystem?: string },
): Offer | Skip {
  const text = (value: string | undefined): string => (value ? cleanText(value) : '');
  const sku = text(fields.id);
  const { title, size: sizeText } = splitSize(text(fields.title), text(fields.size));
  if (!sku) return new Skip('no id');
  if (!title) return new Skip('no title');
  const rounded = [sku, fields.group].find((id) => id && ROUNDED_ID.test(id));
  if (rounded) return new Skip('a spreadsheet has rounded the id; export that column as text', rounded);
  if (`${sku}${title}${fields.price}${fields.link}${fields.image}`.includes('\uFFFD')) {
    return new Skip('the text is not UTF-8; save the feed as UTF-8', title);
  }

  const wording: Wording = {
    title,
    brand: text(fields.brand),
    productType: text(fields.productType),
    // A number in a plain `category` column is the shop's own, not Google's.
    taxonomy: text(fields.taxonomy ?? fields.category?.replace(/^\d+\b/, '')),
    tags: text(fields.tags ?? fields.networkCategory),
    isBritish: /GBP|£/i.test(`${fields.price} ${fields.currency ?? feed.currency}`),
  };
  if (isForChildren(wording, text(fields.ageGroup), text(fields.gender)))
    return new Skip(LEFT_OUT.children, title);
  const garment = garmentOf(wording, !!fields.gender || LETTER_SIZE.test(sizeText));
  if (garment instanceof Skip) return garment;
  // Awin's own category is no evidence here: it files women's leggings under "Men's Clothing".
  const statements = [text(fields.gender), wording.productType, title, wording.taxonomy, text(fields.tags)];
  const named = departmentOf(statements) ?? impliedDepartment(garment, title, productPage(fields.page));
  const department = named ?? 'all';
  const sizeSystem = text(fields.sizeSystem) || feed.sizeSystem;
  const size = readSize(sizeText, { category: garment.category, department, system: sizeSystem });
  if (!size) return new Skip(LEFT_OUT.children, `${title}, size ${sizeText}`);
  const pricing = readPricing(fields, feed.currency);
  if (pricing instanceof Skip) return pricing;
  const link = readProductAddress(fields.link);
  if (link instanceof Skip) return link;
  const image = readImageAddress(fields.image, feed.base);
  if (image instanceof Skip) return image;
  const stock = readStock(fields.stock);
  if (stock instanceof Skip) return stock;

  return {
    sku,
    ...variantKeys(fields, { sku, title, image, size }),
    title,
    ...garment,
    statedCut: statedCut(garment, {
      ...wording,
      length: text(fields.length),
      sleeves: text(fields.sleeves),
      pattern: text(fields.pattern),
    }),
    department,
    unisex: named === 'all',
    size,
    sizeSystem,
    secondHand: SECOND_HAND.test(fields.condition?.replace(UNUSED, '') ?? ''),
    inStock: stock && readStock(fields.forSale) !== false,
    link,
    image,
    ...pricing,
  };
}
