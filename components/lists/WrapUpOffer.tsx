import { StyleSheet } from 'react-native';
import { isWrapUpDue } from '@/domain/lists/nextYear';
import { useArchive } from '@/hooks/lists/useArchive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { giftsOf, takenGiftIdsOf } from '@/store/selectors/gifts';
import { space } from '@/theme/metrics';
import type { WishList } from '@/types/wishList';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';

/** Some days after its date, a list offers once to be archived. Otherwise this is nothing. */
export function WrapUpOffer({ list, onCarry }: { list: WishList; onCarry(): void }) {
  const { t } = useTexts();
  const today = useToday();
  const { archive, keepActive } = useArchive(list.id);
  const count = useAppSelector(
    (state) => giftsOf(state, list.id).length - takenGiftIdsOf(state, list.id).size,
  );
  if (!isWrapUpDue(list, today)) return null;
  return (
    <Card>
      <Row style={styles.head}>
        <Txt kind="subtitle" fill>
          {t('lists.wrapUp.title')}
        </Txt>
        <RoundButton icon="close" label={t('lists.wrapUp.keep')} onPress={keepActive} />
      </Row>
      <Txt kind="note" tone="inkSoft">
        {t('lists.wrapUp.body', { count })}
      </Txt>
      <Row wrap>
        {count > 0 && <PillButton small grow label={t('lists.wrapUp.carry')} onPress={onCarry} />}
        <PillButton
          small
          grow
          look={count > 0 ? 'soft' : 'solid'}
          label={t(count > 0 ? 'lists.wrapUp.onlyArchive' : 'lists.archive')}
          onPress={archive}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: -space.tight, marginRight: -space.tight, marginBottom: -space.fieldGap },
});
