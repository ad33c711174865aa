import { useMemo, useState } from 'react';
import { isUnnamed } from '@/domain/scanner/unnamed';
import { useListShare } from '@/hooks/share/useListShare';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { WishList } from '@/types/wishList';
import { ImageShare } from './ImageShare';
import { LinkShare } from './LinkShare';
import { OwnerNameStep } from './OwnerNameStep';
import { QrShare } from './QrShare';
import { TextShare } from './TextShare';
import { UnnamedStep } from './UnnamedStep';
import { Notice } from '../ui/Notice';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

const WAYS = { link: LinkShare, text: TextShare, image: ImageShare, qr: QrShare };
const ICONS = {
  link: 'link-outline',
  text: 'chatbubble-outline',
  image: 'image-outline',
  qr: 'qr-code-outline',
} as const;
type Way = keyof typeof WAYS;

function Ways({ list }: { list: WishList }) {
  const { t } = useTexts();
  const share = useListShare(list);
  const unnamed = useMemo(() => share.input.gifts.filter(isUnnamed), [share.input]);
  const [way, setWay] = useState<Way | undefined>(unnamed.length > 0 ? undefined : 'link');
  const wasWarned = useAppSelector((state) => state.preferences.pixNoticeSeen);
  // It stays until the sheet closes, so that the buttons do not move under a finger.
  const [warnsOfPix] = useState(!wasWarned && list.pixKey !== undefined);
  if (!way) return <UnnamedStep listId={list.id} unnamed={unnamed} onShare={setWay} />;
  const Chosen = WAYS[way];
  return (
    <>
      <Segments
        label={t('share.how')}
        value={way}
        onChange={setWay}
        choices={(Object.keys(WAYS) as Way[]).map((value) => ({
          value,
          label: t(`share.ways.${value}`),
          icon: ICONS[value],
        }))}
      />
      {warnsOfPix && <Notice kind="warning" text={t('share.pixWarning')} />}
      <Chosen {...share} />
    </>
  );
}

export function ShareSheet({ list, onClose }: { list: WishList; onClose(): void }) {
  const { t } = useTexts();
  const hasName = useAppSelector(
    ({ preferences }) => preferences.ownerNameAsked || !!preferences.ownerName,
  );
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      {hasName ? <Ways list={list} /> : <OwnerNameStep />}
    </Sheet>
  );
}
