import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { systemClock } from '../systemClock';
import type { Services } from '../types';
import { contactsService } from './contacts';
import { credentialStore } from './credentials';
import { createDatabaseDriver } from './database';
import { observeForeground, observeNetwork } from './deviceState';
import { DocumentView } from './DocumentView';
import { fileService } from './files';
import { HtmlView } from './HtmlView';
import { imageService } from './images';
import { oauthPrompt } from './oauth';
import { systemService } from './system';

export function createExpoServices(gatewayUrl: string): Services {
  return {
    gatewayUrl,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    database: createDatabaseDriver(),
    credentials: credentialStore,
    storage: AsyncStorage,
    contacts: contactsService,
    files: fileService,
    images: imageService,
    system: systemService,
    oauth: oauthPrompt,
    isOnline: observeNetwork(),
    isForeground: observeForeground(),
    clock: systemClock,
    createUuid: randomUUID,
    HtmlView,
    // Android's WebView cannot display a PDF.
    DocumentView: Platform.OS === 'ios' ? DocumentView : null,
  };
}
