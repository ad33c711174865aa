import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CameraGate } from '@/components/scanner/CameraGate';
import { ScanMessage } from '@/components/scanner/ScanMessage';
import { ScannedGiftSheet } from '@/components/scanner/ScannedGiftSheet';
import { TypeCodeSheet } from '@/components/scanner/TypeCodeSheet';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { Column, Row } from '@/components/ui/Flex';
import { useBottomInset } from '@/components/ui/insets';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { Tag } from '@/components/ui/Tag';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import type { Code } from '@/domain/scanner/identify';
import { useCameraAccess } from '@/hooks/scanner/useCameraAccess';
import { useIsInFront } from '@/hooks/scanner/useIsInFront';
import { useReadStream } from '@/hooks/scanner/useReadStream';
import { useScanFlow, type ScanTarget } from '@/hooks/scanner/useScanFlow';
import type { ScreenProps } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme/metrics';

export function Scanner({ route }: ScreenProps<ScanTarget>) {
  const { listId, giftId } = route.params;
  const purpose = giftId ? 'gift' : listId ? 'list' : 'saved';
  const { t } = useTexts();
  const camera = useCameraAccess();
  const flow = useScanFlow(route.params);
  const [isTyping, setIsTyping] = useState(false);
  const list = useAppSelector((state) => state.records.lists[listId ?? '']?.name ?? '');
  const count = useAppSelector(
    (state) => flow.addedIds.filter((id) => state.records.gifts[id]).length,
  );
  const paddingBottom = useBottomInset() + space.fieldGap;

  const isRunning = useIsInFront() && camera.state === 'granted' && !flow.isReadingPicture;
  const paused = isTyping || !!flow.draft;
  const stream = useReadStream(isRunning && !paused, (verdict) =>
    'code' in verdict ? flow.take(verdict.code) : flow.offer(verdict.choices),
  );

  const byHand = (use: (code: Code) => void) => (code: Code) => {
    setIsTyping(false);
    stream.hold(code.text);
    use(code);
  };
  const take = byHand(flow.take);
  const keep = listId ? byHand(flow.keep) : undefined;

  return (
    <Page>
      <TopBar title={t(`scanner.title.${purpose}`)}>
        {count > 0 && (
          <Tag tone="brand" icon="gift-outline" label={t('scanner.addedCount', { count })} />
        )}
      </TopBar>
      <ScrollView contentContainerStyle={styles.body}>
        {camera.state === 'granted' ? (
          <Viewfinder
            isRunning={isRunning}
            paused={paused}
            square={purpose === 'saved'}
            onReady={stream.onReady}
            onRead={stream.onRead}
            onFault={camera.onFault}
          />
        ) : (
          <Column fill style={styles.centred}>
            {camera.state && <CameraGate state={camera.state} onAsk={camera.ask} />}
          </Column>
        )}
        <Column gap="tight" aria-live="polite" style={styles.messages}>
          {flow.status && !flow.draft && (
            <ScanMessage status={flow.status} onChoose={take} onKeep={keep} />
          )}
          {flow.isReadingPicture && <Notice text={t('scanner.picture.reading')} />}
          {stream.isStuck && flow.status?.about !== 'added' ? (
            <Notice text={t('scanner.stuck')} />
          ) : (
            isRunning &&
            !flow.status && (
              <Txt kind="note" tone="inkSoft" center>
                {t(`scanner.aim.${purpose}`, { list })}
              </Txt>
            )
          )}
        </Column>
      </ScrollView>
      <Row wrap style={[styles.footer, { paddingBottom }]}>
        <PillButton
          grow
          small
          look="soft"
          icon="images-outline"
          label={t('scanner.picture.pick')}
          onPress={flow.readFromGallery}
        />
        <PillButton
          grow
          small
          look="soft"
          icon="keypad-outline"
          label={t('scanner.typing.open')}
          onPress={() => setIsTyping(true)}
        />
      </Row>
      {isTyping && <TypeCodeSheet onCode={take} onKeep={keep} onClose={() => setIsTyping(false)} />}
      {listId && flow.draft && (
        <ScannedGiftSheet
          key={flow.draft.id}
          id={flow.draft.id}
          {...flow.draft.finding}
          listId={listId}
          onClose={flow.closeDraft}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.cardGap, paddingHorizontal: space.gutter },
  centred: { justifyContent: 'center' },
  // Room for a usual message, so that the picture keeps its size when one comes.
  messages: { minHeight: 100, justifyContent: 'center' },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.cardGap },
});
