import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';

import type { SystemService } from '../types';
import { createSuspensionDelay } from './backgroundExecution';

const haptics = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const systemService: SystemService = {
  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }),

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async openInBrowser(url, colors) {
    await WebBrowser.openBrowserAsync(url, {
      toolbarColor: colors.toolbar,
      controlsColor: colors.controls,
      dismissButtonStyle: 'close',
      showTitle: true,
    });
  },

  async openExternalUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: () => Linking.openSettings(),

  playHaptic: (kind) => void haptics[kind](),

  delaySuspension: createSuspensionDelay(),
};
