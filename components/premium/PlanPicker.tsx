import { themedStyles } from '@/hooks/usePalette';
import { useTexts } from '@/hooks/useTexts';
import type { Plan, PlanId } from '@/services/billing/types';
import { radius, space } from '@/theme/metrics';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Txt } from '../ui/Txt';

type Props = { plans: Plan[]; chosen: PlanId; onChoose(id: PlanId): void };

export function PlanPicker({ plans, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTexts();
  return (
    <Column role="radiogroup" aria-label={t('premium.plans')} gap="tight">
      {plans.map(({ id, price }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === chosen}
          onPress={() => onChoose(id)}
          style={[styles.plan, id === chosen && styles.chosen]}
        >
          <Icon name={id === chosen ? 'radio-button-on' : 'radio-button-off'} tone="brand" />
          <Txt kind="strong" style={styles.name}>
            {t(`premium.plan.${id}.name`)}
          </Txt>
          <Txt>{t(`premium.plan.${id}.price`, { price })}</Txt>
        </Tappable>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.tight,
    padding: space.cardGap,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  name: { flexGrow: 1 },
}));
