import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { appLock } from '@/services/appLock';
import { haptics } from '@/services/haptics';
import { aGift, aList } from '@/testing/records';
import { moveAppTo, renderApp, storedState, tap, typeInto } from '@/testing/renderApp';

let mockLenses;
const mockTakePicture = jest.fn();
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 8,
    height: 6,
    saveAsync: async () => ({ uri: 'file:///cache/b.jpg', base64: 'anBlZw==' }),
    release() {},
  };
  const drawing = { renderAsync: async () => image, release() {} };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => drawing } };
});
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        getAvailableLensesAsync: async () => mockLenses,
        takePictureAsync: mockTakePicture,
      }));
      return createElement('View', { testID: 'camera', ...props });
    },
  };
});

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: true };
const FOR_GOOD = { ...DENIED, canAskAgain: false };
const UPC = '036000291452';

const camera = () => screen.queryByTestId('camera', { includeHiddenElements: true });
const gifts = async () => Object.values((await storedState()).records.gifts);

async function openScanner(permission = GRANTED, contents = { lists: [aList()] }) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  await renderApp(contents);
  await tap(/Aniversário/);
  await tap('Scan barcodes');
  if (permission.granted) await screen.findByTestId('camera');
}

/** Fires every event at the callback of the first one, 70 ms apart, before React can render. */
function frames(...events) {
  const { onBarcodeScanned } = camera().props;
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now');
  act(() =>
    events.forEach((event, index) => {
      clock.mockReturnValue(start + 70 * index);
      onBarcodeScanned(event);
    }),
  );
  clock.mockRestore();
}

beforeEach(() => {
  mockLenses = ['Back Camera'];
  Camera.requestCameraPermissionsAsync.mockReset();
});

test.each([
  ['iOS', { type: 'ean13', data: UPC }, { type: 'ean13', data: '036000294552' }],
  [
    'Android',
    { type: 'upc_a', data: UPC, raw: UPC },
    { type: 'upc_a', data: '036000294552', raw: 'null' },
  ],
])(
  '%s: a burst of frames with a misread makes one gift, with one haptic',
  async (_, good, stray) => {
    const success = jest.spyOn(haptics, 'success').mockClear();
    await openScanner();
    frames(stray, ...Array(30).fill(good));
    expect(success).toHaveBeenCalledTimes(1);
    expect(screen.getByText(UPC)).toBeOnTheScreen();
    await tap('Save and scan next');
    await waitFor(async () => expect(await gifts()).toMatchObject([{ barcode: UPC }]));
  },
);

test('a code stored in another platform’s shape is a duplicate, and scanning goes on', async () => {
  const list = aList();
  const gift = aGift(list, { name: 'Pião', barcode: `0${UPC}` });
  await openScanner(GRANTED, { lists: [list], gifts: [gift] });
  frames(...Array(5).fill({ type: 'upc_a', data: UPC }));
  expect(screen.getByText('Already on this list: “Pião”.')).toBeOnTheScreen();
  expect(camera()).not.toBeNull();
});

async function readAndShoot(picture) {
  mockTakePicture.mockReturnValue(picture);
  await openScanner();
  await act(async () => camera().props.onCameraReady());
  await tap('Zoom in');
  frames(...Array(5).fill({ type: 'upc_a', data: UPC }));
  await tap('Photograph the box');
  await tap('Save and scan next');
}

test('Save waits for the viewfinder’s photo, which is taken without the zoom', async () => {
  let develop;
  await readAndShoot(new Promise((resolve) => (develop = resolve)));
  expect(camera().props.zoom).toBe(0);
  expect(await gifts()).toEqual([]);
  await act(async () => develop({ uri: 'file:///cache/Camera/a.jpg' }));
  await waitFor(async () =>
    expect(await gifts()).toMatchObject([{ name: `Item ${UPC}`, photoPath: expect.any(String) }]),
  );
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo that fails is reported, and the form stays', async () => {
  let fail;
  await readAndShoot(new Promise((_, reject) => (fail = reject)));
  await act(async () => fail(new Error('busy')));
  expect(await screen.findByText(/The photo could not be taken/)).toBeOnTheScreen();
  expect(screen.getByText(UPC)).toBeOnTheScreen();
  expect(await gifts()).toEqual([]);
});

test('“Letters” makes a new box, as iOS needs to change the keyboard, and keeps the text', async () => {
  await openScanner(DENIED);
  await tap('Type the code');
  await typeInto('Barcode', '12');
  const digits = screen.getByDisplayValue('12');
  await tap('Letters');
  expect(digits).not.toBeOnTheScreen();
  expect(screen.getByDisplayValue('12').props.inputMode).toBe('text');
});

test('the camera stops in the background and behind the lock', async () => {
  await openScanner();
  await moveAppTo('background');
  expect(camera()).toBeNull();
  await moveAppTo('active');
  expect(camera()).not.toBeNull();

  await act(() => appLock.setPin('1234'));
  act(() => appLock.leave());
  expect(camera()).toBeNull();
  await act(() => appLock.removePin());
});

test('torch and zoom reach the camera, and focus is never locked', async () => {
  await openScanner();
  expect(camera().props).toMatchObject({ enableTorch: false, zoom: 0 });
  await tap('Turn on the light');
  await tap('Zoom in');
  expect(camera().props.enableTorch).toBe(true);
  expect(camera().props.zoom).toBeGreaterThan(0);
  expect(camera().props.autofocus).toBeUndefined();
});

test('not yet asked, then denied, then denied for good, then allowed in Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner(UNASKED);
  await screen.findByText('Scan with the camera');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(DENIED).mockResolvedValue(FOR_GOOD);
  await tap('Allow camera');
  await screen.findByText('The camera was not allowed');
  await tap('Allow camera');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await moveAppTo('background');
  await moveAppTo('active');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('Android is asked even when it says that it cannot ask', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await openScanner(FOR_GOOD);
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('with the camera denied, a gift is typed', async () => {
  await openScanner(DENIED);
  await tap('Type the code');
  await typeInto('Barcode', 'ISBN 85-359-0277-5');
  await tap('Use this code');
  await tap('Save and scan next');
  await waitFor(async () => expect(await gifts()).toMatchObject([{ barcode: '9788535902778' }]));
});

test('a camera that fails can be tried again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await openScanner();
  act(() => camera().props.onMountError({ message: 'Camera could not be started' }));
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test.each([
  ['iOS', (props) => ((mockLenses = []), props.onCameraReady())],
  ['Android', (props) => props.onMountError({ message: 'No available camera can be found' })],
])('%s: a device without a camera says so', async (_, start) => {
  await openScanner();
  await act(async () => start(camera().props));
  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type the code' })).toBeOnTheScreen();
});

test('a gift form is stored before the gallery opens, since Android may kill the app', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => undefined));
  await renderApp({ lists: [aList()] });
  await tap(/Aniversário/);
  await tap('Add gift');
  await typeInto('Gift name', 'Patins');
  await tap('Scan');
  await tap('Gallery');
  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
  expect((await storedState()).device.giftDraft.values.name).toBe('Patins');
  expect(camera()).toBeNull();
});
