import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schema } from '../../types/api';
import { clearSession } from './sessionSlice';

export interface HealthDraft {
  /** The school date on which it was typed. It applies to no other date. */
  date: string;
  temperatureText: string;
  symptoms: Schema<'Symptom'>[];
}

/** A chat message that the server has not confirmed. */
export interface OutgoingMessage {
  clientId: string;
  recipientId: string;
  text: string;
  createdAt: number;
}

export interface Drafts {
  health: HealthDraft | null;
  /** The composer's text, by the other user's id. */
  chatTexts: Record<string, string>;
  /** Newest first. */
  outgoingMessages: OutgoingMessage[];
}

const initialState: Drafts = { health: null, chatTexts: {}, outgoingMessages: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setHealthDraft(state, action: PayloadAction<HealthDraft | null>) {
      state.health = action.payload;
    },
    setChatText(state, action: PayloadAction<{ peerId: string; text: string }>) {
      state.chatTexts[action.payload.peerId] = action.payload.text;
    },
    addOutgoingMessage(state, action: PayloadAction<OutgoingMessage>) {
      state.outgoingMessages.unshift(action.payload);
      delete state.chatTexts[action.payload.recipientId];
    },
    removeOutgoingMessage(state, action: PayloadAction<string>) {
      state.outgoingMessages = state.outgoingMessages.filter(message => message.clientId !== action.payload);
    },
  },
  extraReducers: builder => builder.addCase(clearSession, () => initialState),
});

export const { setHealthDraft, setChatText, addOutgoingMessage, removeOutgoingMessage } = draftsSlice.actions;
