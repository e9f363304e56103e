import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** The time, to a minute. A component must not read the clock itself, since what it works out is memoised. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE_MS);
    const listener = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, []);
  return now;
}
