import { CATEGORY_OF_KIND, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';

export const LEFT_OUT = {
  underwear: 'underwear, nightwear or swimwear',
  children: "children's wear",
  other: 'not clothing',
} as const;
export type LeftOut = keyof typeof LEFT_OUT;

/** What a word can stand for: a kind, a category with no finer kind, or something that is left out. */
export type Sense = Kind | Category | LeftOut;

export const groupOf = (sense: Sense): Category | LeftOut =>
  CATEGORY_OF_KIND[sense as Kind] ?? (sense as Category | LeftOut);

/** Words that mean one thing wherever a shop files them. Plurals in -s and -es are implied. */
const FIRM: Partial<Record<Sense, string>> = {
  top: 'top, tunic, bodysuit, bustier, henley',
  't-shirt': 't shirt, tshirt, tee, tee shirt',
  'long-sleeve top': 'longsleeve',
  shirt: 'shirt',
  blouse: 'blouse',
  'polo shirt': 'polo shirt',
  'tank top': 'tank top, vest top, camisole, singlet',
  sweater: 'sweater, jumper, sweater vest',
  sweatshirt: 'sweatshirt, sweat shirt',
  hoodie: 'hoodie, hoody, hooded sweatshirt, hooded top',
  bottom: 'bottoms, capris',
  jeans: 'jeans',
  trousers: 'trouser, pant, chino, slacks, culottes',
  leggings: 'legging, jegging, running tight, yoga tight, training tight',
  joggers: 'jogger, sweatpant, sweat pant, track pant, jogging pant, jogging bottoms, tracksuit bottoms',
  shorts: 'shorts, bermudas, boardshorts',
  skirt: 'skirt, miniskirt, skort',
  dress: 'dress, sundress, shirtdress, minidress, gown, kaftan, caftan, pinafore',
  jumpsuit: 'jumpsuit, playsuit, romper, dungaree, overalls, boilersuit',
  outerwear: 'outerwear, outwear, poncho',
  jacket: 'jacket, anorak, windbreaker, shacket',
  blazer: 'blazer, suit jacket, sport coat, sportcoat',
  coat: 'coat, overcoat, raincoat, peacoat, trenchcoat, parka',
  cardigan: 'cardigan, cardi, cardigan sweater, shrug, bolero',
  vest: 'gilet, waistcoat, bodywarmer, body warmer, puffer vest, down vest',
  shoes: 'shoe, footwear, slipper, clog, brogue, espadrille',
  sneakers: 'sneaker, trainers, plimsoll, running shoe',
  boots: 'boot, bootie, wellies',
  heels: 'heels, stiletto, court shoe, high heel',
  sandals: 'sandal, flip flop',
  flats: 'flats, ballet flat, ballet pump',
  loafers: 'loafer, moccasin',
  bag: 'bag, briefcase, fanny pack, bumbag',
  handbag: 'handbag, shoulder bag, satchel',
  'tote bag': 'tote',
  clutch: 'clutch',
  'crossbody bag': 'crossbody, cross body, messenger bag',
  backpack: 'backpack, rucksack, daypack',
  'duffel bag': 'duffel bag, duffle bag, holdall, weekender bag',
  accessory: 'headband, scrunchie, hair clip, earmuffs, cufflink, suspenders, pocket square',
  hat: 'hat, beanie, beret, fedora, snapback, baseball cap, balaclava',
  scarf: 'scarf, scarves, snood, bandana, pashmina',
  belt: 'belt',
  sunglasses: 'sunglasses',
  watch: 'watch, wristwatch',
  gloves: 'glove, mitten',
  tie: 'necktie, bow tie, bowtie',
  jewellery: 'jewellery, jewelry, brooch, anklet',
  necklace: 'necklace, choker, locket',
  bracelet: 'bracelet, bangle',
  earrings: 'earring, ear cuff',
  underwear:
    'underwear, lingerie, bra, bralette, briefs, boxers, boxer shorts, knickers, panties, panty, sock, hosiery, ' +
    'stockings, pantyhose, shapewear, undershirt, swimwear, swimsuit, sleepwear, nightwear, nightgown, ' +
    'nightdress, night dress, nightshirt, bathrobe, dressing gown',
  other:
    'gift card, giftcard, voucher, wallet, cardholder, card holder, keychain, keyring, key ring, lanyard, umbrella, ' +
    'mug, bottle, towel, blanket, cushion, pillow, candle, poster, sticker, notebook, mat, hanger, cleaner, ' +
    'shoelace, shoe lace, shoe polish, shoe care, shoe tree, shoe rack, insole, watch strap, watch band, bag strap, ' +
    'belt buckle, jewellery box, jewelry box, phone case, suitcase, lunch bag, sleeping bag, wash bag, ' +
    'toiletry bag, laundry bag, bean bag, tea bag, table top, nail polish, perfume, soap, skincare, cosmetics, ' +
    'furniture, electronics, homeware, sewing pattern, knitting pattern, wig',
};

/** Words that the shop's own filing decides. Without one they take their first sense. */
const LOOSE: Record<string, Sense[]> = {
  tank: ['tank top'],
  cami: ['tank top'],
  polo: ['polo shirt'],
  pullover: ['sweater'],
  knitwear: ['sweater'],
  turtleneck: ['top'],
  jersey: ['top'],
  overshirt: ['shirt', 'jacket'],
  fleece: ['sweatshirt', 'jacket'],
  vest: ['vest', 'tank top'],
  jean: ['jeans'],
  short: ['shorts'],
  capri: ['bottom'],
  tight: ['underwear', 'leggings'],
  robe: ['underwear', 'dress'],
  thong: ['underwear', 'sandals'],
  trunks: ['underwear'],
  bomber: ['jacket'],
  puffer: ['jacket'],
  trench: ['coat'],
  cape: ['outerwear'],
  kimono: ['outerwear'],
  trainer: ['sneakers'],
  'high top': ['sneakers'],
  'hi top': ['sneakers'],
  'low top': ['sneakers'],
  pump: ['heels'],
  mule: ['shoes'],
  slides: ['sandals'],
  purse: ['handbag'],
  'top handle': ['handbag'],
  shopper: ['tote bag'],
  messenger: ['crossbody bag'],
  duffel: ['duffel bag', 'coat'],
  duffle: ['duffel bag', 'coat'],
  cap: ['hat'],
  headwear: ['hat'],
  shawl: ['scarf'],
  tie: ['tie'],
  ring: ['ring'],
  pendant: ['necklace'],
  cuff: ['bracelet'],
  hoops: ['earrings'],
  studs: ['earrings'],
};

/** Phrases that describe a garment and only look like the name of one. */
const DESCRIPTIONS =
  'short sleeve, short sleeved, cap sleeve, tie dye, tie front, tie waist, tie neck, tie back, boot cut, ' +
  'polo neck, shawl collar, cap toe, top stitch, zip top, roll top, flat top, bottle green, paper bag, ' +
  'black watch, o ring, d ring, ring spun, bell bottom, shelf bra, built in bra';

export interface Term {
  senses: Sense[];
  firm: boolean;
}

const TERMS = new Map<string, Term>();
function define(phrase: string, term: Term): void {
  TERMS.set(phrase, term);
  const plural = /(s|ch)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
  if (!TERMS.has(plural)) TERMS.set(plural, term);
}
for (const [sense, phrases] of Object.entries(FIRM) as [Sense, string][]) {
  for (const phrase of phrases.split(', ')) define(phrase, { senses: [sense], firm: true });
}
for (const [phrase, senses] of Object.entries(LOOSE)) define(phrase, { senses, firm: false });
for (const phrase of DESCRIPTIONS.split(', ')) define(phrase, { senses: [], firm: false });

const PHRASE_STARTS = new Set([...TERMS.keys()].map((phrase) => phrase.split(' ')[0]));
const LONGEST_PHRASE = 3;

/** The garments that a text names, in order. The longest phrase wins, so "tank top" is one term. */
export function termsIn(text: string): Term[] {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  const terms: Term[] = [];
  for (let at = 0; at < words.length; at++) {
    if (!PHRASE_STARTS.has(words[at])) continue;
    for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length--) {
      const term = TERMS.get(words.slice(at, at + length).join(' '));
      if (!term) continue;
      if (term.senses.length > 0) terms.push(term);
      at += length - 1;
      break;
    }
  }
  return terms;
}
