import { useListLink } from '@/hooks/share/useListLink';
import { useTexts } from '@/hooks/useTexts';
import type { WishList } from '@/types/wishList';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

function SendButton({ list, label }: { list: WishList; label: string }) {
  const link = useListLink(list.id);
  return <PillButton icon="share-social" label={label} onPress={() => link.send()} />;
}

type Props = { count: number; lists: WishList[]; onUndo(): void; onSeeList(): void };

/** What follows recording: the guests need the new link. */
export function RecordedCard({ count, lists, onUndo, onSeeList }: Props) {
  const { t } = useTexts();
  return (
    <Card>
      <Row gap="cardGap">
        <Icon name="checkmark-circle" tone="success" size={32} />
        <Column fill role="alert">
          <Txt kind="subtitle">{t('givers.replies.done.title', { count })}</Txt>
          <Txt kind="note" tone="inkSoft">
            {t('givers.replies.done.body')}
          </Txt>
        </Column>
      </Row>
      {lists.map((list) => (
        <SendButton
          key={list.id}
          list={list}
          label={t(`givers.replies.done.${lists.length > 1 ? 'sendOf' : 'send'}`, {
            name: list.name,
          })}
        />
      ))}
      <Row wrap>
        <PillButton grow small look="soft" label={t('common.undo')} onPress={onUndo} />
        <PillButton
          grow
          small
          look="soft"
          label={t('givers.replies.seeList')}
          onPress={onSeeList}
        />
      </Row>
    </Card>
  );
}
