import { LIMITS } from '@/domain/limits';
import { useDeleteSavedList } from '@/hooks/saved/useDeleteSavedList';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { sortedSavedLists } from '@/store/selectors/saved';
import type { SharedList } from '@/types/sharedList';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';
import { Column, Row } from '../ui/Flex';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';

type Props = {
  list: SharedList;
  /** Whether it is a saved list that stopped updating when Premium ended. */
  isUpdate: boolean;
  onGetPremium(): void;
  onDeleted(): void;
};

/** The two ways to fit one more saved list in: Premium, or deleting another. */
export function MakeRoom({ list, isUpdate, onGetPremium, onDeleted }: Props) {
  const { t } = useTexts();
  const deleteList = useDeleteSavedList();
  const others = useAppSelector(sortedSavedLists).filter(
    ({ payload }) => payload.shareId !== list.shareId,
  );
  return (
    <>
      <EmptyCard
        icon="bookmark-outline"
        title={t(isUpdate ? 'saved.notUpdated' : 'saved.notSaved', { name: list.name })}
        body={t('saved.full', { max: LIMITS.savedLists.free })}
        action={{ label: t('common.seePremium'), onPress: onGetPremium }}
      />
      <Txt kind="label" tone="inkSoft">
        {t('saved.makeRoom')}
      </Txt>
      <Card tight>
        {others.map((saved) => {
          const { name, ownerName } = saved.payload;
          return (
            <Row key={saved.id}>
              <Column fill>
                <Txt kind="strong" numberOfLines={2}>
                  {name}
                </Txt>
                <Txt kind="caption" tone="inkHint">
                  {ownerName ? t('saved.listOf', { name: ownerName }) : t('saved.unsigned')}
                </Txt>
              </Column>
              <RoundButton
                icon="trash-outline"
                label={t('saved.deleteNamed', { name })}
                onPress={async () => (await deleteList(saved)) && onDeleted()}
              />
            </Row>
          );
        })}
      </Card>
    </>
  );
}
