import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Device } from '@/types/settings';
import { EMPTY_STATE } from '../persistence/format';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: EMPTY_STATE.device,
  reducers: {
    premiumChanged(device, action: PayloadAction<boolean>) {
      device.isPremium = action.payload;
      device.hasUnreadLapse = !action.payload;
    },
    lapseRead(device) {
      device.hasUnreadLapse = false;
    },
    remindersLogged(device, action: PayloadAction<Device['reminderLog']>) {
      device.reminderLog = action.payload;
    },
    giftDraftKept(device, action: PayloadAction<Device['giftDraft']>) {
      device.giftDraft = action.payload;
    },
  },
});
