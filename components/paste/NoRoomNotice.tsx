import { LIMITS } from '@/domain/limits';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '../ui/Notice';

/** Says how many more gifts fit on a list, before any is refused. */
export function NoRoomNotice({ room }: { room: number }) {
  const stack = useStack();
  const { t } = useTexts();
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const plan = isPremium ? 'premium' : 'free';
  const limit = t(`paste.limit.${plan}`, { max: LIMITS.gifts[plan] });
  const seePremium = () => stack.navigate('Paywall', { limit: 'gifts' });
  return (
    <Notice
      kind="warning"
      text={`${room > 0 ? t('paste.fit', { count: room }) : t('paste.full')} ${limit}`}
      action={isPremium ? undefined : { label: t('common.seePremium'), onPress: seePremium }}
    />
  );
}
