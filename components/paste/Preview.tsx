import { useRef, useState, type ReactNode } from 'react';
import type { GiftText } from '@/domain/giftText';
import { usePreview } from '@/hooks/paste/usePreview';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { addPastedGifts } from '@/store/commands/paste';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { roomOn } from '@/store/selectors/paste';
import { CardList } from '../ui/CardList';
import { Row } from '../ui/Flex';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { ReadOnlyNotice } from '../ui/ReadOnlyNotice';
import { RoundButton } from '../ui/RoundButton';
import { TopBar } from '../ui/TopBar';
import { Txt } from '../ui/Txt';
import { CorrectionSheet } from './CorrectionSheet';
import { NoRoomNotice } from './NoRoomNotice';
import { PreviewCard } from './PreviewCard';
import { SkippedLine } from './SkippedLine';

type Props = { listId: string; read: GiftText; notice: ReactNode; onEditText(): void };

/** The gifts that a text holds, to tick, correct and add in one change. */
export function Preview({ listId, read, notice, onEditText }: Props) {
  const store = useAppStore();
  const leave = useLeave();
  const { run, withRoom } = useCommand();
  const { absorbSecondTap, confirm } = useDialogs();
  const { t } = useTexts();
  const { rows, skipped, ...preview } = usePreview(listId, read);
  const room = useAppSelector((state) => roomOn(state, listId));
  const limit = useReadOnly('lists', listId);
  const [correctingId, setCorrectingId] = useState<string>();
  const isFinished = useRef(false);

  const included = rows.filter(({ isIncluded }) => isIncluded);
  const waiting = new Set(included.slice(room));
  const correcting = rows.find(({ id }) => id === correctingId);
  useLeaveGuard(preview.isStarted && included.length > 0, isFinished);

  /** Reads the room anew, since it also runs once Premium is bought. */
  function add() {
    const state = store.getState();
    if (included.some(({ id }) => state.records.gifts[id])) return;
    const fitting = included.slice(0, roomOn(state, listId));
    const undoable = t('paste.added', { count: fitting.length });
    if (!run(addPastedGifts(listId, fitting), { undoable })) return;
    absorbSecondTap();
    isFinished.current = fitting.length === included.length;
    if (isFinished.current) leave();
  }

  async function editText() {
    const question = {
      title: t('paste.restart.title'),
      body: t('paste.restart.body'),
      confirm: t('paste.editText'),
    };
    if (!preview.isStarted || (await confirm(question))) onEditText();
  }

  const header = (
    <>
      {notice}
      <ReadOnlyNotice limit={limit} />
      {waiting.size > 0 && !limit && <NoRoomNotice room={room} />}
      <Row>
        <Txt kind="subtitle" fill>
          {rows.length > 0 ? t('paste.found', { count: rows.length }) : t('paste.noneFound')}
        </Txt>
        {rows.length > 1 && (
          <PillButton
            small
            look="plain"
            label={t(included.length > 0 ? 'paste.tickNone' : 'paste.tickAll')}
            onPress={() => preview.includeAll(included.length === 0)}
          />
        )}
      </Row>
    </>
  );
  const addLabel =
    included.length === 0
      ? t('paste.tickSome')
      : room === 0
        ? t('paste.addRest', { count: waiting.size })
        : t('paste.add', { count: included.length - waiting.size });

  return (
    <Page
      footer={
        <PillButton
          label={addLabel}
          disabled={included.length === 0 || !!limit}
          onPress={() => withRoom('gifts', add, listId)}
        />
      }
    >
      <TopBar title={t('paste.title')}>
        <RoundButton icon="document-text-outline" label={t('paste.editText')} onPress={editText} />
      </TopBar>
      <CardList
        items={[...rows, ...skipped]}
        keyOf={({ gift }) => String(gift.position)}
        kindOf={(item) => ('id' in item ? 'gift' : 'skipped')}
        header={header}
        render={(item) =>
          'id' in item ? (
            <PreviewCard
              row={item}
              fits={!waiting.has(item)}
              onToggle={() => preview.toggle(item.id)}
              onEdit={() => setCorrectingId(item.id)}
            />
          ) : (
            <SkippedLine
              text={item.text}
              isFirst={item === skipped[0]}
              onBringBack={() => {
                absorbSecondTap();
                preview.bringBack(item.gift);
              }}
            />
          )
        }
      />
      {correcting && (
        <CorrectionSheet
          gift={correcting.gift}
          onCorrect={(gift) => preview.correct(correcting.id, gift)}
          onClose={() => setCorrectingId(undefined)}
        />
      )}
    </Page>
  );
}
