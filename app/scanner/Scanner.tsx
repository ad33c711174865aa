import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CameraGate } from '@/components/scanner/CameraGate';
import { CodeChoices } from '@/components/scanner/CodeChoices';
import { ScanMessage } from '@/components/scanner/ScanMessage';
import { ScannedGiftForm, type ScannedGiftControls } from '@/components/scanner/ScannedGiftForm';
import { TypeCodeSheet } from '@/components/scanner/TypeCodeSheet';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { Column, Row } from '@/components/ui/Flex';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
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
  const { draft, status } = flow;
  const form = useRef<ScannedGiftControls>(null);

  const isRunning = useIsInFront() && camera.state === 'granted' && !flow.isReadingPicture;
  const paused = isTyping || !!draft;
  const stream = useReadStream(isRunning && !paused, flow.take);

  const byHand = (use: (code: Code) => void) => (code: Code) => {
    setIsTyping(false);
    stream.hold(code.text);
    use(code);
  };
  const take = byHand(flow.take);
  const keep = listId ? byHand(flow.keep) : undefined;

  const footer = draft ? (
    <PillButton label={t('scanner.saveAndNext')} onPress={() => form.current?.save()} />
  ) : (
    <Row wrap>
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
  );

  const hint = stream.isStuck ? (
    <Notice text={t('scanner.stuck')} />
  ) : (
    <Txt kind="note" tone="inkSoft" center>
      {t(`scanner.aim.${purpose}`, { list })}
    </Txt>
  );

  const messages = (
    <Column gap="tight" aria-live="polite" style={styles.messages}>
      {status && (
        <ScanMessage
          status={status}
          addsTo={giftId ? undefined : listId}
          onChoose={take}
          onKeep={keep}
        />
      )}
      {stream.choices && status?.about !== 'choices' && (
        <CodeChoices codes={stream.choices} onChoose={take} />
      )}
      {flow.isReadingPicture && <Notice text={t('scanner.picture.reading')} />}
      {isRunning && !status && !stream.choices && hint}
    </Column>
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!!draft} style={styles.fill}>
      <Page footer={footer}>
        <TopBar title={t(`scanner.title.${purpose}`)}>
          {count > 0 && (
            <Tag tone="brand" icon="gift-outline" label={t('scanner.addedCount', { count })} />
          )}
        </TopBar>
        {camera.state === 'granted' && (
          <Viewfinder
            isRunning={isRunning}
            paused={paused}
            square={purpose === 'saved'}
            onReady={stream.onReady}
            onRead={stream.onRead}
            onFault={camera.onFault}
            onShot={draft && ((picture) => form.current?.takeShot(picture))}
          />
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={camera.state === 'granted' && styles.snug}
          contentContainerStyle={styles.body}
        >
          {camera.state !== 'granted' && !draft && (
            <Column fill style={styles.centred}>
              {camera.state && <CameraGate state={camera.state} onAsk={camera.ask} />}
            </Column>
          )}
          {listId && draft ? (
            <ScannedGiftForm
              key={draft.id}
              ref={form}
              id={draft.id}
              finding={draft.finding}
              listId={listId}
              shop={flow.shop}
              onSaved={flow.onSaved}
              onDropped={flow.dropDraft}
            />
          ) : (
            messages
          )}
        </ScrollView>
        {isTyping && (
          <TypeCodeSheet onCode={take} onKeep={keep} onClose={() => setIsTyping(false)} />
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The viewfinder takes what this leaves.
  snug: { flexGrow: 0 },
  body: {
    flexGrow: 1,
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
  },
  centred: { justifyContent: 'center' },
  // Room for a usual message, so that the picture keeps its size when one comes.
  messages: { minHeight: 104, justifyContent: 'center' },
});
