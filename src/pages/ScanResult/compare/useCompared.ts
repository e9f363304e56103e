import { useEffect, useState } from 'react';
import type { Match } from '../../../../core/api/products';
import { useAppDispatch, useAppSelector } from '../../../utils/store/hooks';
import { selectHidden } from '../../../utils/store/resultTerms';
import { selectOnline } from '../../../utils/store/selectors';
import { checkAvailable } from '../../../utils/store/thunks/products';

interface Compared {
  products: Match[];
  position: number;
  product: Match;
  /** The product that "More like this" was asked of, while its finds stand in for the matches. */
  like: Match | undefined;
  show(product: Match): void;
  showLike(like: Match, found: Match[]): void;
  showMatches(): void;
}

/** What Compare steps through. A new reply may change the prices, but neither the order nor the product on show. */
export function useCompared(matches: readonly Match[], pick: Match | undefined, first: Match): Compared {
  const hidden = useAppSelector(selectHidden);
  const [opened] = useState(() =>
    matches.some(({ id }) => id === first.id) ? matches : [first, ...matches],
  );
  const [shownId, setShownId] = useState(first.id);
  const [more, setMore] = useState<{ like: Match; found: Match[]; fromId: string }>();

  const latest = new Map([...(pick ? [pick] : []), ...matches].map((match) => [match.id, match]));
  const listed =
    more?.found ?? opened.flatMap((match) => latest.get(match.id) ?? (match.id === shownId ? match : []));
  const products = listed.filter(({ id, styleId }) => id === shownId || !hidden.has(styleId));
  const position = products.findIndex(({ id }) => id === shownId);
  return {
    products,
    position,
    product: products[position]!,
    like: more?.like,
    show: ({ id }) => setShownId(id),
    showLike(like, found) {
      setMore({ like, found, fromId: more?.fromId ?? like.id });
      setShownId(found[0]!.id);
    },
    showMatches() {
      if (more) setShownId(more.fromId);
      setMore(undefined);
    },
  };
}

/** A product that is only swiped past is not asked about. */
const REST_MS = 500;

/** False once the server has said that the shop no longer has it. */
export function useAvailable(productId: string): boolean {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const [goneIds, setGoneIds] = useState<string[]>([]);
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(async () => {
      const { payload } = await dispatch(checkAvailable(productId));
      if (payload === false) setGoneIds((ids) => [...ids, productId]);
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [dispatch, online, productId]);
  return !goneIds.includes(productId);
}
