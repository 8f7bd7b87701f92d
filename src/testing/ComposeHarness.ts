import type { OutgoingMessage } from '@/api/outgoing';
import type { Schemas } from '@/api/types';
import { listDrafts } from '@/db/compose/drafts';
import type { Draft, DraftSummary } from '@/db/schema/drafts';
import type { DraftContent } from '@/lib/compose/types';
import type { FileService, ImageService, PickedImage, Unsubscribe } from '@/services/types';
import { autosaveDraft } from '@/sync/drafts/draftCommands';
import { openDraft, type ComposeRequest } from '@/sync/drafts/openDraft';
import { queueDraft, UNDO_SEND_WINDOW_MS } from '@/sync/outbox/outboxCommands';
import { outboxExtension } from '@/sync/outbox/outboxExtension';

import type { FakeRequest } from './FakeGateway';
import { TestHarness } from './harness';

export const MAYA = { name: 'Maya Lindqvist', email: 'maya@example.test' };

const REDUCED_PHOTO_BYTES = 300 * 1024;

/** The harness with a running outbox, a photo library, and routes that send and append. */
export class ComposeHarness extends TestHarness {
  /** One entry for each time that the mail server accepted a message. */
  readonly deliveries: OutgoingMessage[] = [];
  readonly encodeRequests: Parameters<ImageService['encodeImage']>[1][] = [];
  /** The size of each file, by URI. */
  readonly fileSizes = new Map<string, number>();
  refusedRecipients: string[] = [];

  private readonly responsesByKey = new Map<string, Schemas['SendResponse']>();
  private pickedImages: PickedImage[] = [];
  private stopOutbox: Unsubscribe | undefined;

  constructor() {
    super({ extensions: [outboxExtension] });
    this.services.files = this.createFileService(this.services.files);
    this.services.images = this.createImageService(this.services.images);
    this.gateway.on('POST /mail/send', (request) => this.handleSend(request));
    this.gateway.on('POST /mail/append', (request) => {
      const { mailbox, message } = request.body as Schemas['AppendRequest'];
      this.storeMessage(request, mailbox, message);
      return { uid: null, uidValidity: null };
    });
    this.launch();
  }

  /** Starts the app, after killing it if it runs. */
  launch(): void {
    this.stopOutbox?.();
    this.restart();
    this.stopOutbox = outboxExtension.start?.(this.context);
  }

  /** Adds a photo to those that the picker returns next. */
  pickPhoto(filename: string, sizeBytes: number, mimeType = 'image/jpeg'): void {
    const uri = `file:///library/${filename}`;
    this.fileSizes.set(uri, sizeBytes);
    this.pickedImages.push({ uri, filename, mimeType, width: 4000, height: 3000 });
  }

  async openDraft(request: ComposeRequest = { kind: 'new', fields: {} }): Promise<Draft> {
    const result = await openDraft(this.context, request);
    if (result.status !== 'opened') throw new Error(`openDraft returned ${result.status}.`);
    return result.draft;
  }

  async writeDraft(content: Partial<DraftContent> = {}, request?: ComposeRequest): Promise<Draft> {
    const draft = await this.openDraft(request);
    await autosaveDraft(this.context, draft, { to: [MAYA], subject: 'Plan', ...content });
    return draft;
  }

  /** Taps Send and waits for the undo window to end. */
  async sendDraft(draft: Draft, archiveMessageIds?: string[]): Promise<void> {
    await queueDraft(this.context, draft.id, archiveMessageIds);
    await this.clock.advance(UNDO_SEND_WINDOW_MS);
  }

  listDrafts(): Promise<DraftSummary[]> {
    return listDrafts(this.context.db);
  }

  private handleSend(request: FakeRequest): Schemas['SendResponse'] {
    const { idempotencyKey, message, sentMailbox } = request.body as Schemas['SendRequest'];
    const storedResponse = this.responsesByKey.get(idempotencyKey);
    if (storedResponse) return { ...storedResponse, sentCopy: 'not_stored' };

    this.deliveries.push(message);
    if (sentMailbox) this.storeMessage(request, sentMailbox, message);
    const isGmail = this.gateway.servers.get(request.account?.username ?? '')?.kind === 'gmail';
    const sentCopy = sentMailbox ? 'appended' : 'not_stored';
    const response = {
      refusedRecipients: this.refusedRecipients,
      sentCopy: isGmail ? 'saved_by_provider' : sentCopy,
    } as const;
    this.responsesByKey.set(idempotencyKey, response);
    return response;
  }

  private storeMessage(request: FakeRequest, mailbox: string, message: OutgoingMessage): void {
    const server = this.gateway.servers.get(request.account?.username ?? '');
    const { messageIdHeader, subject, date, bodyText, references, inReplyTo = null } = message;
    if (server?.listMessages(mailbox).some((m) => m.messageIdHeader === messageIdHeader)) return;
    server?.addMessage(mailbox, {
      messageIdHeader,
      subject,
      date,
      inReplyTo,
      references: references ?? [],
      sender: { name: null, ...message.sender },
      to: message.to.map((address) => ({ name: null, ...address })),
      snippet: bodyText,
      seen: true,
    });
  }

  private createFileService(files: FileService): FileService {
    const { fileSizes, gateway } = this;
    return {
      ...files,
      getSize: async (path) => fileSizes.get(files.getUri(path)) ?? null,
      importFile: async (uri, path) =>
        void fileSizes.set(files.getUri(path), fileSizes.get(uri) ?? 0),
      remove: async (path) => {
        for (const uri of fileSizes.keys()) {
          if (`${uri}/`.startsWith(`${files.getUri(path)}/`)) fileSizes.delete(uri);
        }
      },
      download: async (path, { url, headers, signal }) => {
        const response = await gateway.fetch(url, { headers, signal });
        const body = await response.text();
        if (response.ok) fileSizes.set(files.getUri(path), body.length);
        return { status: response.status, body };
      },
      upload: async ({ fields }, { url, headers, signal }) => {
        const init = { method: 'POST', headers, body: fields.request, signal };
        const response = await gateway.fetch(url, init);
        return { status: response.status, body: await response.text() };
      },
    };
  }

  private createImageService(images: ImageService): ImageService {
    return {
      ...images,
      pickImages: async () => this.pickedImages.splice(0),
      encodeImage: async (uri, options) => {
        this.encodeRequests.push(options);
        const sizeBytes = options.maxDimension ? REDUCED_PHOTO_BYTES : this.fileSizes.get(uri);
        this.fileSizes.set(`${uri}.encoded`, sizeBytes ?? 0);
        return `${uri}.encoded`;
      },
    };
  }
}
