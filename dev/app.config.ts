import { resolve } from 'node:path';

import { getConfig } from 'expo/config';
import type { ExpoConfig } from 'expo/config';

const { exp: appConfig } = getConfig(resolve(__dirname, '..'), { skipPlugins: true });

// Native builds use the root project, so its icons and config plugins do not apply here.
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
  android: { package: appConfig.android?.package },
  platforms: ['ios', 'android', 'web'],
};

export default config;
