import { buildExchangeRecord } from '@goldwick/market-data';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyBackendReport,
  applyFeedReport,
  applySymbolReport,
  applyWatchChange,
  listingsStateSchema,
  type BackendReport,
  type FeedReport,
  type ListingsState,
  type SymbolReport,
  type WatchChange,
} from '../../domain/listings/listingsState';
import { getNotificationId } from '../../domain/listings/pendingNotification';
import { persistSlice } from '../persistence/persistSlice';

const initialState: ListingsState = {
  watches: buildExchangeRecord(() => ({
    enabledAt: null,
    seededAt: null,
    hasReadFeed: false,
    knownAssets: [],
    handledAssets: [],
  })),
  feed: [],
  feedEtag: null,
  coveredExchanges: [],
  pendingNotifications: [],
};

// The reducers decide what is new, so `saveChange` orders concurrent reports of the same token.
const slice = createSlice({
  name: 'listings',
  initialState,
  reducers: {
    changeWatch: (state, { payload }: PayloadAction<WatchChange>) =>
      applyWatchChange(current(state), payload),
    recordSymbols: (state, { payload }: PayloadAction<SymbolReport>) =>
      applySymbolReport(current(state), payload),
    recordPush: (state, { payload }: PayloadAction<BackendReport>) =>
      applyBackendReport(current(state), payload),
    recordFeed: (state, { payload }: PayloadAction<FeedReport>) =>
      applyFeedReport(current(state), payload),
    clearPendingNotification(state, { payload: notificationId }: PayloadAction<string>) {
      state.pendingNotifications = state.pendingNotifications.filter(
        notification => getNotificationId(notification) !== notificationId,
      );
    },
  },
});

export const listingsSlice = persistSlice(slice, {
  kind: 'user',
  version: 1,
  schema: listingsStateSchema,
});
export const { changeWatch, recordSymbols, recordPush, recordFeed, clearPendingNotification } =
  slice.actions;
