import { SECOND_MS } from '@goldwick/market-data';
import { useEffect, useState } from 'react';
import { useIsVisible } from './useIsVisible';

const CLOCK_TICK_MS = 5 * SECOND_MS;

/** Evaluates `computeValue(now)` on each render, and renders again when time changes its result. */
export function useClockValue<Value extends string | number | boolean | null>(
  computeValue: (now: number) => Value,
): Value {
  const isVisible = useIsVisible();
  const value = computeValue(Date.now());
  const [, setRenderedAt] = useState(0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (computeValue(Date.now()) !== value) {
        setRenderedAt(Date.now());
      }
    }, CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [computeValue, isVisible, value]);

  return value;
}

/** Renders again every 5 s. List rows use `useClockValue`, which renders only on a change. */
export function useNow(): number {
  return useClockValue(now => now);
}
