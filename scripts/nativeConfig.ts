import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Reminders are local, but expo-notifications always asks for push. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** AsyncStorage holds 6 MB on Android unless told otherwise. */
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '256');
    return mod;
  });

/** expo-image-picker needs this permission to take a photo, but only up to Android 9. */
const withStorageOnOldAndroidOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });

/** Mods run last-registered first, so these see what the libraries' plugins added. */
export const withPrivateDefaults = (config: ExpoConfig) =>
  withoutPush(withRoomyStorage(withStorageOnOldAndroidOnly(config)));
