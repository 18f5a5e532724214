import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

/** Google Play requires distinct version codes for the phone and the watch. */
const VERSION_CODE_OFFSET = 1_000_000;

const PHONE_ROOT = path.join(__dirname, '..');

/** Absolute, because prebuild resolves images from the working directory. */
const getAssetPath = (fileName: string): string =>
  path.join(PHONE_ROOT, 'assets', fileName);

const { exp: phoneConfig } = getConfig(PHONE_ROOT, {
  skipPlugins: true,
});
const { backgroundColor } = phoneConfig;

const config: ExpoConfig = {
  name: phoneConfig.name,
  slug: 'duskarc-watch',
  version: phoneConfig.version,
  platforms: ['android'],
  userInterfaceStyle: 'dark',
  backgroundColor,
  icon: getAssetPath('icon.png'),
  android: {
    // The Data Layer connects only apps with one package name and signing key.
    package: phoneConfig.android?.package,
    versionCode: VERSION_CODE_OFFSET + (phoneConfig.android?.versionCode ?? 1),
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor,
    },
    blockedPermissions: phoneConfig.android?.blockedPermissions,
  },
  plugins: [
    './with-wear-os',
    [
      'expo-splash-screen',
      { image: getAssetPath('splash.png'), imageWidth: 120, backgroundColor },
    ],
  ],
};

export default config;
