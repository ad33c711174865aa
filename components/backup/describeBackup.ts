import { MAX_FILE_BYTES, MAX_PART_BYTES, photoNamesIn } from '@/domain/backup/format';
import { hasReadOnly, LIMITS } from '@/domain/limits';
import type { Fault } from '@/domain/records/fault';
import type { Texts } from '@/hooks/useTexts';
import type { SavedState } from '@/store/persistence/format';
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

export const SIZE_LIMITS = { gigabytes: MAX_FILE_BYTES / 1e9, megabytes: MAX_PART_BYTES / 1e6 };

const NAMED_FIELDS = [
  'name',
  'title',
  'contributor',
  'price',
  'amount',
  'budget',
  'groupGoal',
  'store',
  'link',
  'category',
  'notes',
  'description',
  'date',
  'eventDate',
  'photoPath',
  'version',
] as const;

/** Such as "Gift “Bola”: the price is not valid." */
export function describeFault(
  { collection, position, name, problem, field }: Fault,
  t: Texts['t'],
): string {
  const kind = t(`backup.fault.records.${collection}`);
  const named = NAMED_FIELDS.find((known) => known === field) ?? 'other';
  const what = t(`backup.fault.problems.${problem}`, {
    field: t(`backup.fault.fields.${named}`),
    gifts: LIMITS.gifts.premium,
    people: LIMITS.participants.premium,
  });
  return name
    ? t('backup.fault.named', { kind, name, what })
    : t('backup.fault.numbered', { kind, position, what });
}

/** What a restore changes beside the records. */
export function sideEffectsOf(
  backup: Omit<SavedState, 'device'>,
  current: Omit<SavedState, 'records'>,
  t: Texts['t'],
) {
  const { language, appearance } = backup.preferences;
  return [
    language !== current.preferences.language &&
      t(`backup.restore.language.${language ?? 'system'}`),
    appearance !== current.preferences.appearance && t(`backup.restore.appearance.${appearance}`),
    !current.device.isPremium && hasReadOnly(backup.records) && t('backup.restore.readOnly'),
  ]
    .filter(Boolean)
    .join(' ');
}
