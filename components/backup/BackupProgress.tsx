import { Column } from '../ui/Flex';
import { Meter } from '../ui/Meter';
import { Txt } from '../ui/Txt';

export function BackupProgress({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100);
  return (
    <Column gap="hair">
      <Meter label={label} percent={percent} />
      <Txt kind="caption" tone="inkSoft">{`${label} ${percent}%`}</Txt>
    </Column>
  );
}
