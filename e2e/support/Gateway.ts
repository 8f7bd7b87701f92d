import { randomUUID } from 'node:crypto';

import { type AccountSeed, buildFixtureSeed } from '../../dev/accountSeeds';
import { requestJson } from './http';
import { buildMessage, type MessageSeed } from './messages';

export type FixtureKind = 'labels' | 'imap' | 'pop';

const FIXTURE_DOMAINS = { labels: 'harbor.test', imap: 'rivera.test', pop: 'foldstudio.test' };

/** An account on the dev gateway's in-memory mail server, which can imitate Gmail's labels. */
export class FixtureUser {
  constructor(
    private readonly accountUrl: string,
    readonly email: string,
    private readonly kind: FixtureKind,
  ) {}

  buildAccountSeed(): AccountSeed {
    return buildFixtureSeed(this.email, this.kind);
  }

  changePassword(password: string): Promise<void> {
    return requestJson(`${this.accountUrl}/password`, { password });
  }

  /** Creates the mailboxes that are missing, and resolves to the Message-ID. */
  async addMessage(seed: MessageSeed, mailboxes = ['INBOX']): Promise<string> {
    const { messageId, date, rawMessage } = await buildMessage(seed, this.email);
    await requestJson(`${this.accountUrl}/messages`, {
      rawMessage: rawMessage.toString('base64'),
      mailboxes,
      receivedAt: date,
      seen: seed.seen,
      flagged: seed.flagged,
    });
    return messageId;
  }

  listMessages(mailbox = 'INBOX'): Promise<{ subject: string; seen: boolean; flagged: boolean }[]> {
    return requestJson(`${this.accountUrl}/messages?mailbox=${encodeURIComponent(mailbox)}`);
  }

  async listSubjects(mailbox = 'INBOX'): Promise<string[]> {
    return (await this.listMessages(mailbox)).map((message) => message.subject);
  }
}

/** The controls of a running dev gateway. */
export class Gateway {
  constructor(readonly url: string) {}

  async createFixtureUser(kind: FixtureKind): Promise<FixtureUser> {
    const email = `user-${randomUUID().slice(0, 8)}@${FIXTURE_DOMAINS[kind]}`;
    await requestJson(`${this.url}/dev/accounts`, { email, kind });
    return this.getFixtureUser(email, kind);
  }

  getFixtureUser(email: string, kind: FixtureKind): FixtureUser {
    return new FixtureUser(`${this.url}/dev/accounts/${email}`, email, kind);
  }

  resetDemoMail(): Promise<void> {
    return requestJson(`${this.url}/dev/reset`, {});
  }

  deliverDemoMail(): Promise<void> {
    return requestJson(`${this.url}/dev/deliver`, {});
  }

  /** Applies to the OAuth access tokens that are issued from now on. */
  setTokenLifetime(seconds: number): Promise<void> {
    return requestJson(`${this.url}/dev/oauth/token-lifetime`, { seconds });
  }

  /** The refresh token stays valid. */
  expireAccessTokens(email: string): Promise<void> {
    return requestJson(`${this.url}/dev/oauth/expire`, { email });
  }

  revokeAccess(email: string): Promise<void> {
    return requestJson(`${this.url}/dev/oauth/revoke`, { email });
  }
}
