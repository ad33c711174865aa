import { createSelector } from '@reduxjs/toolkit';
import { compareText } from '@/domain/order';
import type { RootState } from '..';

export const sortedSavedLists = createSelector(
  [(state: RootState) => state.records.savedLists],
  (savedLists) => Object.values(savedLists).sort((a, b) => compareText(b.importedAt, a.importedAt)),
);
