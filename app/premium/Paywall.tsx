import { Platform } from 'react-native';
import { Benefits } from '@/components/premium/Benefits';
import { LapseNotice } from '@/components/premium/LapseNotice';
import { Offer } from '@/components/premium/Offer';
import { StoreStatus } from '@/components/premium/StoreStatus';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { LIMITS, type Limit } from '@/domain/limits';
import { useHandOff } from '@/hooks/useHandOff';
import { useLeave, useStack, type ScreenProps } from '@/hooks/useStack';
import { useBillingCall } from '@/hooks/premium/useBillingCall';
import { useTexts } from '@/hooks/useTexts';
import { billing } from '@/services/billing';
import { restorePurchases, type BillingReply } from '@/store/commands/premium';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const SUBSCRIPTIONS_PAGE =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function Subscribed() {
  const leave = useLeave();
  const { openLink } = useHandOff();
  const { t } = useTexts();
  const { sandbox } = billing;
  return (
    <>
      <PillButton label={t('premium.continue')} onPress={leave} />
      <PillButton
        look="soft"
        label={t(sandbox ? 'premium.test.end' : 'premium.manage')}
        onPress={() => (sandbox ? sandbox.expire() : openLink(SUBSCRIPTIONS_PAGE))}
      />
    </>
  );
}

function NotSubscribed() {
  const dispatch = useAppDispatch();
  const { t } = useTexts();
  const order = useBillingCall<BillingReply>();
  return (
    <>
      <Offer order={order} />
      <StoreStatus {...order} />
      <PillButton
        look="soft"
        label={t('premium.restore')}
        disabled={order.call.phase === 'waiting'}
        onPress={() => void order.start(() => dispatch(restorePurchases()))}
      />
    </>
  );
}

export function Paywall({ route }: ScreenProps<{ limit?: Limit }>) {
  const { limit } = route.params;
  const stack = useStack();
  const { t } = useTexts();
  const isPremium = useAppSelector((state) => state.device.isPremium);

  const pitch = limit
    ? t(`premium.limit.${limit}`, { max: LIMITS[limit].free })
    : t('premium.pitch');
  return (
    <Page>
      <TopBar title={t('premium.title')} />
      <Scroll>
        <Txt kind="headline">{isPremium ? t('premium.active') : pitch}</Txt>
        <LapseNotice />
        <Benefits />
        {billing.sandbox && <Notice kind="warning" text={t('premium.test.notice')} />}
        {isPremium ? <Subscribed /> : <NotSubscribed />}
        <Txt kind="caption" tone="inkHint">
          {t('premium.renewal')}
        </Txt>
        <Row wrap>
          {(['Terms', 'Privacy'] as const).map((page) => (
            <PillButton
              key={page}
              small
              look="plain"
              label={t(`more.${page}.title`)}
              onPress={() => stack.navigate(page)}
            />
          ))}
        </Row>
      </Scroll>
    </Page>
  );
}
