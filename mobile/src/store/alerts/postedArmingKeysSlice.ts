import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearPendingNotifications } from './alertsSlice';

const initialState: string[] = [];

/** The arming keys that this process has posted, until storage accepts their cleared pending flag. */
export const postedArmingKeysSlice = createSlice({
  name: 'postedArmingKeys',
  initialState,
  reducers: {
    recordPostedAlert(armingKeys, { payload: armingKey }: PayloadAction<string>) {
      armingKeys.push(armingKey);
    },
  },
  extraReducers: builder =>
    builder.addCase(clearPendingNotifications, (armingKeys, { payload: clearedKeys }) =>
      armingKeys.filter(armingKey => !clearedKeys.includes(armingKey)),
    ),
});

export const { recordPostedAlert } = postedArmingKeysSlice.actions;
