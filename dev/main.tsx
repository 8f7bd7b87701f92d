/* eslint-disable @typescript-eslint/no-require-imports -- Each root loads only where it can run. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

registerRootComponent(
  Platform.OS === 'web'
    ? require('./browser/BrowserRoot').BrowserRoot
    : require('./phone/PhoneRoot').PhoneRoot,
);
