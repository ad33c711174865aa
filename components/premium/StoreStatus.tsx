import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { BillingCall } from '@/hooks/premium/useBillingCall';
import { useTexts } from '@/hooks/useTexts';
import type { Answer, Plan } from '@/services/billing/types';
import type { BillingReply } from '@/store/commands/premium';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';

type Props = Pick<BillingCall<BillingReply | Answer<Plan[]>>, 'call' | 'retry'>;

/** How a call to the app store is going, or what came of it if that needs saying. */
export function StoreStatus({ call, retry }: Props) {
  const { t } = useTexts();
  const colors = usePalette();
  const action = { label: t('common.retry'), onPress: retry };

  if (call.phase === 'waiting') {
    return (
      <Row>
        <ActivityIndicator color={colors.brand} aria-label={t('premium.waiting')} />
        <Txt kind="note" tone="inkSoft">
          {t('premium.waiting')}
        </Txt>
      </Row>
    );
  }
  if (call.phase === 'timedOut') {
    return <Notice kind="error" text={t('premium.timedOut')} action={action} />;
  }
  if (call.phase !== 'done') return null;

  const { reply } = call;
  if (typeof reply === 'string') {
    const kind = reply === 'active' ? 'success' : 'info';
    return <Notice kind={kind} text={t(`premium.reply.${reply}`)} />;
  }
  if (reply.ok) return null;
  const text = reply.storeMessage || t(`premium.reply.${reply.reason}`);
  return <Notice kind="error" text={text} action={action} />;
}
