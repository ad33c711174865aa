import { LIMITS } from '@/domain/limits';
import { useCommand } from '@/hooks/useCommand';
import { useDialogs } from '@/hooks/useDialogs';
import { useReadOnly } from '@/hooks/useReadOnly';
import { useLeave, useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { remove } from '@/store/commands/commit';
import { discardDraw } from '@/store/commands/santa';
import type { Santa } from '@/types/santa';
import { Column } from '../ui/Flex';
import { MenuRow } from '../ui/Menu';
import { Sheet } from '../ui/Sheet';

type Props = { santa: Santa; canDraw: boolean; onRedraw(): void; onClose(): void };

export function SantaActionsSheet({ santa, canDraw, onRedraw, onClose }: Props) {
  const stack = useStack();
  const leave = useLeave();
  const { run } = useCommand();
  const { confirm } = useDialogs();
  const { t } = useTexts();
  const isEditable = !useReadOnly('santas', santa.id);
  const isDrawn = santa.state === 'drawn';

  function ask(action: 'redraw' | 'toDraft' | 'delete', warning = '') {
    onClose();
    return confirm({
      title: t(`santa.${action}.title`),
      body: `${t(`santa.${action}.body`)} ${warning}`.trim(),
      confirm: t(`santa.${action}.confirm`),
      destructive: true,
    });
  }
  const overLimit = t('santa.toDraft.overLimit', { max: LIMITS.participants.free });

  return (
    <Sheet title={santa.name} onClose={onClose}>
      <Column>
        {isEditable && (
          <MenuRow
            icon="create-outline"
            label={t('santa.edit')}
            onPress={() => stack.navigate('SantaEditor', { santaId: santa.id })}
          />
        )}
        {isDrawn && canDraw && (
          <MenuRow
            icon="shuffle"
            label={t('santa.redraw.action')}
            onPress={async () => (await ask('redraw')) && onRedraw()}
          />
        )}
        {isDrawn && isEditable && (
          <MenuRow
            icon="arrow-undo-outline"
            label={t('santa.toDraft.action')}
            detail={t('santa.toDraft.detail')}
            onPress={async () =>
              (await ask('toDraft', canDraw ? '' : overLimit)) && run(discardDraw(santa.id))
            }
          />
        )}
        <MenuRow
          danger
          icon="trash-outline"
          label={t('santa.delete.action')}
          onPress={async () => (await ask('delete')) && run(remove('santas', santa.id)) && leave()}
        />
      </Column>
    </Sheet>
  );
}
