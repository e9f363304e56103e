import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useRef } from 'react';
import type { ScanLook } from '../../../core/api/look';
import type { Original, Person } from '../../../core/api/scans';
import { priceOfLook } from '../../../core/look';
import { replyOf } from './heldResult';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectHidden, selectTerms } from './resultTerms';
import { listItems, previewOf, type ResultItem } from './resultView';
import { selectProfile, selectRates, selectScan } from './selectors';
import { choose } from './thunks/choices';
import type { Reply, ResultTerms, ScanRecord } from './types';
import { useHeldResult, type TouchProps } from './useHeldResult';
import { useResultReading, type ResultReading } from './useResultReading';
import { useScanChoices, type ScanChoices } from './useScanChoices';

export type { ResultItem };

const NO_REPLY: Reply = { status: 'pending', items: [] };

/** The terms that the cards depend on. From one set of cards, the phone fits any look as the server would. */
const searchOf = (terms: ResultTerms) => ({
  ...terms,
  picks: null,
  skips: null,
  limit: terms.limit !== null,
});

export interface ScanResult extends ScanChoices, ResultReading {
  scanId: string;
  scan: ScanRecord | undefined;
  items: ResultItem[];
  people: readonly Person[];
  original: Original | null;
  look: ScanLook;
  /** The server has not searched in these terms, so the cards and the look come from a reply to others. */
  preview: boolean;
  /** The shops are still being read, and the lists fill in by themselves. */
  stillReading: boolean;
  /** For the view that holds the cards, so that none moves under a finger. */
  touch: TouchProps;
}

/** A scan's items and look under its own choices: previewed at once, and then as the server answers. */
export function useScanResult(scanId: string): ScanResult {
  const dispatch = useAppDispatch();
  const scan = useAppSelector((state) => selectScan(state, scanId));
  const [held, touch] = useHeldResult(scanId);
  const terms = useAppSelector((state) => selectTerms(state, scanId), isEqual);
  const hidden = useAppSelector(selectHidden);
  const rates = useAppSelector(selectRates);
  const preferred = useAppSelector(selectProfile)?.preferredCategories;
  const choices = useScanChoices(scanId);
  const { budget, limit, sliding } = choices;

  const reply = useMemo(() => (held ? replyOf(held) : NO_REPLY), [held]);
  const asked = held?.terms ?? null;
  const answered = useMemo(() => isEqual(asked, terms), [asked, terms]);
  const reading = useResultReading(scanId, terms, reply, answered);
  const shownTerms = useMemo(() => ({ ...terms, budget, limit }), [terms, budget, limit]);
  const isExact = isEqual(asked, shownTerms);
  const preview = !asked || !isEqual(searchOf(asked), searchOf(shownTerms));

  const picked = scan?.picked;
  const previewAt = useMemo(
    () => previewOf(reply, asked, terms, { hidden, rates, picked }),
    [reply, asked, terms, hidden, rates, picked],
  );
  const previewed = useMemo(() => previewAt(budget), [previewAt, budget]);
  const look = useMemo(
    () => (isExact && reply.look) || previewed.lookAt(limit),
    [isExact, reply, previewed, limit],
  );
  const shown = preview ? previewed : reply;
  const failed = reading.failure !== null;
  const items = useMemo(
    () => listItems(shown.items, { reply, asked, terms: shownTerms, preferred, failed }),
    [shown, reply, asked, shownTerms, preferred, failed],
  );

  const atRest = reply.status === 'done' && (isExact || failed) && !sliding;
  useEffect(() => {
    if (atRest) dispatch(choose(scanId, { price: look.picks.length > 0 ? priceOfLook(look) : null }));
  }, [dispatch, scanId, atRest, look]);

  // An outside search costs money. Opening, changing an item and Widen each allow one, and a slider's move does not.
  const mayLookUp = useRef(true);
  useEffect(() => void (mayLookUp.current &&= !sliding), [sliding]);
  useEffect(() => void (mayLookUp.current = true), [terms.revision]);
  const unasked = preview ? undefined : items.find(({ moreShops }) => moreShops === 'unasked');
  const { searchMoreShops } = reading;
  useEffect(() => {
    if (!unasked || !mayLookUp.current) return;
    mayLookUp.current = false;
    searchMoreShops(unasked.id);
  }, [unasked, searchMoreShops]);

  return {
    ...choices,
    ...reading,
    ...{ scanId, scan, items, look, preview, touch },
    widen(price) {
      mayLookUp.current = true;
      choices.widen(price);
    },
    people: reply.people ?? [],
    original: shown.original ?? null,
    stillReading: reply.stillReading ?? false,
  };
}
