// The terms in which a scan is shown: what the server has confirmed, with the waiting edits laid over it.
import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import type { Choices } from '../../../core/api/look';
import type { ScanQuery } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import { filtersOf, NO_CHOICES, termsOf, type Terms } from '../../../core/choices';
import { applyToChoices, applyToHidden } from './edits';
import type { RootState } from './reducer';
import { selectProfile, selectRates, selectScan } from './selectors';
import type { ResultTerms } from './types';

/** Shown for the one frame between signing out and leaving the screen. */
const NOBODY = { budgetMin: 0, budgetMax: 0, currency: 'USD', style: 'bargain', department: 'all' } as const;

/** A slider's move, which the store has not been told of. */
export type Draft = Partial<Pick<Choices, 'budget' | 'total'>>;

export const selectHidden = createSelector(
  [({ saved }: RootState) => saved.hidden, ({ saved }: RootState) => saved.outbox],
  (hidden, outbox): ReadonlySet<string> => new Set(outbox.reduce(applyToHidden, hidden)),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Every held result has one, so it stands in for up to 2,000 ids. The end of an id is random. */
export const checksumOf = (groupIds: Iterable<string>): number =>
  [...groupIds].reduce((sum, id) => sum + parseInt(id.slice(-8), 16), 0);
const selectHiddenChecksum = createSelector([selectHidden], checksumOf);

export const selectChoices = (state: RootState, scanId: string, draft?: Draft): Choices => ({
  ...state.saved.outbox.reduce(
    (choices, edit) => applyToChoices(choices, edit, scanId),
    selectScan(state, scanId)?.choices ?? NO_CHOICES,
  ),
  ...draft,
});

/** The profile's band, and what the scan makes of it. */
export function selectBudgets(state: RootState, scanId: string, draft?: Draft): Terms & { saved: Budget } {
  const { budgetMin: min, budgetMax: max, currency, style } = selectProfile(state) ?? NOBODY;
  const saved = { min, max, currency };
  const choices = selectChoices(state, scanId, draft);
  return { ...termsOf(choices, { budget: saved, style }, selectRates(state)), saved };
}

export function selectTerms(state: RootState, scanId: string, draft?: Draft): ResultTerms {
  const { budget, band, style, total } = selectBudgets(state, scanId, draft);
  const choices = selectChoices(state, scanId, draft);
  const limit = choices.total?.active ? total : null;
  return {
    revision: selectScan(state, scanId)?.revision ?? 0,
    budget: limit === null ? budget : band,
    style,
    limit,
    picks: sortBy(choices.picks, 'itemId'),
    skips: sortBy(choices.skips),
    filters: filtersOf(selectProfile(state) ?? NOBODY),
    hidden: selectHiddenChecksum(state),
    ratesDate: selectRates(state)?.date ?? null,
  };
}

export const queryOf = ({ budget, style, limit }: ResultTerms): ScanQuery => ({
  ...budget,
  style,
  total: limit ?? undefined,
  options: 'all',
});
