import { exchangeIdSchema } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { INITIAL_REQUEST_STATUS, requestStatusSchema } from '../../domain/listings/requestStatus';
import { persistSlice } from '../persistence/persistSlice';

/** The last request sent to the backend. Empty `exchanges` is an unregistration. */
const schema = z.object({
  /** Null when the backend holds no registration of this device. */
  token: z.string().nullable(),
  exchanges: z.array(exchangeIdSchema),
  status: requestStatusSchema,
});
type PushRegistration = z.infer<typeof schema>;

const initialState: PushRegistration = {
  token: null,
  exchanges: [],
  status: INITIAL_REQUEST_STATUS,
};

const slice = createSlice({
  name: 'pushRegistration',
  initialState,
  reducers: {
    setRegistration: (_registration, { payload }: PayloadAction<PushRegistration>) => payload,
    clearRegistration: () => initialState,
  },
});

export const pushRegistrationSlice = persistSlice(slice, { kind: 'user', version: 1, schema });
export const { setRegistration, clearRegistration } = slice.actions;
