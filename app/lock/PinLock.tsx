import { useState } from 'react';
import { PinCheck } from '@/components/lock/PinCheck';
import { PinPad } from '@/components/lock/PinPad';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { Scroll } from '@/components/ui/Scroll';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { useDialogs } from '@/hooks/useDialogs';
import { useIsLocked, useLock } from '@/hooks/lock/useLock';
import { useTexts } from '@/hooks/useTexts';
import { appLock } from '@/services/appLock';

type Step =
  | { name: 'overview' | 'checkToChange' | 'checkToRemove' }
  | { name: 'choose'; didMismatch?: boolean }
  | { name: 'repeat'; pin: string };

function Overview({ go }: { go(step: Step): void }) {
  const { t } = useTexts();
  const isOn = useLock().status !== 'off';
  return (
    <>
      <Txt tone="inkSoft">{t('lock.about')}</Txt>
      <Notice kind="warning" text={t('lock.warning')} />
      {isOn ? (
        <MenuGroup>
          <MenuRow
            icon="keypad-outline"
            label={t('lock.change')}
            onPress={() => go({ name: 'checkToChange' })}
          />
          <MenuRow
            icon="lock-open-outline"
            label={t('lock.turnOff')}
            onPress={() => go({ name: 'checkToRemove' })}
          />
        </MenuGroup>
      ) : (
        <PillButton label={t('lock.turnOn')} onPress={() => go({ name: 'choose' })} />
      )}
    </>
  );
}

function Steps() {
  const { notify } = useDialogs();
  const { t } = useTexts();
  const [step, go] = useState<Step>({ name: 'overview' });

  async function finish(saving: Promise<void>, done: string) {
    await saving.then(
      () => notify(done),
      () => notify(t('lock.notSaved'), { isError: true }),
    );
    go({ name: 'overview' });
  }

  async function check(pin: string) {
    if (!(await appLock.check(pin))) return;
    if (step.name === 'checkToChange') go({ name: 'choose' });
    else await finish(appLock.removePin(), t('lock.removed'));
  }

  switch (step.name) {
    case 'overview':
      return <Overview go={go} />;
    case 'choose':
      return (
        <PinPad
          prompt={t('lock.choose')}
          error={step.didMismatch ? t('lock.mismatch') : undefined}
          onSubmit={(pin) => go({ name: 'repeat', pin })}
        />
      );
    case 'repeat':
      return (
        <PinPad
          prompt={t('lock.repeat')}
          onSubmit={(pin) =>
            pin === step.pin
              ? finish(appLock.setPin(pin), t('lock.saved'))
              : go({ name: 'choose', didMismatch: true })
          }
        />
      );
    default:
      return <PinCheck prompt={t('lock.current')} onSubmit={check} />;
  }
}

export function PinLock() {
  const { t } = useTexts();
  // A change left half-way starts over, so that keys typed at the lock never reach it.
  const isLocked = useIsLocked();
  return (
    <Page>
      <TopBar title={t('lock.title')} />
      <Scroll>{!isLocked && <Steps />}</Scroll>
    </Page>
  );
}
