import { GatewayError, type ErrorResponse } from '@/api/errors';
import type { MailboxInfo, MessageSummary } from '@/api/types';
import { isDiscardRole } from '@/lib/mailboxRoles';
import type { Capabilities, MailboxRole } from '@/lib/mailTypes';

import { buildSummary } from './builders';

export type ServerKind = 'imap' | 'gmail' | 'pop';

export interface FakeMailbox {
  path: string;
  role: MailboxRole;
  uidValidity: number;
  nextUid: number;
  /** By UID. With labels, every mailbox of a message holds the same object. */
  messages: Map<number, MessageSummary>;
}

const DEFAULT_MAILBOXES: Record<ServerKind, Record<string, MailboxRole>> = {
  imap: { Sent: 'SENT', Drafts: 'DRAFTS', Archive: 'ARCHIVE', Spam: 'SPAM', Trash: 'TRASH' },
  gmail: {
    Sent: 'SENT',
    Drafts: 'DRAFTS',
    'All Mail': 'ALL',
    Important: 'IMPORTANT',
    Spam: 'SPAM',
    Trash: 'TRASH',
  },
  pop: {},
};

/** One account's mail in memory. Tests change it as another mail client would. */
export class FakeMailServer {
  readonly kind: ServerKind;
  readonly mailboxes = new Map<string, FakeMailbox>();
  password = 'test-password';
  /** False imitates a server without UIDPLUS. */
  reportsDestinationUids = true;
  /** True reports only the flags and labels that changed since a request's cursor. */
  hasCondstore = false;
  highestModSeq = 0;
  /** While set, every request fails with this code, or never gets a response. */
  failure: ErrorResponse['code'] | 'hang' | null = null;

  private nextUidValidity = 1;
  private nextStableId = 1;
  private readonly versions = new Map<MessageSummary, { state: string; modSeq: number }>();

  constructor(kind: ServerKind) {
    this.kind = kind;
    this.addMailbox('INBOX', 'INBOX');
    for (const [path, role] of Object.entries(DEFAULT_MAILBOXES[kind])) this.addMailbox(path, role);
  }

  get capabilities(): Capabilities {
    return {
      hasServerMailboxes: this.kind !== 'pop',
      hasServerSearch: this.kind !== 'pop',
      hasLabels: this.kind === 'gmail',
      hasPriority: this.kind === 'gmail',
    };
  }

  addMailbox(path: string, role: MailboxRole = this.kind === 'gmail' ? 'LABEL' : 'FOLDER'): void {
    const uidValidity = this.kind === 'pop' ? 0 : this.nextUidValidity++;
    this.mailboxes.set(path, { path, role, uidValidity, nextUid: 1, messages: new Map() });
  }

  getMailbox(path: string): FakeMailbox {
    const mailbox = this.mailboxes.get(path);
    if (mailbox) return mailbox;
    throw new GatewayError({ code: 'mailbox_not_found', message: `No mailbox ${path}.` });
  }

  /** Returns the stored message, whose flags a test may change. */
  addMessage(path: string, overrides: Partial<MessageSummary> = {}): MessageSummary {
    const stableId = this.kind === 'imap' ? null : String(this.nextStableId++);
    const message = buildSummary({ ...overrides, stableId });
    this.insertMessage(path, message);
    return message;
  }

  listMessages(path: string): MessageSummary[] {
    return [...this.getMailbox(path).messages.values()];
  }

  listSubjects(path: string): string[] {
    return this.listMessages(path).map((message) => message.subject);
  }

  findUid(path: string, message: MessageSummary): number | undefined {
    return [...this.getMailbox(path).messages].find(([, stored]) => stored === message)?.[0];
  }

  /** Returns the new UID. With labels the message is shared, and All Mail follows along. */
  copyMessage(message: MessageSummary, destination: string): number {
    if (this.kind !== 'gmail') return this.insertMessage(destination, { ...message });
    const isDiscard = isDiscardRole(this.getMailbox(destination).role);
    for (const { path, role } of this.mailboxes.values()) {
      if (path !== destination && (isDiscard || isDiscardRole(role))) {
        this.removeMessage(path, message);
      }
    }
    return this.findUid(destination, message) ?? this.insertMessage(destination, message);
  }

  moveMessage(message: MessageSummary, source: string, destination: string): number {
    const uid = this.copyMessage(message, destination);
    if (this.getMailbox(source).role !== 'ALL') this.removeMessage(source, message);
    return uid;
  }

  removeMessage(path: string, message: MessageSummary): void {
    const uid = this.findUid(path, message);
    if (uid !== undefined) this.getMailbox(path).messages.delete(uid);
  }

  /** Renumbers the messages in reverse, so that an old UID names another message. */
  changeUidValidity(path: string): void {
    const messages = this.listMessages(path).reverse();
    this.addMailbox(path, this.getMailbox(path).role);
    for (const message of messages) this.insertMessage(path, message);
  }

  describeMessage(uid: number, message: MessageSummary): MessageSummary {
    const labels =
      this.kind === 'gmail'
        ? [...this.mailboxes.keys()].filter((path) => this.findUid(path, message) !== undefined)
        : null;
    return { ...message, uid: String(uid), labels };
  }

  /** Tests change flags directly, so each request looks for the changes since the last one. */
  updateModSeqs(): void {
    if (!this.hasCondstore) return;
    const mailboxes = [...this.mailboxes.values()];
    for (const message of new Set(mailboxes.flatMap(({ path }) => this.listMessages(path)))) {
      const uids = mailboxes.map(({ path }) => this.findUid(path, message));
      const state = JSON.stringify([message.seen, message.flagged, uids]);
      if (this.versions.get(message)?.state === state) continue;
      this.highestModSeq += 1;
      this.versions.set(message, { state, modSeq: this.highestModSeq });
    }
  }

  /** Without CONDSTORE, every message counts as changed. */
  isChangedSince(message: MessageSummary, modSeq: number): boolean {
    return (this.versions.get(message)?.modSeq ?? Infinity) > modSeq;
  }

  describeMailboxes(): MailboxInfo[] {
    return [...this.mailboxes.values()].map(({ path, role, messages }) => ({
      path,
      role,
      displayName: path === 'INBOX' ? 'Inbox' : (path.split('/').at(-1) ?? path),
      parentPath: path.includes('/') ? path.slice(0, path.lastIndexOf('/')) : null,
      isSelectable: true,
      messageCount: messages.size,
      unreadCount: this.kind === 'pop' ? 0 : [...messages.values()].filter((m) => !m.seen).length,
    }));
  }

  private insertMessage(path: string, message: MessageSummary): number {
    const mailbox = this.getMailbox(path);
    const uid = mailbox.nextUid++;
    mailbox.messages.set(uid, message);

    const allMail = [...this.mailboxes.values()].find(({ role }) => role === 'ALL');
    if (allMail && !isDiscardRole(mailbox.role) && !this.findUid(allMail.path, message)) {
      this.insertMessage(allMail.path, message);
    }
    return uid;
  }
}
