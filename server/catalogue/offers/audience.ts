import type { Department } from '../../../core/taxonomy.ts';
import type { Wording } from './classify.ts';

const WOMEN = /\b(wom[ae]ns?|womenswear|female|ladies|damen|femme|mujer)\b|^f$/i;
const MEN = /\b(mens?|menswear|male|herren|homme|hombre)\b|^m$/i;
const UNISEX = /\bunisex\b/i;
const CHILDREN =
  /\b(kids?|kidswear|child|childrens?|childrenswear|boys?|girls?|baby|babies|toddlers?|infants?|newborn|youth)\b/i;
/** Narrower, because adults wear "baby blue", "kid mohair" and "boy shorts". */
const CHILDREN_IN_TITLE =
  /\b(kids|kid['’]s|childrens?|(boy|girl)['’]?s|baby (boy|girl)|toddlers?|infants?|newborn)\b/i;

const CHILDREN_TAG = /(^|, )(kids|boys|girls|baby|toddler|children['’]?s?)( cloth\w+)?(,|$)/i;

export function isForChildren(
  { title, productType, taxonomy, tags }: Wording,
  ageGroup: string,
  gender: string,
): boolean {
  if (/^adult/i.test(ageGroup)) return false;
  if (CHILDREN.test(`${ageGroup} ${gender} ${taxonomy}`)) return true;
  // "Women > Baby Tees" is for women.
  if (departmentOf([productType]) !== 'all') return false;
  return (
    CHILDREN.test(productType) ||
    CHILDREN_IN_TITLE.test(title) ||
    (CHILDREN_TAG.test(tags) && departmentOf([tags]) === 'all')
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
