import type { LogoResult } from '@/api/logos';
import type { Schemas } from '@/api/types';
import type {
  ContactsPermission,
  DeviceContact,
  PickedImage,
  Services,
  Unsubscribe,
} from '@/services/types';
import { avatarExtension } from '@/sync/avatars/avatarExtension';
import { getAvatarStore, requestLogo, type AvatarState } from '@/sync/avatars/avatarStore';
import { LOGO_BATCH_DELAY_MS } from '@/sync/avatars/logoLoader';

import { flushPromises, TEST_NOW } from './FakeClock';
import { createFakeFileService } from './fakeServices';
import { TestHarness } from './harness';

export const LOGO_LIFETIME_MS = 24 * 60 * 60_000;

const PICKED_IMAGE: PickedImage = {
  uri: 'file:///picker/original.heic',
  filename: null,
  mimeType: 'image/heic',
  width: 3000,
  height: 3000,
};

export function buildLogoResult(domain: string, content: string | null = 'logo'): LogoResult {
  return {
    domain,
    pngBase64: content === null ? null : btoa(content),
    expiresAt: new Date(TEST_NOW + LOGO_LIFETIME_MS).toISOString(),
  };
}

class FakeSocket {
  readonly sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {
    queueMicrotask(() => this.onopen?.());
  }

  send = (data: string): void => void this.sentMessages.push(JSON.parse(data));
  close = (): void => this.onclose?.();
  deliver = (result: LogoResult): void => this.onmessage?.({ data: JSON.stringify(result) });
}

/** A `TestHarness` with an address book, a photo picker and the gateway's logo routes. */
export class AvatarHarness extends TestHarness {
  permission: ContactsPermission = 'undetermined';
  promptResult: ContactsPermission = 'granted';
  contacts: DeviceContact[] = [];
  pickedImage: PickedImage | null = PICKED_IMAGE;
  /** The gateway's cache. Every other domain is pending. */
  cachedLogos: LogoResult[] = [];
  readonly sockets: FakeSocket[] = [];
  readonly fileContents = new Map<string, Buffer>();
  private stopExtension?: Unsubscribe;

  constructor() {
    super({ extensions: [avatarExtension] });
    Object.assign(this.services, this.createServices());
    this.gateway.on('GET /logos/status', () => ({ isEnabled: true }));
    this.gateway.on('POST /logos/lookup', ({ body }) => {
      const { domains } = body as Schemas['LogoRequest'];
      const results = this.cachedLogos.filter(({ domain }) => domains.includes(domain));
      const pendingDomains = domains.filter((domain) => !results.some((r) => r.domain === domain));
      return { results, pendingDomains };
    });
  }

  /** Starts the app with empty memory and whatever is stored. */
  async launch(): Promise<this> {
    this.stopExtension?.();
    this.restart();
    this.stopExtension = avatarExtension.start?.(this.context);
    await flushPromises();
    return this;
  }

  getState(): AvatarState {
    return getAvatarStore(this.context).getState();
  }

  /** Does what drawing eligible messages from `domains` does. */
  async requestLogos(...domains: string[]): Promise<void> {
    for (const domain of domains) requestLogo(this.context, domain);
    await this.clock.advance(LOGO_BATCH_DELAY_MS);
  }

  listLogoBatches(): string[][] {
    const requests = this.gateway.listRequests('POST /logos/lookup');
    return requests.map(({ body }) => (body as Schemas['LogoRequest']).domains);
  }

  async returnToForeground(): Promise<void> {
    this.isForeground.setValue(false);
    this.isForeground.setValue(true);
    await this.clock.advance(LOGO_BATCH_DELAY_MS);
  }

  private createServices(): Partial<Services> {
    return {
      files: createFakeFileService(this.fileContents),
      contacts: {
        getPermission: async () => this.permission,
        requestPermission: async () => (this.permission = this.promptResult),
        listContacts: async (offset, limit) => this.contacts.slice(offset, offset + limit),
        deletePhotoFiles: async () => {},
      },
      images: {
        pickImages: async () => [],
        pickSquareImage: async () => this.pickedImage,
        encodeImage: async (_uri, { format, maxDimension }) => `${maxDimension}.${format}`,
      },
      createWebSocket: (url) => {
        const socket = new FakeSocket(url);
        this.sockets.push(socket);
        return socket as unknown as WebSocket;
      },
    };
  }
}
