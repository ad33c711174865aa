import { formatPixKey } from '@/domain/pix';
import { useLeave } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import type { SharedList } from '@/types/sharedList';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';
import { Txt } from '../ui/Txt';

function KeyCard({ label, pix }: { label: string; pix: SharedList['pix'] }) {
  const { t } = useTexts();
  return (
    <Card>
      <Txt kind="label" tone="inkSoft">
        {label}
      </Txt>
      <Txt kind="strong">
        {pix ? `${formatPixKey(pix.key)}\n${pix.name}` : t('saved.pixChange.none')}
      </Txt>
    </Card>
  );
}

type Props = { saved: SharedList; incoming: SharedList; onAccept(): void };

/** Asks before an update changes where the money goes. */
export function PixKeyChange({ saved, incoming, onAccept }: Props) {
  const leave = useLeave();
  const { t } = useTexts();
  return (
    <>
      <Txt kind="headline">{t('saved.pixChange.title', { name: saved.name })}</Txt>
      <Notice kind="warning" text={t('saved.pixChange.warning')} />
      <KeyCard label={t('saved.pixChange.old')} pix={saved.pix} />
      <KeyCard label={t('saved.pixChange.new')} pix={incoming.pix} />
      <PillButton label={t('saved.pixChange.keep')} onPress={leave} />
      <PillButton look="soft" label={t('saved.pixChange.accept')} onPress={onAccept} />
    </>
  );
}
