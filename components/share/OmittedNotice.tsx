import { useTexts } from '@/hooks/useTexts';
import type { SharedList } from '@/types/sharedList';
import { Notice } from '../ui/Notice';

type Props = {
  omitted: SharedList['omitted'];
  about: 'link' | 'qr' | 'received';
  /** The day of the earlier link from which a saved copy keeps those parts. */
  keptFrom?: string | undefined;
};

/** Says what a lighter link leaves out. */
export function OmittedNotice({ omitted, about, keptFrom }: Props) {
  const { t, date } = useTexts();
  const parts = [
    omitted.notes && t('share.omitted.notes'),
    omitted.links && t('share.omitted.links'),
    omitted.gifts > 0 && t('share.omitted.gifts', { count: omitted.gifts }),
  ]
    .filter(Boolean)
    .join(', ');
  if (!parts) return null;
  if (keptFrom) return <Notice text={t('share.omitted.kept', { parts, date: date(keptFrom) })} />;
  return <Notice kind="warning" text={t(`share.omitted.${about}`, { parts })} />;
}
