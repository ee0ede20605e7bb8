import { createSlice } from '@reduxjs/toolkit';
import { clearSession } from './sessionSlice';

export type Drafts = Record<never, never>;

const initialState: Drafts = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(clearSession, () => initialState),
});
