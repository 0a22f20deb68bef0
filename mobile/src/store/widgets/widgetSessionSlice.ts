import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlacedWidget } from '../../platform/WidgetHost';

type WidgetSessionState = {
  /** Read from the launcher before every draw. */
  placedWidgets: PlacedWidget[];
  /** The file names that a config refers to, but that no longer exist. */
  missingPhotos: string[];
  /** The start time of the last cycle that drew each widget, keyed by widget id. */
  cycleDrawTimes: Record<number, number>;
  /** The number of configurators that are open. */
  openDraftCount: number;
};

const initialState: WidgetSessionState = {
  placedWidgets: [],
  missingPhotos: [],
  cycleDrawTimes: {},
  openDraftCount: 0,
};

export const widgetSessionSlice = createSlice({
  name: 'widgetSession',
  initialState,
  reducers: {
    storePlacedWidgets(session, { payload }: PayloadAction<PlacedWidget[]>) {
      session.placedWidgets = payload;
    },
    storeMissingPhotos(session, { payload }: PayloadAction<string[]>) {
      session.missingPhotos = payload;
    },
    recordCycleDraw(
      session,
      { payload }: PayloadAction<{ widgetIds: number[]; startedAt: number }>,
    ) {
      for (const widgetId of payload.widgetIds) {
        session.cycleDrawTimes[widgetId] = payload.startedAt;
      }
    },
    recordDraftOpened(session) {
      session.openDraftCount += 1;
    },
    recordDraftClosed(session) {
      session.openDraftCount -= 1;
    },
  },
});

export const {
  storePlacedWidgets,
  storeMissingPhotos,
  recordCycleDraw,
  recordDraftOpened,
  recordDraftClosed,
} = widgetSessionSlice.actions;
