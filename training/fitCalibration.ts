import { writeFile } from 'node:fs/promises';
import { ASPECTS } from '../core/cut.ts';
import type { Kind } from '../core/kinds.ts';
import { CATEGORIES, type Category } from '../core/taxonomy.ts';
import { fittedPath } from '../server/vision/fittedPath.ts';
import { familyOf } from '../server/vision/likeness/families.ts';
import { Likeness } from '../server/vision/likeness/Likeness.ts';
import { dot } from '../server/vision/likeness/vectors.ts';
import type { Calibration } from '../server/vision/types.ts';
import type { Example } from './examples.ts';

/** With fewer products, a category's best matches show how bare the sample shops are, not what a match is. */
const WELL_STOCKED = 50;
/** The floor aims to refuse this share of items when their family is taken out of the shops. */
const REFUSED_WHEN_ABSENT = 0.97;
/** About what the same family in a similar colour scores with nothing else in common. */
const LEAST_FLOOR = 0.42;
/** It gives way where it would refuse more items than this with their family in the shops. */
const MOST_REFUSED = 0.05;
/**
 * Many labelled tops and coats are slivers that the detector does not offer. Among shoes and bags, another family
 * is better than nothing.
 */
const MOST_REFUSED_OF: Partial<Record<Category, number>> = {
  top: 0.19,
  outerwear: 0.19,
  shoes: 0.02,
  bag: 0.02,
};
const SIMILARITY_AT_FLOOR = 0.3;
const SIMILARITY_OF_USUAL_BEST = 0.65;
const SIMILARITY_OF_RARE_BEST = 0.9;

/** The best inner product that a street item reaches. */
interface Reach {
  best: number;
  /** With its cut left unknown. */
  bestInAllElse: number;
  bestOutsideFamily: number;
}

const quantile = (values: number[], share: number): number =>
  Number(values.toSorted((a, b) => a - b)[Math.floor(share * values.length)]!.toFixed(4));

/**
 * Steep between the floor and the best matches that street photos get. A tier's fit is worth at most a third of
 * the scale in the ranking, which is less than lies between a weak match and a usual best one.
 */
function calibrationOf(reaches: Reach[], mostRefused = MOST_REFUSED): Calibration {
  const bests = reaches.map(({ best }) => best);
  const strangers = quantile(
    reaches.map((reach) => reach.bestOutsideFamily),
    REFUSED_WHEN_ABSENT,
  );
  const floor = Math.min(quantile(bests, mostRefused), Math.max(LEAST_FLOOR, strangers));
  // How many cuts the sample shops stock differs by category, and must not make one category's scale kinder.
  const scale = reaches.map(({ bestInAllElse }) => bestInAllElse);
  const curve: Calibration['curve'] = [
    [0, 0],
    [floor, SIMILARITY_AT_FLOOR],
    [quantile(scale, 0.5), SIMILARITY_OF_USUAL_BEST],
    [quantile(scale, 0.98), SIMILARITY_OF_RARE_BEST],
    [1, 1],
  ];
  return { curve, floor };
}

function reachesIn(stock: Example[], items: Example[], likeness: Likeness): Reach[] {
  const seenKind = ({ category, traits }: Example): Kind =>
    likeness.kindChances(category, traits.embedding).likeliest();
  const vectors = stock.map((product) => likeness.product(product.traits, product).vector);
  const families = stock.map((product) => familyOf(product.kind ?? seenKind(product)));
  return items.flatMap((item) => {
    const kind = seenKind(item);
    const sought = familyOf(kind);
    if (!families.includes(sought)) return [];
    const scoresOf = (traits: Example['traits']): number[] => {
      const queryVector = likeness.itemVector(traits, { category: item.category, kind });
      return vectors.map((vector) => dot(queryVector, vector));
    };
    const scores = scoresOf(item.traits);
    const bestInAllElse = Math.max(...scoresOf({ ...item.traits, inView: { hidden: ASPECTS } }));
    const outside = scores.filter((_, product) => families[product] !== sought);
    return { best: Math.max(...scores), bestInAllElse, bestOutsideFamily: Math.max(0, ...outside) };
  });
}

/** Sets each category's scale and floor from how near street items come to the shops' products. */
export async function fitCalibration(products: Example[], items: Example[]): Promise<void> {
  const likeness = new Likeness();
  const reaches = new Map<Category, Reach[]>();
  for (const [category, stock] of Map.groupBy(products, (product) => product.category)) {
    const worn = items.filter((item) => item.category === category);
    if (stock.length >= WELL_STOCKED) reaches.set(category, reachesIn(stock, worn, likeness));
  }
  const pooled = [...reaches.values()].flat();
  const calibration = Object.fromEntries(
    CATEGORIES.map((category) => [
      category,
      calibrationOf(reaches.get(category) ?? pooled, MOST_REFUSED_OF[category]),
    ]),
  );
  await writeFile(fittedPath('calibration.json'), `${JSON.stringify(calibration)}\n`);
}
