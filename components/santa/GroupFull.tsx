import { LIMITS } from '@/domain/limits';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { Scroll } from '../ui/Scroll';
import { TopBar } from '../ui/TopBar';

/** Takes the blank form's place once the last person who fits is in. */
export function GroupFull({ added }: { added: string }) {
  const stack = useStack();
  const leave = useLeave();
  const { t } = useTexts();
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const { free, premium } = LIMITS.participants;
  const seePremium = {
    label: t('common.seePremium'),
    onPress: () => stack.navigate('Paywall', { limit: 'participants' }),
  };
  return (
    <Page>
      <TopBar title={t('santa.person.add')} />
      <Scroll>
        <Notice kind="success" text={t('santa.person.added', { name: added })} />
        {isPremium ? (
          <Notice text={t('common.refused.maximum', { max: premium })} />
        ) : (
          <Notice text={t('premium.limit.participants', { max: free })} action={seePremium} />
        )}
        <PillButton label={t('santa.person.done')} onPress={leave} />
      </Scroll>
    </Page>
  );
}
