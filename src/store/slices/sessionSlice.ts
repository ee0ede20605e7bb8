import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schema } from '../../types/api';

export interface SessionState {
  /** Null when signed out. Tokens are in the keystore, never in the store. */
  account: Schema<'Account'> | null;
}

const initialState: SessionState = { account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setAccount: (_state, action: PayloadAction<Schema<'Account'>>) => ({ account: action.payload }),
    clearSession: () => initialState,
  },
});

export const { setAccount, clearSession } = sessionSlice.actions;
