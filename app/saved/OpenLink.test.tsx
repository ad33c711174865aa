import { act, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { encodeShareLink, readLink, toAppLink } from '@/domain/share';
import { appLock } from '@/services/appLock';
import { otherApps } from '@/testing/otherApps';
import { aGift, aList } from '@/testing/records';
import { relaunchApp, renderApp, returnAfterAMinute, tap, typePin } from '@/testing/renderApp';

function deepLink(name) {
  const list = aList({ name });
  return toAppLink(
    encodeShareLink({ list, gifts: [aGift(list)], contributions: [] }, 'https://x.example/').url,
  );
}

test('deep links import at a cold start and while running, once each', async () => {
  otherApps.openLink(deepLink('Natal do Caio'), { inNewActivity: true });
  await renderApp();
  expect(await screen.findByText('Natal do Caio')).toBeOnTheScreen();
  expect(screen.getByText('List saved.')).toBeOnTheScreen();

  await act(async () => otherApps.openLink(deepLink('Chá da Bia')));
  expect(await screen.findByText('Chá da Bia')).toBeOnTheScreen();
  expect(screen.queryByText(/already up to date/)).toBeNull();
});

test("a new activity's link opens though the JavaScript lived on, and is not replayed", async () => {
  await renderApp();
  screen.unmount();
  otherApps.openLink(deepLink('Casa nova'), { inNewActivity: true });
  await relaunchApp();
  expect(await screen.findByText('Casa nova')).toBeOnTheScreen();

  screen.unmount();
  await relaunchApp();
  await act(async () => {});
  expect(screen.getByText('Create your first list')).toBeVisible();
});

describe("Android's Share menu", () => {
  const share = (intent) => act(async () => otherApps.share(intent));
  const text = 'Air Fryer Mondial 4L R$ 299,90 https://www.amazon.com.br/dp/B07Y2BQ1ZK';
  beforeEach(() => void (Platform.OS = 'android'));
  afterEach(async () => {
    Platform.OS = 'ios';
    await act(appLock.removePin);
  });

  test("a friend's list is saved, also when the share starts the app", async () => {
    const message = `Olha a minha lista: ${deepLink('Natal da Lia')}`;
    otherApps.share({ type: 'text/plain', text: message }, { inNewActivity: true });
    await renderApp();
    expect(await screen.findByText('Natal da Lia')).toBeOnTheScreen();
  });

  test('a product waits behind the lock, and then asks which list', async () => {
    await appLock.setPin('2468');
    await renderApp({ lists: [aList({ name: 'Natal' }), aList({ name: 'Casa' })] });
    await returnAfterAMinute();
    await share({ type: 'text/plain', text });
    await typePin('2468');
    await tap(/Casa/);
    expect(await screen.findByDisplayValue('Air Fryer Mondial 4L')).toBeOnTheScreen();
  });

  test('a file that the library cannot pass on is explained', async () => {
    await renderApp();
    await share({ type: 'text/plain', file: Buffer.from('02/12/2026;PIX;66,67') });
    expect(await screen.findByText(/did not hand over the file/)).toBeOnTheScreen();
  });
});

test('the link travels in the message, since Android ignores `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ lists: [aList()], preferences: { ownerName: 'Ana' } });
  await tap(/Aniversário/);
  await tap('Share');
  await tap('Send');
  expect(readLink(share.mock.calls[0][0].message).value.list).toMatchObject({
    name: 'Aniversário',
    ownerName: 'Ana',
  });
});
