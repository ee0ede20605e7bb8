import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schema } from '../../types/api';
import { clearSession } from './sessionSlice';

export interface Preferences {
  appearance: 'system' | 'dark' | 'light';
  /** Null follows the phone. */
  language: 'en' | 'zh' | null;
  lastSchoolCode: string;
  isBiometricUnlockEnabled: boolean;
  mutedCategories: Schema<'NotificationCategory'>[];
  /** Minutes after midnight in the school's timezone, or null for no reminder. */
  healthReminderMinute: number | null;
}

/** These belong to the user, not the phone, and are reset at sign-out. */
const userDefaults = { isBiometricUnlockEnabled: false, mutedCategories: [], healthReminderMinute: null };

const initialState: Preferences = {
  appearance: 'system',
  language: null,
  lastSchoolCode: '',
  ...userDefaults,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => builder.addCase(clearSession, state => ({ ...state, ...userDefaults })),
});

export const { updatePreferences } = preferencesSlice.actions;
