import { DAY_MS } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { widgetConfigSchema, type WidgetConfig } from '../../domain/widgetConfig';
import { getNextTimeframe } from '../../domain/widgets/widgetCandles';
import { persistSlice } from '../persistence/persistSlice';

const ORPHAN_RETENTION_MS = 7 * DAY_MS;

const widgetsSchema = z.object({
  configs: z.array(widgetConfigSchema),
  /**
   * Configs whose widget disappeared without a deletion event. Android reports restored ids one
   * provider at a time, and possibly after other events, so a later remap may still claim them.
   */
  orphans: z.array(z.object({ config: widgetConfigSchema, orphanedAt: z.number() })),
  isPromoDismissed: z.boolean(),
});
type WidgetsState = z.infer<typeof widgetsSchema>;

type WidgetIdRemap = { oldWidgetIds: number[]; newWidgetIds: number[]; now: number };

const initialState: WidgetsState = { configs: [], orphans: [], isPromoDismissed: false };

function findConfig(state: WidgetsState, widgetId: number): WidgetConfig | undefined {
  return state.configs.find(config => config.widgetId === widgetId);
}

function removeConfig({ configs }: WidgetsState, widgetId: number): WidgetConfig | undefined {
  const index = configs.findIndex(config => config.widgetId === widgetId);
  return index === -1 ? undefined : configs.splice(index, 1)[0];
}

function removeOrphan({ orphans }: WidgetsState, widgetId: number): WidgetConfig | undefined {
  const index = orphans.findIndex(({ config }) => config.widgetId === widgetId);
  return index === -1 ? undefined : orphans.splice(index, 1)[0]?.config;
}

function moveToOrphans(state: WidgetsState, widgetId: number, now: number): void {
  const config = removeConfig(state, widgetId);
  if (config) {
    state.orphans.push({ config, orphanedAt: now });
  }
}

const slice = createSlice({
  name: 'widgets',
  initialState,
  reducers: {
    upsertWidgetConfig({ configs }, { payload }: PayloadAction<WidgetConfig>) {
      const index = configs.findIndex(config => config.widgetId === payload.widgetId);
      configs[index === -1 ? configs.length : index] = payload;
    },
    deleteWidgetConfigs(state, { payload: widgetIds }: PayloadAction<number[]>) {
      widgetIds.forEach(widgetId => removeConfig(state, widgetId) ?? removeOrphan(state, widgetId));
    },
    cycleWidgetTimeframe(state, { payload: widgetId }: PayloadAction<number>) {
      const config = findConfig(state, widgetId);
      if (config) {
        config.timeframe = getNextTimeframe(config.timeframe);
      }
    },
    flipWidgetPage(state, { payload: widgetId }: PayloadAction<number>) {
      const config = findConfig(state, widgetId);
      if (config) {
        config.page = config.page === 0 ? 1 : 0;
      }
    },
    /** Also deletes the orphans that are older than `ORPHAN_RETENTION_MS`. */
    orphanWidgetConfigs(
      state,
      { payload: { widgetIds, now } }: PayloadAction<{ widgetIds: number[]; now: number }>,
    ) {
      state.orphans
        .filter(({ orphanedAt }) => now - orphanedAt >= ORPHAN_RETENTION_MS)
        .forEach(({ config }) => removeOrphan(state, config.widgetId));
      widgetIds.forEach(widgetId => moveToOrphans(state, widgetId, now));
    },
    remapWidgetIds(state, { payload }: PayloadAction<WidgetIdRemap>) {
      // Every config is removed before any is inserted, because old and new ids can overlap.
      const restoredConfigs = payload.oldWidgetIds.map(
        widgetId => removeOrphan(state, widgetId) ?? removeConfig(state, widgetId),
      );
      payload.newWidgetIds.forEach((widgetId, index) => {
        const config = restoredConfigs[index];
        if (config) {
          moveToOrphans(state, widgetId, payload.now);
          state.configs.push({ ...config, widgetId });
        }
      });
    },
    dismissWidgetPromo(state) {
      state.isPromoDismissed = true;
    },
  },
});

export const widgetsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: widgetsSchema,
});
export const {
  upsertWidgetConfig,
  deleteWidgetConfigs,
  cycleWidgetTimeframe,
  flipWidgetPage,
  orphanWidgetConfigs,
  remapWidgetIds,
  dismissWidgetPromo,
} = slice.actions;
