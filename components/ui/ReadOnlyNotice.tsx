import { LIMITS, type Limit } from '@/domain/limits';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { Notice } from './Notice';

/** Says why a record cannot be edited. `limit` comes from `useReadOnly`. */
export function ReadOnlyNotice({ limit }: { limit: Limit | undefined }) {
  const stack = useStack();
  const { t } = useTexts();
  if (!limit) return null;
  return (
    <Notice
      kind="warning"
      text={t(`common.readOnly.${limit}`, { max: LIMITS[limit].free })}
      action={{
        label: t('common.seePremium'),
        onPress: () => stack.navigate('Paywall', { limit }),
      }}
    />
  );
}
