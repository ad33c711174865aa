import { namesOf } from '@/domain/payments/split';
import type { Split } from '@/hooks/payments/useSplit';
import { useTexts } from '@/hooks/useTexts';
import { TextBox } from '../../form/TextBox';
import { Column } from '../../ui/Flex';
import { PillButton } from '../../ui/PillButton';
import { Txt } from '../../ui/Txt';

type Props = { split: Split; wasTried: boolean; autoFocus: boolean };

/** The names and the total, and what they come to. */
export function SplitFields({ split, wasTried, autoFocus }: Props) {
  const { t, money } = useTexts();
  const { plan, request } = split;
  const count = request.people.length;
  const isRedo = split.money.length > 0;
  const noNames = wasTried && count === 0 ? t('payments.split.errors.noNames') : undefined;
  const gap = plan.sum - request.total;
  return (
    <>
      <TextBox
        label={t('payments.split.names')}
        hint={t('payments.split.namesHint')}
        error={split.namesFault ?? noNames}
        value={split.names}
        onChangeText={split.setNames}
        multiline
        numberOfLines={5}
        autoFocus={autoFocus}
        autoCapitalize="words"
      />
      {isRedo && !split.names && (
        <PillButton
          small
          look="soft"
          icon="people-outline"
          label={t('payments.split.useCurrent')}
          onPress={() => split.setNames(namesOf(split.money))}
        />
      )}
      <TextBox
        label={t('payments.split.total')}
        hint={isRedo ? t('payments.split.totalHint') : undefined}
        error={split.totalFault}
        prefix="R$"
        inputMode="decimal"
        value={split.typedTotal}
        onChangeText={split.setTotal}
      />
      {split.candidates.length > 0 && (
        <Column>
          <Txt kind="subtitle">{t('payments.split.count', { count })}</Txt>
          <Txt kind="note" tone={gap === 0 ? 'inkSoft' : 'amber'}>
            {gap !== 0 && !split.totalFault && count > 0
              ? t(`payments.split.${gap > 0 ? 'over' : 'short'}`, { amount: money(Math.abs(gap)) })
              : plan.shareAmount
                ? t('payments.split.share', { amount: money(plan.shareAmount) })
                : t('payments.split.tapToCorrect')}
          </Txt>
        </Column>
      )}
    </>
  );
}
