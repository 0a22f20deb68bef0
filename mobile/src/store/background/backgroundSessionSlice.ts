import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RestrictionStatus } from '../../platform/BackgroundRestrictions';

type BackgroundSession = {
  /** The schedule that this process last published. */
  publishedScheduleJson: string | null;
  /** Null until it has been read. */
  restrictionStatus: RestrictionStatus | null;
};

const initialState: BackgroundSession = { publishedScheduleJson: null, restrictionStatus: null };

export const backgroundSessionSlice = createSlice({
  name: 'backgroundSession',
  initialState,
  reducers: {
    setPublishedScheduleJson(session, { payload }: PayloadAction<string>) {
      session.publishedScheduleJson = payload;
    },
    setRestrictionStatus(session, { payload }: PayloadAction<RestrictionStatus>) {
      session.restrictionStatus = payload;
    },
  },
});

export const { setPublishedScheduleJson, setRestrictionStatus } = backgroundSessionSlice.actions;
