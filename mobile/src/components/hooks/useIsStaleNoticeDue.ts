import { SECOND_MS } from '@goldwick/market-data';
import { useEffect, useState } from 'react';
import { useIsVisible } from './useIsVisible';

const NOTICE_DELAY_MS = 2 * SECOND_MS;

/**
 * True at once after a failed request, and otherwise after a delay. A screen usually replaces its
 * cached data within that delay, and a notice that appeared so briefly would shift the layout.
 */
export function useIsStaleNoticeDue(status: { isStale: boolean; hasFailed: boolean }): boolean {
  const isVisible = useIsVisible();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const { isStale, hasFailed } = status;

  useEffect(() => {
    if (!isStale || !isVisible) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isStale, isVisible]);

  return isStale && (hasFailed || hasDelayElapsed);
}
