import { useMemo } from 'react';
import type { SharedList } from '@/types/sharedList';
import { useTexts } from '../useTexts';
import { listWordsOf } from './listWordsOf';

export function useListWords(list: SharedList) {
  const texts = useTexts();
  return useMemo(() => listWordsOf(list, texts), [list, texts]);
}
