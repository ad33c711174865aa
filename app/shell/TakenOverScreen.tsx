import { Interruption } from '@/components/shell/Interruption';
import { PillButton } from '@/components/ui/PillButton';
import { useTexts } from '@/hooks/useTexts';
import { Shell } from './Shell';

type Props = { onResume(): Promise<void> };

// The other tab owns the data now, so nothing can be erased from this one.
const LOCK = { firstRun: false, onErase: async () => false };

function Message({ onResume }: Props) {
  const { t } = useTexts();
  return (
    <Interruption
      icon="browsers-outline"
      title={t('shell.otherTab.title')}
      body={t('shell.otherTab.body')}
    >
      <PillButton label={t('shell.otherTab.resume')} onPress={onResume} />
    </Interruption>
  );
}

export function TakenOverScreen(props: Props) {
  return (
    <Shell lock={LOCK}>
      <Message {...props} />
    </Shell>
  );
}
