import { useWatch } from 'react-hook-form';
import { parseMoney } from '@/domain/money';
import { isBlank } from '@/domain/text';
import type { GiftForm } from '@/hooks/gifts/useGiftForm';
import { useTexts } from '@/hooks/useTexts';
import { MoneyField } from '../form/fields';

/** A group gift's goal and, once it has one, the share that guests pick from. */
export function GoalFields({ form: { control } }: { form: GiftForm }) {
  const { t, money, language } = useTexts();
  const typed = useWatch({ control, name: ['groupGoal', 'shareAmount'] });
  const [goal = 0, share = 0] = typed.map((text) => {
    const amount = parseMoney(text, language);
    return (amount.ok && amount.value) || 0;
  });

  function shareHint() {
    if (!share || share > goal) return t('gifts.shareHint');
    const shares = t('gifts.shares', { count: Math.floor(goal / share), amount: money(share) });
    return goal % share ? t('gifts.sharesAndRest', { shares, rest: money(goal % share) }) : shares;
  }

  return (
    <>
      <MoneyField
        control={control}
        name="groupGoal"
        label={t('gifts.goal')}
        hint={t('gifts.goalHint')}
      />
      {!isBlank(typed[0]) && (
        <MoneyField
          control={control}
          name="shareAmount"
          label={t('gifts.share')}
          hint={shareHint()}
        />
      )}
    </>
  );
}
