import { useState } from 'react';
import { nextYearsName } from '@/domain/lists/nextYear';
import { travellersOf, type Transfer } from '@/domain/lists/transfer';
import { tiesOf } from '@/domain/lists/wanted';
import { useTransfer } from '@/hooks/lists/useTransfer';
import { useRecordId } from '@/hooks/useRecordId';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { sortedLists } from '@/store/selectors/lists';
import type { WishList } from '@/types/wishList';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { DestinationRow } from './DestinationRow';
import { NewListStep } from './NewListStep';

type Props = { from: WishList; transfer: Transfer; onDone(): void; onClose(): void };

/** Asks which list gifts are to go to, or what a new one is to be called. */
export function TransferSheet({ from, transfer, onDone, onClose }: Props) {
  const { t } = useTexts();
  const today = useToday();
  const sendTo = useTransfer(transfer, onDone);
  const newListId = useRecordId();
  const records = useAppSelector((state) => state.records);
  const lists = useAppSelector((state) => sortedLists(state, today));
  const others = lists.filter(({ id, archived }) => !archived && id !== from.id);
  const { kind } = transfer;
  const [isNaming, setIsNaming] = useState(kind === 'duplicate' || others.length === 0);

  const ids = travellersOf(records, transfer).map(({ id }) => id);
  const { claims, contributions } = tiesOf(records, ids);
  const hasTies = claims.length + contributions.length > 0;
  const notes = [
    (hasTies || kind === 'carry') && t(`lists.transfer.${kind}.ties`),
    kind === 'move' && from.sharedVersion !== undefined && t('lists.transfer.move.shared'),
  ].filter(Boolean);
  const isWhole = kind === 'duplicate' || kind === 'carry';
  const suggestion =
    nextYearsName(from, today) ?? t('lists.transfer.copyName', { name: from.name });

  return (
    <Sheet title={t(`lists.transfer.${kind}.title`, { count: ids.length })} onClose={onClose}>
      {notes.length > 0 && (
        <Txt kind="note" tone="inkSoft">
          {notes.join(' ')}
        </Txt>
      )}
      {isNaming ? (
        <NewListStep
          suggestion={isWhole ? suggestion : ''}
          action={t(`lists.transfer.${kind}.create`)}
          onName={(newName) => sendTo({ id: newListId, newName })}
        />
      ) : (
        <Column>
          {others.map((list) => (
            <DestinationRow
              key={list.id}
              list={list}
              transfer={transfer}
              onPress={() => sendTo({ id: list.id })}
            />
          ))}
          <MenuRow icon="add" label={t('lists.create')} onPress={() => setIsNaming(true)} />
        </Column>
      )}
    </Sheet>
  );
}
