import debounce from 'lodash/debounce';
import { useReducer, useState } from 'react';
import { useAppSelector } from './hooks';
import type { HeldResult } from './types';

/** A finger that has lifted often comes straight down again. */
const STILL_AFTER_TOUCH_MS = 400;

export type TouchProps = Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel', () => void>;

/** Not React's state, since a touch alone must not draw the screen again. */
function watchFinger(catchUp: () => void): { touch: TouchProps; holdsBack(): boolean } {
  let [isDown, isBehind] = [false, false];
  const lift = debounce(() => {
    if (isBehind) catchUp();
    isDown = isBehind = false;
  }, STILL_AFTER_TOUCH_MS);
  function press(): void {
    lift.cancel();
    isDown = true;
  }
  return {
    touch: { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift },
    holdsBack: () => (isBehind = isDown),
  };
}

/** The scan's reply, and props for the view of its cards. New cards for the same items wait while a finger is on it. */
export function useHeldResult(scanId: string): [HeldResult | undefined, TouchProps] {
  const [, catchUp] = useReducer((count: number) => count + 1, 0);
  const [{ touch, holdsBack }] = useState(() => watchFinger(catchUp));
  const held = useAppSelector(
    (state) => state.results[scanId],
    (shown, newer) => shown === newer || (shown?.reply.revision === newer?.reply.revision && holdsBack()),
  );
  return [held, touch];
}
