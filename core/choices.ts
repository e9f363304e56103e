import { MAX_CHOSEN, type ChoiceChange, type Choices } from './api/look.ts';
import type { Filters } from './api/scans.ts';
import { convertBudget, type Budget } from './budget.ts';
import type { Rates } from './money.ts';
import type { Style } from './taxonomy.ts';

export const NO_CHOICES: Choices = {
  budget: null,
  style: null,
  total: null,
  picks: [],
  skips: [],
  price: null,
  changedAt: new Date(0).toISOString(),
};

/** What a scan is searched with, in the profile's currency. */
export interface Terms {
  /** While each piece has its own budget. */
  budget: Budget;
  /** Under a total: the profile's band, as far as the scan has widened it. A lowered slider would be a hidden limit. */
  band: Budget;
  style: Style;
  /** The scan's total, whether or not it is active. */
  total: number | null;
}

/** An amount whose currency has lost its rate counts as not chosen. */
export function termsOf(
  choices: Pick<Choices, 'budget' | 'style' | 'total'>,
  profile: { budget: Budget; style: Style },
  rates: Rates | null,
): Terms {
  const saved = profile.budget;
  const converted = (own: Budget | null): Budget | null =>
    !own || own.currency === saved.currency ? own : rates && convertBudget(own, saved.currency, rates);
  const budget = converted(choices.budget) ?? saved;
  const { total } = choices;
  return {
    budget,
    band: {
      min: budget.max > saved.min ? Math.min(budget.min, saved.min) : saved.min,
      max: Math.max(budget.max, saved.max),
      currency: saved.currency,
    },
    style: choices.style ?? profile.style,
    total: converted(total && { min: 0, max: total.amount, currency: total.currency })?.max ?? null,
  };
}

/** A profile's filters as a reply states them. */
export const filtersOf = ({
  department,
  sizes = {},
  knownSizeOnly = false,
  country = null,
  newOnly = false,
}: Pick<Filters, 'department'> & Partial<Filters>): Filters => ({
  department,
  sizes,
  knownSizeOnly,
  country,
  newOnly,
});

/** Makes each choice in `change`, whatever its date. The others stay, but a product that is picked again leaves its earlier item. */
export function applyChange(choices: Choices, { items = {}, ...rest }: ChoiceChange): Choices {
  const picks = choices.picks.filter(({ itemId }) => !items[itemId]);
  const skips = choices.skips.filter((itemId) => !items[itemId]);
  for (const [itemId, choice] of Object.entries(items)) {
    if (choice === 'skip') skips.push(itemId);
    else if (choice !== 'best') picks.push({ itemId, ...choice });
  }
  const productIds = picks.map(({ productId }) => productId);
  const once = picks.filter(({ productId }, at) => productIds.lastIndexOf(productId) === at);
  return { ...choices, ...rest, picks: once.slice(-MAX_CHOSEN), skips: skips.slice(-MAX_CHOSEN) };
}
