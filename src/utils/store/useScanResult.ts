import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import type { ScanLook } from '../../../core/api/look';
import type { Original, Person } from '../../../core/api/scans';
import { priceOfLook } from '../../../core/look';
import { replyOf } from './heldResult';
import { useAppDispatch, useAppSelector } from './hooks';
import type { RootState } from './reducer';
import { selectTerms } from './resultTerms';
import { listItems, previewOf, type ResultItem } from './resultView';
import { selectProfile, selectScan } from './selectors';
import { choose } from './thunks/choices';
import type { Reply, ResultTerms, ScanRecord } from './types';
import { useHeldResult, type TouchProps } from './useHeldResult';
import { useMoreShops } from './useMoreShops';
import { useResultReading, type ResultReading } from './useResultReading';
import { useScanChoices, type ScanChoices } from './useScanChoices';

export type { ResultItem };

const NO_REPLY: Reply = { id: '', revision: 0, terms: null, status: 'pending', items: [] };

/** The terms that the cards depend on. From one set of cards, the phone fits any look as the server would. */
const searchOf = (terms: ResultTerms) => [omit(terms, 'picks', 'skips', 'limit'), terms.limit === null];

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
  const store = useStore<RootState>();
  const scan = useAppSelector((state) => selectScan(state, scanId));
  const [held, touch] = useHeldResult(scanId);
  const terms = useAppSelector((state) => selectTerms(state, scanId), isEqual);
  const preferred = useAppSelector(selectProfile)?.preferredCategories;
  const choices = useScanChoices(scanId);
  const { budget, limit, sliding } = choices;

  const reply = useMemo(() => (held ? replyOf(held) : NO_REPLY), [held]);
  const reading = useResultReading(scanId, terms, reply);
  const shownTerms = useMemo(() => ({ ...terms, budget, limit }), [terms, budget, limit]);
  const isExact = isEqual(reply.terms, shownTerms);
  const preview = !reply.terms || !isEqual(searchOf(reply.terms), searchOf(shownTerms));

  // Whatever else a preview reads of the state changes the terms too.
  const previewAt = useMemo(() => previewOf(store.getState(), reply, terms), [store, reply, terms]);
  const previewed = useMemo(() => previewAt(budget), [previewAt, budget]);
  const served = isExact ? reply.look : undefined;
  const look = useMemo(() => served ?? previewed.lookAt(limit), [served, previewed, limit]);
  const shown = preview ? previewed : reply;
  const failed = reading.failure !== null;
  const items = useMemo(
    () => listItems(shown.items, reply, shownTerms, { preferred, failed }),
    [shown, reply, shownTerms, preferred, failed],
  );

  const atRest = reply.status === 'done' && (isExact || failed) && !sliding;
  useEffect(() => {
    if (atRest) dispatch(choose(scanId, { price: look.picks.length > 0 ? priceOfLook(look) : null }));
  }, [dispatch, scanId, atRest, look]);

  const occasion = { revision: terms.revision, sliding };
  const allowMoreShops = useMoreShops(preview ? [] : items, occasion, reading.searchMoreShops);

  return {
    ...choices,
    ...reading,
    scanId,
    scan,
    items,
    look,
    preview,
    touch,
    widen(price) {
      allowMoreShops();
      choices.widen(price);
    },
    people: reply.people ?? [],
    original: shown.original ?? null,
    stillReading: reply.stillReading ?? false,
  };
}
