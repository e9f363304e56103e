import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Size } from '../../utils/format/photoLayout';
import type { ScanResult } from '../../utils/store/useScanResult';

type OnLayout = (event: LayoutChangeEvent) => void;

interface OpenItem {
  openId: string | undefined;
  /** The item that the result opened on. */
  firstId: string | undefined;
  open: (id: string) => void;
  toggle: (id: string) => void;
  /** The size of the scrolling area. */
  viewport: Size;
  /** Props for the scroll view, and the `onLayout` of each item's section in it. */
  scroller: { ref: RefObject<ScrollViewInstance | null>; onLayout: OnLayout };
  placeOf: (id: string) => OnLayout;
}

/** An item's header, its chips and its first row of cards. */
const REVEALED_HEIGHT = 440;

/** One item is open at a time. Opening one scrolls just far enough to show its first products. */
export function useOpenItem(
  { items, original }: Pick<ScanResult, 'items' | 'original'>,
  asked?: { itemId: string },
): OpenItem {
  const [choice, setChoice] = useState<{ id?: string }>();
  const stands = choice && (!choice.id || items.some(({ id }) => id === choice.id));
  // A result opens on its original, or else on something to buy at some price, and stays there when the cards change.
  const [firstId, setFirstId] = useState<string>();
  const first =
    items.find(({ id }) => id === firstId) ??
    items.find(
      ({ id, matches, nearestPrice }) => id === original?.itemId || matches.length > 0 || nearestPrice,
    ) ??
    items[0];
  if (first && first.id !== firstId && first.empty !== 'searching') setFirstId(first.id);
  const openId = stands ? choice.id : first?.id;
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(window);
  const animated = !useReducedMotion();
  const ref = useRef<ScrollViewInstance>(null);
  const openTop = useRef(0);
  const revealNext = useRef(false);

  const reveal = useCallback(() => {
    const above = Math.max(0, viewport.height - REVEALED_HEIGHT);
    ref.current?.scrollTo({ y: Math.max(0, openTop.current - above), animated });
  }, [viewport.height, animated]);

  const open = useCallback(
    (id: string) => {
      if (id === openId) return reveal();
      // Its place is known only once the item above it has closed.
      revealNext.current = true;
      setChoice({ id });
    },
    [openId, reveal],
  );
  const toggle = useCallback((id: string) => (id === openId ? setChoice({}) : open(id)), [openId, open]);
  const show = useEffectEvent(open);
  useEffect(() => {
    if (asked) show(asked.itemId);
  }, [asked]);

  return {
    openId,
    firstId,
    open,
    toggle,
    viewport,
    scroller: { ref, onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout) },
    placeOf:
      (id) =>
      ({ nativeEvent }) => {
        if (id !== openId) return;
        openTop.current = nativeEvent.layout.y;
        if (revealNext.current) reveal();
        revealNext.current = false;
      },
  };
}
