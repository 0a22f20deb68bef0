import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlacedWidget } from '../../platform/WidgetHost';

type WidgetSessionState = {
  /** The launcher's last answer; null until it has been asked. */
  placedWidgets: PlacedWidget[] | null;
  /** The start time of the last cycle that drew each widget, keyed by widget id. */
  cycleDrawTimes: Record<number, number>;
  /** The number of configurators that are open. */
  openDraftCount: number;
};

const initialState: WidgetSessionState = {
  placedWidgets: null,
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

export const { storePlacedWidgets, recordCycleDraw, recordDraftOpened, recordDraftClosed } =
  widgetSessionSlice.actions;
