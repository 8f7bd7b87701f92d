import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.braid.mail';

const config: ExpoConfig = {
  name: 'Braid',
  slug: 'braid',
  version: '1.0.0',
  // The second and third schemes receive Google's and Microsoft's OAuth redirects.
  scheme: ['braid', APP_ID, `msauth.${APP_ID}`, 'mailto'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Applies only to a message's http: images, after the user taps "Load images".
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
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
