import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '@/types/settings';
import { EMPTY_STATE } from '../persistence/format';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: EMPTY_STATE.preferences,
  reducers: {
    written: (_, action: PayloadAction<Preferences>) => action.payload,
  },
});
