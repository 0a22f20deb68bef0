import { combineSlices } from '@reduxjs/toolkit';
import { alertSlices } from './alerts/slices';
import { backgroundSlices } from './background/slices';
import { calculatorSlices } from './calculator/slices';
import { chartSlices } from './charts/slices';
import { coreSlices } from './core/slices';
import { listingSlices } from './listings/slices';
import { marketSlices } from './market/slices';
import { newsSlices } from './news/slices';
import type { PersistenceKind } from './persistence/persistSlice';
import { portfolioSlices } from './portfolio/slices';
import { widgetSlices } from './widgets/slices';

const SLICES = [
  ...coreSlices,
  ...alertSlices,
  ...backgroundSlices,
  ...calculatorSlices,
  ...chartSlices,
  ...listingSlices,
  ...marketSlices,
  ...newsSlices,
  ...portfolioSlices,
  ...widgetSlices,
] as const;

export const rootReducer = combineSlices(...SLICES);
export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICES = SLICES.filter(slice => 'persistence' in slice);

export function listChangedSlices(
  kind: PersistenceKind,
  previousState: RootState,
  nextState: RootState,
): typeof PERSISTED_SLICES {
  return PERSISTED_SLICES.filter(
    ({ name, persistence }) => persistence.kind === kind && previousState[name] !== nextState[name],
  );
}
