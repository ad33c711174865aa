import { useState } from 'react';
import { useListShare } from '@/hooks/useListShare';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import type { WishList } from '@/types/wishList';
import { ImageShare } from '../sharing/ImageShare';
import { LinkShare } from '../sharing/LinkShare';
import { OwnerNameStep } from '../sharing/OwnerNameStep';
import { QrShare } from '../sharing/QrShare';
import { TextShare } from '../sharing/TextShare';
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
  const [way, setWay] = useState<Way>('link');
  const wasWarned = useAppSelector((state) => state.preferences.pixNoticeSeen);
  // It stays until the sheet closes, so that the buttons do not move under a finger.
  const [warnsOfPix] = useState(!wasWarned && list.pixKey !== undefined);
  const Chosen = WAYS[way];
  return (
    <>
      <Segments
        label={t('sharing.how')}
        value={way}
        onChange={setWay}
        choices={(Object.keys(WAYS) as Way[]).map((value) => ({
          value,
          label: t(`sharing.ways.${value}`),
          icon: ICONS[value],
        }))}
      />
      {warnsOfPix && <Notice kind="warning" text={t('sharing.pixWarning')} />}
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
    <Sheet title={t('sharing.title')} onClose={onClose}>
      {hasName ? <Ways list={list} /> : <OwnerNameStep />}
    </Sheet>
  );
}
