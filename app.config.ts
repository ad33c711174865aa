import 'tsx/cjs'; // Expo compiles only this file; tsx loads the ones below.
import type { ExpoConfig } from 'expo/config';
import { withPrivateDefaults } from './scripts/nativeConfig';
import { palettes } from './theme/colors';
import { LANGUAGES } from './types/fields';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.giftwishlist';

const english = {
  name: 'Gift Wish List',
  camera: 'The camera takes photos of gifts and scans barcodes and QR codes.',
  photos: 'Choose a photo for a gift, or a picture with a code to scan.',
};
const portuguese: typeof english = {
  name: 'Lista de Presentes',
  camera: 'A câmera tira fotos dos presentes e lê códigos de barras e QR codes.',
  photos: 'Escolha a foto de um presente ou uma imagem com um código para ler.',
};

const systemTexts = ({ name, camera, photos }: typeof english) => ({
  ios: {
    CFBundleDisplayName: name,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
  },
  android: { app_name: name },
});

const camera = { cameraPermission: english.camera, microphonePermission: false };

/** What Android's Share menu offers the app for: text, and each label that OFX and CSV files get. */
const SHARED_TYPES = [
  'text/plain',
  'text/csv',
  'text/comma-separated-values',
  'text/ofx',
  'application/csv',
  'application/ofx',
  'application/x-ofx',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: english.name,
  slug: 'gift-wish-list',
  scheme: 'giftwishlist',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: systemTexts(english), 'pt-BR': systemTexts(portuguese) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // modules/no-cloud-backup does the same for the documents folder.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.brand,
    },
    // Libraries and the template add these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    '@react-native-community/datetimepicker',
    // Built with Xcode 27, an app without a scene manifest crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { ...camera, recordAudioAndroid: false }],
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { ...camera, photosPermission: english.photos }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palettes.light.brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: SHARED_TYPES } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.page },
      },
    ],
    'expo-status-bar',
    'expo-system-ui',
  ],
};

export default withPrivateDefaults(config);
