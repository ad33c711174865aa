import { screen, waitFor } from '@testing-library/react-native';
import { contents } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { photos } from '@/services/photos';
import { aList } from '@/testing/records';
import { relaunchApp, renderApp, storedState, tap, typeInto } from '@/testing/renderApp';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { StateStorage } from '@/store/persistence/stateStorage';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => require('@/testing/fakeManipulator'));

function picked() {
  contents.set('file:///cache/a.jpg', Buffer.from('jpeg'));
  return { assets: [{ uri: 'file:///cache/a.jpg' }] };
}

/** A kill runs no clean-up, so the storage goes back to how it was at that moment. */
async function kill() {
  const atTheKill = await storedState();
  screen.unmount();
  await waitFor(async () => expect((await storedState()).device.giftDraft).toBeUndefined());
  await new StateStorage(deviceStorage).replace(atTheKill);
}

async function startGift() {
  await renderApp({ lists: [aList()] });
  await tap(/Aniversário/);
  await tap('Add gift');
  await typeInto('Gift name', 'Patins');
  await tap('Add photo');
}

test('a form and its photo survive Android killing the app during the pick', async () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));
  await startGift();
  await tap('Choose from the gallery');
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());

  await kill();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picked());
  await relaunchApp();

  expect(await screen.findByDisplayValue('Patins')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Change photo' });
  await tap('Save');
  await waitFor(async () => {
    const { records, device } = await storedState();
    expect(Object.values(records.gifts)).toMatchObject([
      { name: 'Patins', photoPath: (await photos.names())[0] },
    ]);
    expect(device.giftDraft).toBeUndefined();
  });
});

test('a refused camera is explained, and the form stays', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await startGift();
  await tap('Take a photo');
  expect(await screen.findByText(/The camera is off for this app/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Patins')).toBeOnTheScreen();
});

test('a form reopened after a kill has what was typed after the pick too', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true });
  await startGift();
  await tap('Choose from the gallery');
  await typeInto('Store', 'Decathlon');
  await waitFor(async () =>
    expect((await storedState()).device.giftDraft.values.store).toBe('Decathlon'),
  );
  await kill();
  await relaunchApp();
  expect(await screen.findByDisplayValue('Decathlon')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Patins')).toBeOnTheScreen();
});

test('Save does not go on without a photo that failed while it waited', async () => {
  let finish;
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await startGift();
  await tap('Choose from the gallery');
  await tap('Save');
  finish({ assets: [{ uri: 'file:///cache/gone.jpg' }] });
  expect(await screen.findByText(/That photo could not be added/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Patins')).toBeOnTheScreen();
  expect((await storedState()).records.gifts).toEqual({});
});
