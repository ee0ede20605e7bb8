import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** The phone has a network. */
  isConnected: boolean;
  /** The most recent request received a response in time. */
  isReachable: boolean;
  /** Server time minus phone time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = { isConnected: true, isReachable: true, clockOffsetMs: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection(state, action: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateConnection } = connectionSlice.actions;
