import { ImapFlow } from 'imapflow';
import PostalMime, { type Email } from 'postal-mime';

import type { AccountSeed } from '../../dev/accountSeeds';
import { requestJson } from './http';
import { buildMessage, type MessageSeed } from './messages';

/** The line that `python -m dev.mailserver` prints. The ports without "s" offer STARTTLS. */
export interface MailServer {
  host: string;
  ports: Record<'imap' | 'imaps' | 'pop3' | 'pop3s' | 'submission' | 'submissions', number>;
  caPath: string;
  logPath: string;
  controlUrl: string;
}

export interface MailUserOptions {
  /** Defaults to Sent, Drafts, Archive, Trash and Junk. */
  mailboxes?: string[];
  /** The server advertises no IMAP extension to this user. */
  minimal?: boolean;
}

export type ServerMessage = Email & { uid: number; seen: boolean; flagged: boolean; raw: Buffer };

/** A Dovecot user. Tests seed and inspect its mail as another mail client would. */
export class MailUser {
  private constructor(
    private readonly server: MailServer,
    readonly email: string,
    public password: string,
  ) {}

  static async create(server: MailServer, options: MailUserOptions = {}): Promise<MailUser> {
    const login = await requestJson<{ username: string; password: string }>(
      `${server.controlUrl}/users`,
      options,
    );
    return new MailUser(server, login.username, login.password);
  }

  buildAccountSeed(protocol: AccountSeed['protocol'] = 'IMAP'): AccountSeed {
    const { host, ports } = this.server;
    return {
      displayName: 'Sam Rivera',
      email: this.email,
      protocol,
      incomingHost: host,
      incomingPort: protocol === 'POP' ? ports.pop3s : ports.imaps,
      incomingSecurity: 'SSL',
      outgoingHost: host,
      outgoingPort: ports.submissions,
      outgoingSecurity: 'SSL',
      username: this.email,
      authType: 'PASSWORD',
      password: this.password,
    };
  }

  async changePassword(password: string): Promise<void> {
    await requestJson(`${this.server.controlUrl}/users`, { username: this.email, password });
    this.password = password;
  }

  async withImap<Result>(operation: (client: ImapFlow) => Promise<Result>): Promise<Result> {
    const client = new ImapFlow({
      host: this.server.host,
      port: this.server.ports.imap,
      secure: false,
      doSTARTTLS: false,
      auth: { user: this.email, pass: this.password },
      logger: false,
    });
    await client.connect();
    try {
      return await operation(client);
    } finally {
      await client.logout();
    }
  }

  /** Resolves to the Message-IDs. */
  addMessages(seeds: MessageSeed[], mailbox = 'INBOX'): Promise<string[]> {
    return this.withImap(async (client) => {
      const messageIds = [];
      for (const seed of seeds) {
        const { messageId, date, rawMessage } = await buildMessage(seed, this.email);
        const flags = [...(seed.seen ? ['\\Seen'] : []), ...(seed.flagged ? ['\\Flagged'] : [])];
        await client.append(mailbox, rawMessage, flags, date);
        messageIds.push(messageId);
      }
      return messageIds;
    });
  }

  async addMessage(seed: MessageSeed, mailbox = 'INBOX'): Promise<string> {
    const [messageId = ''] = await this.addMessages([seed], mailbox);
    return messageId;
  }

  /** In UID order. Reading does not mark a message as seen. */
  listMessages(mailbox = 'INBOX'): Promise<ServerMessage[]> {
    return this.withImap(async (client) => {
      const { exists } = await client.mailboxOpen(mailbox, { readOnly: true });
      const fetched = exists ? await client.fetchAll('1:*', { flags: true, source: true }) : [];
      return Promise.all(
        fetched.map(async ({ uid, flags = new Set(), source = Buffer.alloc(0) }) => ({
          ...(await PostalMime.parse(source)),
          uid,
          seen: flags.has('\\Seen'),
          flagged: flags.has('\\Flagged'),
          raw: source,
        })),
      );
    });
  }

  async listSubjects(mailbox = 'INBOX'): Promise<string[]> {
    return (await this.listMessages(mailbox)).map((message) => message.subject ?? '');
  }

  async listMailboxPaths(): Promise<string[]> {
    return (await this.withImap((client) => client.list())).map((mailbox) => mailbox.path);
  }
}
