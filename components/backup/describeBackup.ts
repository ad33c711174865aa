import { photoNamesIn } from '@/domain/backup/format';
import type { Texts } from '@/hooks/useTexts';
import type { Records } from '@/types/records';

const NO_BREAK_SPACE = '\u00a0';
const TOLD = [
  'lists',
  'gifts',
  'photos',
  'contributions',
  'savedLists',
  'santas',
  'people',
  'specialDates',
] as const;

/** Such as "2 lists, 14 gifts, 3 photos". */
export function describeBackup(records: Records, t: Texts['t']): string {
  const tables = { ...records, photos: photoNamesIn(records) };
  const parts = TOLD.flatMap((kind) => {
    const count = Object.keys(tables[kind]).length;
    return count > 0 ? t(`backup.count.${kind}`, { count }).replace(' ', NO_BREAK_SPACE) : [];
  });
  return parts.join(', ') || t('backup.count.nothing');
}
