import { CATEGORY_OF_KIND, type Kind } from '../../../core/kinds.ts';
import { GARMENT_CATEGORIES, type Category } from '../../../core/taxonomy.ts';
import { taxonomySense } from './googleTaxonomy.ts';
import { termsIn, type Mention } from './lexicon.ts';
import { Remembered } from './Remembered.ts';
import { groupOf, LEFT_OUT, type LeftOut, type Sense } from './senses.ts';
import { Skip } from './Skip.ts';

export interface Wording {
  title: string;
  brand: string;
  productType: string;
  taxonomy: string;
  tags: string;
  isBritish?: boolean;
}

export interface Garment {
  category: Category;
  kind: Kind | null;
}

export interface Classified extends Garment {
  /** What the title says, where the filing has overruled it. */
  doubt?: Garment;
}

/** Where the shop has filed a product. */
interface Section {
  senses: Sense[];
  /** It may hold what it does not name, as "Bags & Accessories" does, and so overrules no title. */
  isOpen: boolean;
}

export const UNNAMED = 'neither the title nor the category names a garment';

/** These make any garment of a title underwear: "Bikini Top". */
const SWIMWEAR = /\b(bikinis?|tankinis?|swim)\b/i;
/** So do these, unless the shop files it as that garment: there are silk "Pyjama Shirts" for the day. */
const PYJAMAS = /\b(p[ya]jamas?|pjs?)\b/i;
/** Whole names of sections, so that "Garden Party" is not one. */
const NOT_FOR_PEOPLE =
  /^((pet|dog|doll|toy)s?( (supplies|clothing|accessories|coats))?|kitchen|garden|beauty)$/i;
const FANCY_DRESS = /^(costumes?( accessories)?|déguisements|kostüme|disfraces)$/i;
const OPEN_SECTION = /acces+o|complementos|\b(suits?|sets?|more|ords?)\b/i;
const FRENCH = /v[êe]tements?|\b(femmes?|hommes?|avec|manches|longues?|courtes?|soir[ée]e)\b|\sà\s|\bété/i;
/** What follows comes with the garment: "Dress with Belt". */
const WITH = /\s(?:with|mit|met)\s/i;
/** What follows one of these describes the garment: "Shirt, Short Sleeve". */
const CLAUSE_BREAK = /\s[-–—/]\s|[,|(:]|\s(?:in|for|by|aus|für|voor)\s/i;
const AND = /&|,|\/|\s(?:and|und|et|y|e)\s/i;
/** Kinds whose name also closes the name of a finer one: "Jogger Pants", "Blazer Jacket". */
const GENERAL: ReadonlySet<Sense> = new Set(['shirt', 'trousers', 'jacket']);
const GARMENTS: ReadonlySet<Sense> = new Set(GARMENT_CATEGORIES);

const isKind = (sense: Sense): sense is Kind => sense in CATEGORY_OF_KIND;
const isLeftOut = (sense: Sense): sense is LeftOut => sense in LEFT_OUT;
const isAllLeftOut = (senses: Sense[]): senses is LeftOut[] => senses.length > 0 && senses.every(isLeftOut);

const senseAmong = ({ senses }: Mention, section: Sense[]): Sense | undefined =>
  senses.find((sense) => section.some((inSection) => groupOf(inSection) === groupOf(sense)));

/** English and German name a thing last ("Dress Shirt"), and French, Spanish and Italian first ("Robe chemise"). */
function headOf(terms: Mention[]): Mention | undefined {
  const [first] = terms;
  const isEnglish = (term: Mention): boolean => term.firm && !term.leads && !(first!.firm && term.borrowed);
  const leads = first?.leads && (first.firm || first.opens) && !terms.some(isEnglish);
  return leads ? first : terms.findLast((term) => !term.leads || term.firm);
}

function sensesOfName(name: string, parent: Sense[], isFrench: boolean): Sense[] {
  if (SWIMWEAR.test(name) || PYJAMAS.test(name)) return ['underwear'];
  if (NOT_FOR_PEOPLE.test(name) || (FANCY_DRESS.test(name) && !(isFrench && /^c/i.test(name))))
    return ['other'];
  // With nothing to tell the language by, the title has to say which these are.
  if (/^robes?$/i.test(name) && !isFrench && parent.length === 0) return ['underwear', 'dress'];
  const terms = termsIn(name, isFrench);
  // Dutch "en" joins two names, and French "en" describes one.
  if (/\sen\s/.test(name) && !terms[0]?.leads) {
    return name.split(/\sen\s/).flatMap((part) => sensesOfName(part, parent, isFrench));
  }
  const head = headOf(terms);
  return head ? [senseAmong(head, parent) ?? head.senses[0]!] : [];
}

/** What a path such as "Women > Tops > Bras & Tanks" may hold: the senses of its last telling level. */
function sectionOf(path: string, isFrench: boolean): Section {
  let section: Section = { senses: [], isOpen: true };
  for (const level of path.split(/>|\s\/\s/)) {
    const senses = level.split(AND).flatMap((name) => sensesOfName(name.trim(), section.senses, isFrench));
    if (senses.length > 0) section = { senses, isOpen: OPEN_SECTION.test(level) };
    else if (OPEN_SECTION.test(level)) section.isOpen = true;
    // "Swimwear > Tops" is still swimwear.
    if (isAllLeftOut(section.senses)) break;
  }
  return section;
}

function findSection({ productType, taxonomy, tags }: Wording, isFrench: boolean): Section {
  const typed = sectionOf(productType, isFrench);
  const official = taxonomySense(taxonomy);
  const filed = official ? { senses: [official], isOpen: false } : sectionOf(taxonomy, isFrench);
  // "Shorts" does not say that they are for sleeping, or for babies; Google's category does.
  if (typed.senses.length > 0)
    return isAllLeftOut(filed.senses) && !filed.senses.includes('other') ? filed : typed;
  if (filed.senses.length > 0) return filed;
  // Tags are too loose to rule a product out: a sundress may be tagged "swim".
  return { senses: sectionOf(tags, isFrench).senses.filter((sense) => !isLeftOut(sense)), isOpen: true };
}

const sections = new Remembered<Section>();

/** What the title alone says, with the filing to choose among a word's senses. */
function senseOfTitle(
  clauses: Mention[][],
  section: Sense[],
): { sense: Sense; neverWorn?: boolean } | undefined {
  const inSection = (term: Mention): Sense | undefined => senseAmong(term, section);
  const isTelling = (term: Mention): boolean =>
    term.firm || !!inSection(term) || (!!term.leads && term.opens && section.length === 0);
  const heads = clauses.flatMap((terms) => {
    const telling = terms.filter(isTelling);
    return headOf(telling) ?? telling.filter(inSection);
  });
  const head =
    heads.find(inSection) ??
    heads[0] ??
    (section.length === 0 ? clauses.map(headOf).find(Boolean) : undefined);
  return head && { sense: inSection(head) ?? head.senses[0]!, neverWorn: head.neverWorn };
}

/** Shops blur the lines among garments, and among small things. They do not file a jacket under Shoes. */
function mayOverrule(named: Sense, inSection: Sense): boolean {
  const [title, filing] = [groupOf(named), groupOf(inSection)];
  if (filing === 'shoes' || filing === 'bag') return false;
  return !GARMENTS.has(filing) || GARMENTS.has(title) || title === 'underwear';
}

/** Undefined leaves it to the filing. */
function senseNamed(title: string, clauses: Mention[][], { senses, isOpen }: Section): Sense | undefined {
  const named = senseOfTitle(clauses, senses);
  if (named?.neverWorn) return named.sense;
  const isInSection = named && senses.some((sense) => groupOf(sense) === groupOf(named.sense));
  const wearable = isOpen ? [] : senses.filter((sense) => !isLeftOut(sense));
  const alsoNamed = clauses.flat().flatMap((term) => senseAmong(term, wearable) ?? []);

  const isWornAsUnderwear = SWIMWEAR.test(title) || (PYJAMAS.test(title) && alsoNamed.length === 0);
  const isCarriedOrShoes = wearable.length > 0 && !wearable.some((sense) => mayOverrule('underwear', sense));
  if (isWornAsUnderwear && !isCarriedOrShoes) return 'underwear';
  if (!named || isInSection || wearable.length === 0) return named?.sense;
  return (
    alsoNamed[0] ?? (wearable.some((sense) => mayOverrule(named.sense, sense)) ? named.sense : undefined)
  );
}

function findKind(
  category: Category,
  named: Sense | undefined,
  terms: Mention[],
  section: Sense[],
): Kind | null {
  if (named && isKind(named) && !GENERAL.has(named)) return named;
  const isFiner = (sense: Sense): sense is Kind => isKind(sense) && groupOf(sense) === category;
  const inTitle = terms
    .flatMap(({ senses, leads, firm }) => (leads && !firm ? [] : senses[0]!))
    .filter(isFiner);
  const finer = inTitle.findLast((kind) => !GENERAL.has(kind));
  if (finer) return finer;
  const [inSection, ...others] = new Set(section.filter((sense) => groupOf(sense) === category));
  if (
    inSection &&
    others.length === 0 &&
    isKind(inSection) &&
    !(named && isKind(named) && GENERAL.has(inSection))
  ) {
    return inSection;
  }
  return named && isKind(named) ? named : null;
}

const VEST = /\bvests?\b/gi;
const OUTER_VEST =
  /quilt|padd|puff|\bdown\b|fleece|sherpa|\bfur\b|insulat|utility|hi.?vis|tailor|denim|leather|suede|knit|wool|sweater|\bsuit|jacket|coat|gilet|outerwear|warmer/i;
const INNER_VEST = /\b(gym|muscle|rib(bed)?|racer\w*|strappy|cami|t-?shirts?|tees|tanks?)\b/i;

/** A vest is a tank top in Britain and a gilet in America, so the words round it come before the country. */
function withVestNamed(wording: Wording): Wording {
  const { title, productType, taxonomy, isBritish } = wording;
  if (`${title} ${productType}`.search(VEST) < 0) return wording;
  const words = `${title} ${productType} ${taxonomy}`;
  const isOuter = OUTER_VEST.test(words) || groupOf(taxonomySense(taxonomy) ?? 'top') === 'outerwear';
  if (isOuter || !(isBritish || INNER_VEST.test(words))) return wording;
  return {
    ...wording,
    title: title.replace(VEST, 'tank top'),
    productType: productType.replace(VEST, 'tank tops'),
  };
}

/** The shop's filing decides, unless the title plainly names something else that a shop might file there. */
export function classify(written: Wording): Classified | Skip {
  const wording = withVestNamed(written);
  // A brand may be named after a garment: "Pepe Jeans".
  const title = wording.brand ? wording.title.replace(wording.brand, ' ') : wording.title;
  const isFrench = FRENCH.test(`${title} ${wording.productType} ${wording.taxonomy}`);
  const filing = `${isFrench}\n${wording.productType}\n${wording.taxonomy}\n${wording.tags}`;
  const section = sections.get(filing, () => findSection(wording, isFrench));
  const leftOut = (sense: LeftOut): Skip => new Skip(LEFT_OUT[sense], written.title);
  if (isAllLeftOut(section.senses)) return leftOut(section.senses[0]!);

  const clauses =
    title
      .split(WITH)
      .map((part) => part.split(CLAUSE_BREAK).map((clause) => termsIn(clause, isFrench)))
      .find((part) => part.some((terms) => terms.length > 0)) ?? [];
  const named = senseNamed(title, clauses, section);
  const [group, ...rivals] = new Set(
    (named ? [named] : section.senses.filter((sense) => !isLeftOut(sense))).map(groupOf),
  );
  if (!group || rivals.length > 0) return new Skip(UNNAMED, wording.title);
  if (isLeftOut(group)) return leftOut(group);

  const kind = findKind(group, named, clauses.flat(), section.senses);
  const isLongSleeved =
    group === 'top' && (kind ?? 't-shirt') === 't-shirt' && /\blong[- ]sleeve/i.test(title);
  const garment: Garment = { category: group, kind: isLongSleeved ? 'long-sleeve top' : kind };
  const overruled = senseOfTitle(clauses, section.senses)?.sense;
  if (!overruled || isLeftOut(overruled) || groupOf(overruled) === group) return garment;
  return {
    ...garment,
    doubt: { category: groupOf(overruled) as Category, kind: isKind(overruled) ? overruled : null },
  };
}
