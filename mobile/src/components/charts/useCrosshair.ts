import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ChartLayout } from '../../domain/chart/chartLayout';
import { createCrosshair, type ChartPointer, type Crosshair } from '../../domain/chart/crosshair';
import { useHapticTick } from '../hooks/useHapticTick';

type CrosshairState = {
  crosshair: Crosshair | null;
  setCrosshair: (crosshair: Crosshair | null) => void;
  /** Keeps its identity when the layout changes. Null hides the crosshair. */
  handlePointerChange: (pointer: ChartPointer | null) => void;
};

/** Plays a haptic tick each time the crosshair reaches another candle. */
export function useCrosshair(layout: ChartLayout | null): CrosshairState {
  const playHapticTick = useHapticTick();
  const [crosshair, setCrosshair] = useState<Crosshair | null>(null);
  const layoutRef = useRef(layout);

  useLayoutEffect(() => {
    layoutRef.current = layout;
  });

  // A narrower plot may no longer show the crosshair's candle.
  const plotWidth = layout?.plotWidth;
  useEffect(() => setCrosshair(null), [plotWidth]);

  const position = crosshair?.position;
  useEffect(() => {
    if (position !== undefined) {
      playHapticTick();
    }
  }, [playHapticTick, position]);

  const handlePointerChange = useCallback((pointer: ChartPointer | null) => {
    setCrosshair(pointer && layoutRef.current && createCrosshair(pointer, layoutRef.current));
  }, []);

  return { crosshair, setCrosshair, handlePointerChange };
}
