import Constants from 'expo-constants';
import { ChoiceRow } from '@/components/more/ChoiceRow';
import { RestorePurchasesRow } from '@/components/premium/RestorePurchasesRow';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { TabHeader } from '@/components/ui/TabHeader';
import { Txt } from '@/components/ui/Txt';
import { useLock } from '@/hooks/lock/useLock';
import { useStack } from '@/hooks/useStack';
import { useTexts } from '@/hooks/useTexts';
import { updatePreferences } from '@/store/commands/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { APPEARANCES } from '@/types/settings';

/** Each in its own language, so that someone lost in the other can find it. */
const LANGUAGE_CHOICES = [
  { value: 'pt-BR', label: 'Português' },
  { value: 'en', label: 'English' },
] as const;

export function MoreTab() {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const { t } = useTexts();
  const { ownerName, language, appearance } = useAppSelector((state) => state.preferences);
  const isPremium = useAppSelector((state) => state.device.isPremium);
  const hasPin = useLock().status !== 'off';

  return (
    <Page>
      <TabHeader title={t('shell.tabs.More')} subtitle={t('more.subtitle')} />
      <Scroll>
        <MenuGroup>
          <MenuRow
            icon="sparkles-outline"
            label={t('premium.title')}
            detail={t(isPremium ? 'more.subscribed' : 'more.notSubscribed')}
            onPress={() => stack.navigate('Paywall', {})}
          />
          <RestorePurchasesRow />
        </MenuGroup>
        <MenuGroup title={t('more.data')}>
          <MenuRow
            icon="lock-closed-outline"
            label={t('lock.title')}
            detail={t(hasPin ? 'lock.on' : 'lock.off')}
            onPress={() => stack.navigate('PinLock')}
          />
          <MenuRow
            icon="save-outline"
            label={t('backup.title')}
            detail={t('backup.summary')}
            onPress={() => stack.navigate('Backup')}
          />
        </MenuGroup>
        <MenuGroup title={t('more.preferences')}>
          <MenuRow
            icon="person-outline"
            label={t('more.name.title')}
            detail={ownerName ?? t('more.name.unset')}
            onPress={() => stack.navigate('OwnerName')}
          />
          <ChoiceRow
            icon="language-outline"
            label={t('more.language')}
            choices={[{ value: 'system', label: t('more.choice.system') }, ...LANGUAGE_CHOICES]}
            value={language ?? 'system'}
            onChange={(value) =>
              dispatch(updatePreferences({ language: value === 'system' ? undefined : value }))
            }
          />
          <ChoiceRow
            icon="moon-outline"
            label={t('more.appearance')}
            choices={APPEARANCES.map((value) => ({ value, label: t(`more.choice.${value}`) }))}
            value={appearance}
            onChange={(value) => dispatch(updatePreferences({ appearance: value }))}
          />
        </MenuGroup>
        <MenuGroup title={t('more.about')}>
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('more.Privacy.title')}
            onPress={() => stack.navigate('Privacy')}
          />
          <MenuRow
            icon="document-text-outline"
            label={t('more.Terms.title')}
            onPress={() => stack.navigate('Terms')}
          />
        </MenuGroup>
        <Txt kind="caption" tone="inkHint" center>
          {t('common.appName')} {Constants.expoConfig?.version}
        </Txt>
      </Scroll>
    </Page>
  );
}
