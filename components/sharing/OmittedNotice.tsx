import { useTexts } from '@/hooks/useTexts';
import type { SharedList } from '@/types/sharedList';
import { Notice } from '../ui/Notice';

type Props = { omitted: SharedList['omitted']; about: 'link' | 'qr' | 'received' };

/** Says what a lighter link leaves out. */
export function OmittedNotice({ omitted, about }: Props) {
  const { t } = useTexts();
  const parts = [
    omitted.notes && t('sharing.omitted.notes'),
    omitted.links && t('sharing.omitted.links'),
    omitted.gifts > 0 && t('sharing.omitted.gifts', { count: omitted.gifts }),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return (
    <Notice kind="warning" text={t(`sharing.omitted.${about}`, { parts: parts.join(', ') })} />
  );
}
