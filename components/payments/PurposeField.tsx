import { useDeferredValue, useState } from 'react';
import { searchGifts } from '@/domain/guest/search';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { sortedGiftsOf } from '@/store/selectors/gifts';
import type { Gift } from '@/types/gift';
import { TextBox } from '../form/TextBox';
import { MenuGroup, MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

type Props = { listId: string; gift: Gift | undefined; onChange(gift: Gift | undefined): void };

const MAX_SHOWN = 8;

function PurposeRow({ gift, onPress }: { gift: Gift | undefined; onPress(): void }) {
  const { t } = useTexts();
  const kind = !gift ? 'list' : gift.groupGoal ? 'group' : 'inPlace';
  return (
    <MenuRow
      icon={
        ({ list: 'cash-outline', group: 'people-outline', inPlace: 'gift-outline' } as const)[kind]
      }
      label={gift?.name ?? t('payments.wholeList')}
      detail={t(`payments.purpose.${kind}`)}
      onPress={onPress}
    />
  );
}

function Choices({ listId, onChange }: Omit<Props, 'gift'>) {
  const { t } = useTexts();
  const gifts = useAppSelector((state) => sortedGiftsOf(state, listId));
  const [typed, setTyped] = useState('');
  const found = searchGifts(gifts, useDeferredValue(typed));
  return (
    <>
      {gifts.length > MAX_SHOWN && (
        <TextBox label={t('payments.purpose.search')} value={typed} onChangeText={setTyped} />
      )}
      {!typed && <PurposeRow gift={undefined} onPress={() => onChange(undefined)} />}
      {found.slice(0, MAX_SHOWN).map((gift) => (
        <PurposeRow key={gift.id} gift={gift} onPress={() => onChange(gift)} />
      ))}
      {(found.length > MAX_SHOWN || (typed !== '' && found.length === 0)) && (
        <Txt kind="note" tone="inkHint" center>
          {found.length === 0
            ? t('payments.ledger.noMatch')
            : t('payments.purpose.more', { count: found.length - MAX_SHOWN })}
        </Txt>
      )}
    </>
  );
}

/** What money is for: a group gift, a gift in whose place it comes, or the list as a whole. */
export function PurposeField({ listId, gift, onChange }: Props) {
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('payments.purpose.title');
  function choose(chosen: Gift | undefined) {
    setIsOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <MenuGroup title={title}>
        <PurposeRow gift={gift} onPress={() => setIsOpen(true)} />
      </MenuGroup>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Choices listId={listId} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
