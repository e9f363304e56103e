import type { Department } from '../../../core/taxonomy.ts';
import type { Wording } from './classify.ts';
import { folded } from './lexicon.ts';

const WOMEN = /\b(wom[ae]ns?|womenswear|female|ladies|damen\w*|weiblich|femmes?|mujer|donna|dames\w*)\b|^f$/i;
const MEN = /\b(mens?|menswear|male|herren\w*|männlich|hommes?|hombre|uomo|heren\w*)\b|^m$/i;
const UNISEX = /\b(unisexe?|mixte)\b/i;

// The patterns for children read folded text.
const CHILDREN =
  /\b(kids?|kidswear|child|childrens?|childrenswear|boys?|girls?|baby|babies|toddlers?|infants?|newborn|youth|kinder\w*|(baby|jungen|madchen|meisjes|jongens)(mode|bekleidung|kleidung|kleding|schuhe)?|enfants?|bebes?|filles?|garcon|nin[oa]s?|infantil|bambin[oaie]|bimb[oaie]|neonat[oai])\b/;
/** Narrower, because adults wear "baby blue", "kid mohair" and "boy shorts". */
const CHILDREN_IN_TITLE =
  /\b(kids|kid['’]s|childrens?|(boy|girl)['’]?s|baby (boy|girl)|toddlers?|infants?|newborn|kinder\w*|madchen\w*|jungen|meisjes\w*|jongens\w*|enfant|nin[oa]s?|(da|per) bambin[oaie]|(pour|para) bebe)\b/;
const CHILDREN_TAG =
  /(^|, ?)(kids|boys|girls|baby|toddlers?|children['’]?s?|kinder|enfants?)( ?(cloth\w+|wear|siz\w+|collection)\b[^,]*)?(,|$)/;
/** Things for adults that are named after children. */
const ADULT_NAMES =
  /\b(baby ?(tees?|t-shirts?|dolls?|blue|pink|alpaca|cashmere)|boy (shorts?|bags?)|kid (mohair|leather))\b/g;

export function isForChildren(
  { title, productType, taxonomy, tags }: Wording,
  ageGroup: string,
  gender: string,
): boolean {
  if (/^(adult|erwachsen|volwassen)/i.test(ageGroup)) return false;
  const words = (text: string): string => folded(text).replace(ADULT_NAMES, '');
  if (CHILDREN.test(words(`${ageGroup} ${gender} ${taxonomy}`))) return true;
  // "Women > Girls' Night" is for women.
  if (departmentOf([productType]) !== 'all' && !/^(kids|kinder|child|enfant)/i.test(productType))
    return false;
  return (
    CHILDREN.test(words(productType)) ||
    CHILDREN_IN_TITLE.test(words(title)) ||
    (CHILDREN_TAG.test(folded(tags)) && departmentOf([tags]) === 'all')
  );
}

/** The first statement that names a department decides, so give them from the most to the least reliable. */
export function departmentOf(statements: string[]): Department {
  for (const statement of statements) {
    const [women, men] = [WOMEN.test(statement), MEN.test(statement)];
    if (UNISEX.test(statement) || (women && men)) return 'all';
    if (women || men) return women ? 'women' : 'men';
  }
  return 'all';
}
