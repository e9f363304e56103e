import type { Kind } from '../../../core/kinds.ts';
import type { Department } from '../../../core/taxonomy.ts';
import type { Garment, Wording } from './classify.ts';
import { folded } from './lexicon.ts';

const WOMEN =
  /\b(wom[ae]ns?|womenswear|female|ladies|for her|damen\w*|frauen|weiblich|femmes?|mujer(es)?|señoras?|donna|dames\w*|vrouwen)\b|^f$/i;
const MEN =
  /(?<!x-)\b(mens?|menswear|male|gents|for him|herren\w*|männer|männlich|hommes?|hombres?|caballeros?|uomo|heren\w*|mannen)\b|^m$/i;
const UNISEX = /\b(unisexe?|mixte)\b/i;

// The patterns for children read folded text.
const CHILDREN =
  /\b(kids?|kidswear|child|childrens?|childrenswear|boys?|girls?|baby|babies|toddlers?|infants?|newborn|youth|kinder\w*|(baby|jungen|madchen|meisjes|jongens)(mode|bekleidung|kleidung|kleding|schuhe)?|enfants?|bebes?|filles?|garcon|nin[oa]s?|infantil|bambin[oaie]|bimb[oaie]|neonat[oai])\b/;
/** Narrower, because adults wear "baby blue", "kid mohair" and "boy shorts". */
const CHILDREN_IN_TITLE =
  /\b(kids|kid['’]s|childrens?|(boy|girl)['’]?s|baby (boy|girl)|toddlers?|infants?|newborn|kinder\w*|madchen\w*|jungen|meisjes\w*|jongens\w*|enfant|(de|para) nin[oa]s?|(da|per) bambin[oaie]|(pour|para) bebe)\b/;
/** Without its tilde it is a name: "Nina Top". */
const SPANISH_CHILD = /\bniñ[oa]s?\b/i;
const CHILDREN_TAG =
  /(^|, ?)(kids|boys|girls|baby|toddlers?|children['’]?s?|kinder|enfants?)( ?(cloth\w+|wear|siz\w+|collection)\b[^,]*)?(,|$)/;
/** Things for adults that are named after children. */
const ADULT_NAMES =
  /\b(baby ?(tees?|t-shirts?|dolls?|blue|pink|alpaca|cashmere)|boy (shorts?|bags?)|kid (mohair|leather)|(boy|girl)['’]?s['’]? (club|night))\b/g;

const WOMENS_KINDS: readonly (Kind | null)[] = [
  'dress',
  'skirt',
  'blouse',
  'heels',
  'sari',
  'abaya',
  'hijab',
];
// These two read folded text.
const WOMENS_WORDS =
  /\b(maternity|camisole|bustier|peplum|bardot|sweetheart neck\w*|(mom|boyfriend) jeans|jeggings|kurtis?|dupattas?|playsuit|umstands\w+|grossesse|premama|premaman|zwangerschaps\w+)\b/;
/** Filed with dresses, and also made for men. An Italian "abito" or "completo" may be a suit. */
const SETS = /\b(sets?|co ?-?ords?|kameez|conjunto|ensemble|complet[oi]|abit[oi])\b/;

const isGendered = (statement: string): boolean => (departmentOf([statement]) ?? 'all') !== 'all';

export function isForChildren(
  { title, productType, taxonomy, tags }: Wording,
  ageGroup: string,
  gender: string,
): boolean {
  if (/^(adult|erwachsen|volwassen)/i.test(ageGroup)) return false;
  const words = (text: string): string => folded(text).replace(ADULT_NAMES, '');
  if (CHILDREN.test(words(`${ageGroup} ${gender} ${taxonomy}`))) return true;
  // "Women > Girls' Night" is for women.
  if (isGendered(productType) && !/^(kids|kinder|child|enfant)/i.test(productType)) return false;
  return (
    CHILDREN.test(words(productType)) ||
    CHILDREN_IN_TITLE.test(words(title)) ||
    SPANISH_CHILD.test(title) ||
    (CHILDREN_TAG.test(folded(tags)) && !isGendered(tags))
  );
}

/** The first statement that names a department decides, so give them from the most to the least reliable. */
export function departmentOf(statements: string[]): Department | null {
  for (const written of statements) {
    const statement = written.normalize('NFKC');
    const [women, men] = [WOMEN.test(statement), MEN.test(statement)];
    if (UNISEX.test(statement) || (women && men)) return 'all';
    if (women || men) return women ? 'women' : 'men';
  }
  return null;
}

/** Where no department is stated: that of the folders in the page's address, or of a garment that only women's shops sell. */
export function impliedDepartment({ kind }: Garment, title: string, page = ''): Department | null {
  const words = folded(title);
  const isWomens = WOMENS_WORDS.test(words) || (WOMENS_KINDS.includes(kind) && !SETS.test(words));
  // The last part of a path repeats the title, and a folder of one letter is a mobile site's.
  const folders = URL.parse(page)?.pathname.split('/').slice(0, -1) ?? [];
  return departmentOf(folders.filter((folder) => folder.length > 1)) ?? (isWomens ? 'women' : null);
}
