import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

const slice = createSlice({
  name: 'bubble',
  // Stored, because a headless task can switch the bubble off long before the user looks.
  initialState: { isPermissionRevoked: false },
  reducers: {
    setBubblePermissionRevoked(bubble, { payload }: PayloadAction<boolean>) {
      bubble.isPermissionRevoked = payload;
    },
  },
});

export const bubbleSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: z.object({ isPermissionRevoked: z.boolean() }),
});
export const { setBubblePermissionRevoked } = slice.actions;
