import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { space } from '@/theme/metrics';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

const SECONDS_SHOWN = 10;

type Props = { name: string; budgetNote?: string; onHide(): void };

export function MatchCard({ name, budgetNote, onHide }: Props) {
  const { t } = useTexts();
  const [seconds, setSeconds] = useState(SECONDS_SHOWN);
  const hide = useEffectEvent(onHide);

  useEffect(() => {
    const countdown = setInterval(() => setSeconds((left) => left - 1), 1000);
    const end = setTimeout(() => hide(), SECONDS_SHOWN * 1000);
    return () => {
      clearInterval(countdown);
      clearTimeout(end);
    };
  }, []);

  return (
    <>
      <Card>
        <Column gap="cardGap" style={styles.match}>
          <IconTile name="gift" large />
          <Txt tone="inkSoft">{t('santa.reveal.youDrew')}</Txt>
          <Txt kind="display" tone="brand" center style={styles.bounded}>
            {name}
          </Txt>
          {budgetNote && (
            <Txt kind="note" tone="inkSoft" center style={styles.bounded}>
              {t('santa.budget', { note: budgetNote })}
            </Txt>
          )}
        </Column>
      </Card>
      <Txt kind="note" tone="inkSoft" center>
        {t('santa.reveal.hidesIn', { seconds })}
      </Txt>
      <PillButton icon="eye-off-outline" label={t('santa.reveal.hide')} onPress={onHide} />
    </>
  );
}

const styles = StyleSheet.create({
  match: { alignItems: 'center', paddingVertical: space.section },
  bounded: { maxWidth: '100%' },
});
