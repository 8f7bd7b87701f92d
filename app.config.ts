import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.braid.mail';

// src/main.tsx throws without this setting, so the build fails here instead of the app at launch.
const isEasReleaseBuild =
  process.env.EAS_BUILD === 'true' && process.env.EAS_BUILD_PROFILE !== 'development';
if (isEasReleaseBuild && !process.env.EXPO_PUBLIC_GATEWAY_URL?.startsWith('https://')) {
  throw new Error('A release build needs an https:// URL in EXPO_PUBLIC_GATEWAY_URL.');
}

const config: ExpoConfig = {
  name: 'Braid',
  slug: 'braid',
  version,
  // OAuth redirects arrive at msauth.APP_ID (Microsoft) and APP_ID (Google; iOS adds it itself).
  scheme: ['braid', `msauth.${APP_ID}`, 'mailto'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet and in a message's context menu needs this key.
      NSPhotoLibraryAddUsageDescription: 'Braid saves the pictures you choose from your mail.',
      // Applies only to a message's http: images, after the user taps "Load images".
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    scheme: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1D5CF5',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          "Braid shows your contacts' photos beside their mail. Your contacts stay on this phone.",
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Braid uses the photos you choose as attachments and profile pictures.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
