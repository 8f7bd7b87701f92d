import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { imageService } from '@/services/expo/images';
import { createObservableFlag, type MutableFlag } from '@/services/observableFlag';
import type { Services } from '@/services/types';
import type { MailContext } from '@/sync/context';

import { demoContacts } from '../contacts/demoContacts';
import { getDevGatewayUrl } from '../gatewayUrl';
import { createDevCommands, postToFixtures } from '../menu/devCommands';
import { withCredentialGuard } from '../network/withCredentialGuard';
import { withNetworkSwitch } from '../network/withNetworkSwitch';
import { createWorkerDatabase } from './database';
import { FakeContactsService } from './FakeContactsService';
import { FakeSystemService } from './FakeSystemService';
import { openFileService } from './files';
import { FrameDocumentView, FrameHtmlView } from './FrameViews';
import { createLocalStore } from './keyValueStore';
import { popupOAuthPrompt } from './oauthPrompt';
import type { PreviewBridge } from './previewBridge';
import { StoppableClock } from './StoppableClock';

export interface Preview {
  services: Services;
  createBridge(context: MailContext): PreviewBridge;
}

const INSTALLED_KEY = 'preview-installed';
const CONNECTED_KEY = 'preview-connected';

/** Like airplane mode, the switch keeps its position when the app restarts. */
function createConnectionFlag(): MutableFlag {
  const flag = createObservableFlag(sessionStorage.getItem(CONNECTED_KEY) !== 'false');
  flag.subscribe((isConnected) => sessionStorage.setItem(CONNECTED_KEY, String(isConnected)));
  return flag;
}

/** The next start finds no INSTALLED_KEY, and clears the database and the files too. */
function reinstallApp(): void {
  localStorage.clear();
  sessionStorage.clear();
  window.location.replace('/');
}

export async function createPreview(): Promise<Preview> {
  const isFirstLaunch = localStorage.getItem(INSTALLED_KEY) === null;
  localStorage.setItem(INSTALLED_KEY, 'true');

  const testOptions = window.braidTestOptions;
  const gatewayUrl = testOptions?.gatewayUrl ?? getDevGatewayUrl('127.0.0.1');
  const database = createWorkerDatabase(isFirstLaunch);
  const files = await openFileService(isFirstLaunch);
  const contacts = new FakeContactsService(demoContacts);
  const system = new FakeSystemService(!testOptions);
  const clock = new StoppableClock();
  const connection = createConnectionFlag();
  const isForeground = createObservableFlag(true);
  document.addEventListener('visibilitychange', () => isForeground.setValue(!document.hidden));

  const services: Services = {
    gatewayUrl,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    database,
    credentials: createLocalStore('credentials'),
    storage: createLocalStore('storage'),
    contacts,
    files,
    images: imageService,
    system,
    oauth: popupOAuthPrompt,
    isOnline: createObservableFlag(true),
    isForeground,
    clock,
    createUuid: randomUUID,
    HtmlView: FrameHtmlView,
    DocumentView: FrameDocumentView,
  };

  return {
    services: withNetworkSwitch(withCredentialGuard(services), connection),
    createBridge: (context) => ({
      ...createDevCommands(context, connection),
      reset: () => postToFixtures(gatewayUrl, 'reset').finally(reinstallApp),
      queryDatabase: database.query,
      navigate: (path) => router.navigate(path),
      listFilePaths: files.listPaths,
      listSystemCalls: () => system.calls,
      updateContacts: (changes) => contacts.update(changes),
      setForeground: isForeground.setValue,
      stopClock: () => clock.stop(),
    }),
  };
}
