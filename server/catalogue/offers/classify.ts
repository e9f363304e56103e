import { CATEGORY_OF_KIND, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { taxonomySense } from './googleTaxonomy.ts';
import { groupOf, LEFT_OUT, termsIn, type LeftOut, type Sense, type Term } from './lexicon.ts';
import { Skip } from './Skip.ts';

export interface Wording {
  title: string;
  brand: string;
  productType: string;
  taxonomy: string;
  tags: string;
}

/** These make any garment of a title underwear: "Bikini Top", "Pyjama Shorts". */
const UNDERWEAR = /\b(bikinis?|tankinis?|swim|p[ya]jamas?|pjs?)\b/i;
/** Whole names of shelves, so that "Garden Party" is not one. */
const NOT_FOR_PEOPLE =
  /^((pet|dog|doll|toy|costume)s?( (supplies|clothing|accessories|coats))?|kitchen|garden|beauty)$/i;
/** What follows one of these describes the garment: "Dress with Belt". */
const CLAUSE_BREAK = /\s[-–—/]\s|[,|(:]|\s(?:with|in|for|by)\s/i;
/** Kinds whose name also closes the name of a finer one: "Jogger Pants", "Blazer Jacket". */
const GENERAL: ReadonlySet<Sense> = new Set(['shirt', 'trousers', 'jacket']);

const isKind = (sense: Sense): sense is Kind => sense in CATEGORY_OF_KIND;
const isLeftOut = (sense: Sense): sense is LeftOut => sense in LEFT_OUT;
const isAllLeftOut = (shelf: Sense[]): shelf is LeftOut[] => shelf.length > 0 && shelf.every(isLeftOut);

const senseAmong = ({ senses }: Term, shelf: Sense[]): Sense | undefined =>
  senses.find((sense) => shelf.some((shelved) => groupOf(shelved) === groupOf(sense)));

function senseOfName(name: string, parent: Sense[]): Sense | undefined {
  if (UNDERWEAR.test(name)) return 'underwear';
  if (NOT_FOR_PEOPLE.test(name.trim())) return 'other';
  const term = termsIn(name).at(-1);
  return term && (senseAmong(term, parent) ?? term.senses[0]);
}

/** What a path such as "Women > Tops > Bras & Tanks" may hold: the senses of its last telling level. */
function shelfOf(path: string): Sense[] {
  let shelf: Sense[] = [];
  for (const level of path.split(/>|\s\/\s/)) {
    const senses = level.split(/&|,|\/|\band\b/).flatMap((name) => senseOfName(name, shelf) ?? []);
    if (senses.length > 0) shelf = senses;
    // "Swimwear > Tops" is still swimwear.
    if (isAllLeftOut(shelf)) break;
  }
  return shelf;
}

function findShelf({ productType, taxonomy, tags }: Wording): Sense[] {
  const typed = shelfOf(productType);
  const official = taxonomySense(taxonomy);
  const filed = official ? [official] : shelfOf(taxonomy);
  // "Shorts" does not say that they are for sleeping, or for babies; Google's category does.
  if (typed.length > 0) return isAllLeftOut(filed) && !filed.includes('other') ? filed : typed;
  // Tags are too loose to rule a product out: a sundress may be tagged "swim".
  return filed.length > 0 ? filed : shelfOf(tags).filter((sense) => !isLeftOut(sense));
}

/** English names a thing last ("Shirt Dress", "Dress Shirt"), so each clause is read from its end. */
function senseOfTitle(clauses: Term[][], shelf: Sense[]): Sense | undefined {
  const shelved = (term: Term): Sense | undefined => senseAmong(term, shelf);
  const heads = clauses.flatMap((terms) => terms.findLast((term) => term.firm || shelved(term)) ?? []);
  const head = heads.find(shelved) ?? heads[0];
  if (head) return shelved(head) ?? head.senses[0];
  return shelf.length === 0 ? clauses.find((terms) => terms.length > 0)?.at(-1)?.senses[0] : undefined;
}

function findKind(category: Category, named: Sense | undefined, terms: Term[], shelf: Sense[]): Kind | null {
  if (named && isKind(named) && !GENERAL.has(named)) return named;
  const isFiner = (sense: Sense): sense is Kind => isKind(sense) && groupOf(sense) === category;
  const inTitle = terms.map(({ senses }) => senses[0]!).filter(isFiner);
  const finer = inTitle.findLast((kind) => !GENERAL.has(kind));
  if (finer) return finer;
  const [shelved, ...others] = new Set(shelf.filter((sense) => groupOf(sense) === category));
  if (
    shelved &&
    others.length === 0 &&
    isKind(shelved) &&
    !(named && isKind(named) && GENERAL.has(shelved))
  ) {
    return shelved;
  }
  return named && isKind(named) ? named : null;
}

/** The title decides where it is plain; the shop's filing settles vague titles and words with two senses. */
export function classify(wording: Wording): { category: Category; kind: Kind | null } | Skip {
  const { title, brand } = wording;
  const shelf = findShelf(wording);
  const leftOut = (sense: LeftOut): Skip => new Skip(LEFT_OUT[sense], title);
  if (UNDERWEAR.test(title)) return leftOut('underwear');
  if (isAllLeftOut(shelf)) return leftOut(shelf[0]!);

  // A brand may be named after a garment: "Pepe Jeans".
  const clauses = (brand ? title.replace(brand, ' ') : title).split(CLAUSE_BREAK).map(termsIn);
  const named = senseOfTitle(clauses, shelf);
  const [group, ...rivals] = new Set(
    (named ? [named] : shelf.filter((sense) => !isLeftOut(sense))).map(groupOf),
  );
  if (!group || rivals.length > 0)
    return new Skip('neither the title nor the category names a garment', title);
  if (isLeftOut(group)) return leftOut(group);

  const kind = findKind(group, named, clauses.flat(), shelf);
  const isLongSleeved =
    group === 'top' && (kind ?? 't-shirt') === 't-shirt' && /\blong[- ]sleeve/i.test(title);
  return { category: group, kind: isLongSleeved ? 'long-sleeve top' : kind };
}
