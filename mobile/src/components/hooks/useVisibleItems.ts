import { useCallback, useEffect, useState } from 'react';
import type { ViewToken } from 'react-native';

const INITIAL_RANGE = { startIndex: 0, endIndex: 6 };
const SCROLL_DEBOUNCE_MS = 200;

type VisibleItems<Item> = {
  visibleItems: Item[];
  onViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
};

/** Tracks the rows that a FlatList shows once scrolling pauses, so that only those are polled. */
export function useVisibleItems<Item>(items: Item[]): VisibleItems<Item> {
  const [viewableRange, setViewableRange] = useState(INITIAL_RANGE);
  const [settledRange, setSettledRange] = useState(INITIAL_RANGE);

  useEffect(() => {
    const timer = setTimeout(() => setSettledRange(viewableRange), SCROLL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [viewableRange]);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const indexes = viewableItems.flatMap(token => token.index ?? []);
      if (indexes.length > 0) {
        const endIndex = Math.max(...indexes) + 1;
        setViewableRange({
          startIndex: Math.min(...indexes),
          endIndex: Math.max(endIndex, INITIAL_RANGE.endIndex),
        });
      }
    },
    [],
  );

  return {
    visibleItems: items.slice(settledRange.startIndex, settledRange.endIndex),
    onViewableItemsChanged,
  };
}
