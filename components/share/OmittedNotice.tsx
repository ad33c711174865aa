import { useTexts } from '@/hooks/useTexts';
import type { SharedList } from '@/types/sharedList';
import { Notice } from '../ui/Notice';

type Props = { omitted: SharedList['omitted']; about: 'link' | 'qr' | 'received' };

/** Says what a lighter link leaves out. */
export function OmittedNotice({ omitted, about }: Props) {
  const { t } = useTexts();
  const parts = [
    omitted.notes && t('share.omitted.notes'),
    omitted.links && t('share.omitted.links'),
    omitted.gifts > 0 && t('share.omitted.gifts', { count: omitted.gifts }),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return <Notice kind="warning" text={t(`share.omitted.${about}`, { parts: parts.join(', ') })} />;
}
