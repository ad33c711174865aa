import { useState } from 'react';
import { newId } from '@/services/ids';

/** The id that a form saves under. It is fixed when the form opens, so a double tap adds once. */
export const useRecordId = (existingId?: string) => useState(() => existingId ?? newId())[0];
