import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  assetSelectionSchema,
  DEFAULT_SELECTION,
  type AssetSelection,
} from '../../domain/calculator/selection';
import { persistSlice } from '../persistence/persistSlice';

const slice = createSlice({
  name: 'calculator',
  initialState: DEFAULT_SELECTION,
  reducers: {
    setAssetSelection: (_selection, { payload }: PayloadAction<AssetSelection>) => payload,
  },
});

export const calculatorSlice = persistSlice(slice, {
  kind: 'cache',
  version: 1,
  schema: assetSelectionSchema,
});
export const { setAssetSelection } = slice.actions;
