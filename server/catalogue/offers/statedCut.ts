import { aspectsOf, type Aspect, type Cut } from '../../../core/cut.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { Garment } from './classify.ts';
import { folded } from './lexicon.ts';
import { Remembered } from './Remembered.ts';

/** A product's words. An aspect's own field holds the feed's attribute for it, such as `pattern`. */
export interface CutWording extends Partial<Record<Aspect, string>> {
  title: string;
  brand?: string;
  productType?: string;
}

/** The words for each value. A word under `other` names none of them, and leaves the aspect unknown. */
type Words<Name extends Aspect> = Partial<Record<NonNullable<Cut[Name]> | 'other', RegExp>>;

/** Whole words of folded text, whose punctuation has become spaces. */
const anyOf = (...phrases: string[]): RegExp => new RegExp(String.raw`\b(?:${phrases.join('|')})\b`);

const GERMANIC_NOUN = String.raw`\w*(?:kleid|kleider|rock|rocke|jurk|jurken|jurkje|rok|rokje|rokken)`;
const NOUN = String.raw`(?:dress|dresses|skirts?|gowns?|${GERMANIC_NOUN})`;
const ROMANCE_NOUN = '(?:robes?|jupes?|vestidos?|faldas?|abit[oi]|vestit[oi]|gonn[ae])';

const WORDS: { [Name in Aspect]: Words<Name> } = {
  length: {
    mini: anyOf(
      // In "Mini Floral Dress" it may be the flowers that are small.
      String.raw`mini(?! (?:floral|flower|print|check|dot|polka|stripe|pleat|rib|cable|ruffle|me\b))`,
      `mini(?:${NOUN}|${ROMANCE_NOUN})`,
      `(?:short|kurze[rs]?|korte?) ${NOUN}`,
      `${ROMANCE_NOUN} (?:courtes?|cort[oaie]s?)`,
    ),
    midi: anyOf(`midi${NOUN}?`, 'mi longues?', '(?:calf|tea) length', 'longuette', String.raw`wadenlang\w*`),
    maxi: anyOf(
      `maxi${NOUN}?`,
      '(?:floor|ankle|full) length',
      String.raw`(?:boden|knochel)lang\w*`,
      `(?:long|lange[rs]?) ${NOUN}`,
      `${ROMANCE_NOUN} (?:longues?|larg[oa]s?|lung(?:[oa]|h[ie]))`,
    ),
    other: anyOf('midaxi', 'knee', String.raw`knielang\w*`, 'high low', 'hi lo'),
  },
  sleeves: {
    none: anyOf(
      'sleeveless|strapless|spaghetti straps?|halter ?neck|tube (?:top|dress)|(?:tank|cami|halter|bandeau) (?:top|dress)',
      String.raw`(?:armel|trager)los\w*|ohne armel|spaghettitrager\w*|sans manches?|sin mangas?|de tirantes`,
      String.raw`senza maniche|smanicat[oaie]|mouwlo(?:os|ze)|zonder mouwen`,
    ),
    short: anyOf(
      String.raw`(?:short|cap) ?sleeve[sd]?|kurzarm\w*|kurze[nm]? armeln?|manches? courtes?|mangas? cortas?`,
      'manic(?:a|he) cort[ae]|mezz[ae] manic(?:a|he)|korte mouw(?:en)?',
    ),
    long: anyOf(
      String.raw`(?:long|full) ?sleeve[sd]?|langarm\w*|lange[nm]? armeln?|manches? longues?|mangas? largas?`,
      'manic(?:a|he) lung(?:a|he)|lange mouw(?:en)?',
    ),
    other: anyOf(String.raw`3 4|three quarter|dreiviertel\w*|elbow|(?:one|detachable) sleeves?`),
  },
  pattern: {
    plain: anyOf(
      String.raw`plain(?! weave| knit)|solid|unie?s?|einfarbig\w*|unifarben\w*|lis[oa]s?|tinta unita|effen`,
    ),
    striped: anyOf(
      String.raw`(?:pin)?stripe[sdy]?|gestreift\w*|streifen\w*|ringel(?:shirt|pullover|kleid)|rayee?s?|rayures?`,
      'mariniere|rayas|righe|rigat[oa]|gestreepte?|strepen|streep',
    ),
    checked: anyOf(
      String.raw`check(?:s|ed|ered)?|chequered|plaid|tartan|gingham|kariert\w*|karo(?:muster|hemd|bluse|rock|kleid)?`,
      'carreaux|vichy|cuadros|quadri|quadretti|geruite?|ruiten|ruitjes',
    ),
    print: anyOf(
      'floral[ei]?s?|flower print|ditsy|polka dots?|paisley|leopard|(?:animal|zebra|snake) print|camo|camouflage',
      String.raw`tie dyed?|all ?over print|geblumt\w*|blumen(?:muster|print|druck)|gepunktet\w*|fleurie?s?|a fleurs|a pois`,
      'de flores|lunares|floreale|a fiori|gebloemde?|bloemenprint|stippen',
    ),
    graphic: anyOf('graphic|slogan|(?:logo|front|chest|photo|text) ?print'),
  },
};

/** An attribute needs no noun: its name says what is long. */
const BARE_VALUES: { [Name in Aspect]: Record<string, Cut[Name]> } = {
  length: { short: 'mini', long: 'maxi' },
  sleeves: { short: 'short', cap: 'short', long: 'long', full: 'long' },
  pattern: {},
};

/** These say that there is a print, but not of which sort. */
const ANY_PRINT = anyOf(
  String.raw`print(?:s|ed)?|bedruckt\w*|imprimee?s?|estampad[oa]s?|stampa|stampat[oa]|bedrukte?`,
);
/** On these a print is as often one motif as an all-over one. */
const BEARS_MOTIFS: readonly (Kind | null)[] = [
  't-shirt',
  'long-sleeve top',
  'tank top',
  'sweatshirt',
  'hoodie',
];
/** A pattern that covers only a part, or is in the weave, may not show: "Side Stripe Joggers", "Floral Lace Top". */
const PARTLY_PATTERNED = anyOf(
  String.raw`trim(?:s|med)?|lining|lined|details?|panel\w*|lace|embroider\w*|applique\w*|jacquard|broderie|crochet`,
  String.raw`(?:side|3|three|contrast) stripes?|(?:stripe[sd]?|check(?:ed)?|floral|print(?:ed)?) (?:belt|collar|cuffs?|pockets?|hem)`,
  String.raw`spitze\w*|\w*stick(?:t|te|erei)|dentelle|brodee?s?|encaje|bordad[oa]s?|pizzo|ricam\w+|kant|geborduurde?`,
);

const wordsOf = (text: string): string =>
  folded(text)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

function valuesIn(words: string, aspect: Aspect, { category, kind }: Garment): string[] {
  const named = Object.entries(WORDS[aspect]).flatMap(([value, phrases]) =>
    phrases.test(words) ? value : [],
  );
  if (aspect !== 'pattern') return named;
  if (PARTLY_PATTERNED.test(words)) return ['other'];
  const mayBearMotif = category === 'top' && (!kind || BEARS_MOTIFS.includes(kind));
  if (named.length === 0 && ANY_PRINT.test(words)) return [mayBearMotif ? 'other' : 'print'];
  // A dress's "graphic print" is a geometric one.
  return named.map((value) => (value === 'graphic' && !mayBearMotif ? 'other' : value));
}

/** The first text that speaks of an aspect decides it. */
function readCut(garment: Garment, wording: CutWording): Cut {
  const { title, brand, productType = '' } = wording;
  // "Tanks & Long Sleeves" holds either.
  const filing = productType
    .split(/>|\s\/\s/)
    .filter((level) => !/[&,/]|\s(?:and|und|et|y|e|en)\s/i.test(level));
  const texts = [brand ? title.replace(brand, ' ') : title, filing.join(' ')].map(wordsOf);

  const cut: Record<string, string> = {};
  for (const aspect of aspectsOf(garment)) {
    const attribute = wordsOf(wording[aspect] ?? '');
    const [value, ...rivals] = Object.hasOwn(BARE_VALUES[aspect], attribute)
      ? [BARE_VALUES[aspect][attribute]]
      : ([attribute, ...texts]
          .map((words) => (words ? valuesIn(words, aspect, garment) : []))
          .find((values) => values.length > 0) ??
        (aspect === 'sleeves' && garment.kind === 'tank top' ? ['none'] : []));
    if (value && value !== 'other' && rivals.length === 0) cut[aspect] = value;
  }
  return cut;
}

const cuts = new Remembered<Cut>();

/** What a product's own words make sure of its cut. */
export function statedCut(garment: Garment, wording: CutWording): Cut {
  if (aspectsOf(garment).length === 0) return {};
  const { title, brand, productType, length, sleeves, pattern } = wording;
  const key = [garment.category, garment.kind, title, brand, productType, length, sleeves, pattern].join(
    '\n',
  );
  return cuts.get(key, () => readCut(garment, wording));
}
