import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that calls the newest `handler`, so that what it is passed to need not render again. */
export function useStableHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args) => newest.current(...args), []);
}
