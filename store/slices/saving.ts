import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const savingSlice = createSlice({
  name: 'saving',
  initialState: { failed: false },
  reducers: {
    finished(saving, action: PayloadAction<boolean>) {
      saving.failed = !action.payload;
    },
  },
});
