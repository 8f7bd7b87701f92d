import {
  deleteAccountRow,
  getAccount,
  insertAccount,
  isSameLogin,
  listAccounts,
  setAccountFields,
} from '@/db/accounts';
import type { Queryable } from '@/db/database';
import { getMailbox, INBOX_PATH, insertMailbox, listMailboxes } from '@/db/mailboxes';
import type { Account } from '@/db/schema/accounts';
import { suggestColorIndex, suggestShortName } from '@/lib/accountDefaults';
import type { MailboxRole } from '@/lib/mailTypes';

import type { MailContext } from './context';
import { purgeUnusedCredentials, withIndexedCredential } from './credentialIndex';
import { writeCredential, type Credential, type ServerSettings } from './credentials';
import { changeMailboxRole } from './mailboxList';
import { getAccountDirectories, QUERY_CACHE_KEY } from './storageKeys';
import { resetUids } from './uidValidity';

type ManagedField = 'id' | 'credentialRef' | 'lastSyncAt' | 'syncState' | 'lastError' | 'order';

export type AccountChanges = Partial<Omit<Account, ManagedField>>;

export type NewAccount = AccountChanges &
  ServerSettings &
  Pick<Account, 'displayName' | 'email' | 'capabilities'>;

export class DuplicateAccountError extends Error {
  constructor(existingAccountId: string) {
    super(`Account ${existingAccountId} has the same address or the same login.`);
    this.name = 'DuplicateAccountError';
  }
}

const POP_LOCAL_MAILBOXES: [MailboxRole, string][] = [
  ['SENT', 'Sent'],
  ['DRAFTS', 'Drafts'],
  ['ARCHIVE', 'Archive'],
  ['SPAM', 'Spam'],
  ['TRASH', 'Trash'],
];

const CONNECTION_FIELDS = [
  'incomingHost',
  'incomingPort',
  'incomingSecurity',
  'username',
  'authType',
] as const;

function assertIsUnique(account: NewAccount, others: Account[]): void {
  const duplicate = others.find(
    (other) =>
      other.email.toLowerCase() === account.email.toLowerCase() || isSameLogin(other, account),
  );
  if (duplicate) throw new DuplicateAccountError(duplicate.id);
}

async function insertInitialMailboxes(
  { services }: MailContext,
  tx: Queryable,
  account: Account,
): Promise<void> {
  const addMailbox = (role: MailboxRole, path: string, displayName: string, isLocal: boolean) =>
    insertMailbox(tx, {
      id: services.createUuid(),
      accountId: account.id,
      role,
      path,
      displayName,
      isLocal,
    });
  await addMailbox('INBOX', INBOX_PATH, 'Inbox', false);
  if (account.protocol !== 'POP') return;
  for (const [role, name] of POP_LOCAL_MAILBOXES) await addMailbox(role, name, name, true);
}

function emitAccountChange(context: MailContext): void {
  context.changes.emit('accounts');
  context.changes.emit('mail');
}

/** Stores an account whose login was tested, and requests its first sync. */
export async function addAccount(
  context: MailContext,
  newAccount: NewAccount,
  credential: Credential,
): Promise<Account> {
  const id = context.services.createUuid();
  const credentialRef = `account-${id}`;

  const storeAccount = async () => {
    const others = await listAccounts(context.db);
    assertIsUnique(newAccount, others);
    await writeCredential(context, credentialRef, credential);
    return context.db.transaction(async (tx) => {
      await insertAccount(tx, {
        ...newAccount,
        id,
        credentialRef,
        shortName:
          newAccount.shortName ??
          suggestShortName(
            newAccount.email,
            others.map((other) => other.shortName),
          ),
        colorIndex:
          newAccount.colorIndex ?? suggestColorIndex(others.map((other) => other.colorIndex)),
        order: (others.at(-1)?.order ?? -1) + 1,
      });
      const account = await getAccount(tx, id);
      await insertInitialMailboxes(context, tx, account);
      return account;
    });
  };

  try {
    const account = await withIndexedCredential(context, credentialRef, storeAccount);
    emitAccountChange(context);
    context.syncRequests.emit(id);
    return account;
  } catch (error) {
    await purgeUnusedCredentials(context);
    throw error;
  }
}

/** A new credential or connection setting clears the account's error and requests a sync. */
export async function updateAccount(
  context: MailContext,
  accountId: string,
  changes: AccountChanges,
  credential?: Credential,
): Promise<void> {
  const { db } = context;
  const account = await getAccount(db, accountId);
  const updated = { ...account, ...changes };
  assertIsUnique(
    updated,
    (await listAccounts(db)).filter((other) => other.id !== accountId),
  );
  const isReconnected =
    credential !== undefined || CONNECTION_FIELDS.some((key) => updated[key] !== account[key]);

  if (credential) await writeCredential(context, account.credentialRef, credential);
  await db.transaction(async (tx) => {
    const status = isReconnected ? ({ syncState: 'IDLE', lastError: null } as const) : {};
    await setAccountFields(tx, accountId, { email: updated.email, ...changes, ...status });
    // Another login can have the same UIDVALIDITY, and its UIDs would name other messages.
    if (!isSameLogin(account, updated)) {
      for (const { id } of await listMailboxes(tx, accountId)) await resetUids(tx, id, null);
    }
    if (changes.archiveMailboxId) {
      await changeMailboxRole(tx, await getMailbox(tx, changes.archiveMailboxId), 'ARCHIVE');
    }
  });
  emitAccountChange(context);
  if (isReconnected) context.syncRequests.emit(accountId);
}

export async function reorderAccounts(context: MailContext, accountIds: string[]): Promise<void> {
  await context.db.transaction(async (tx) => {
    for (const [order, id] of accountIds.entries()) await setAccountFields(tx, id, { order });
  });
  emitAccountChange(context);
}

/** Removes the account's rows, files, cached queries and credential. The server keeps its mail. */
export async function deleteAccount(context: MailContext, accountId: string): Promise<void> {
  const { db, services } = context;
  const account = await getAccount(db, accountId);
  for (const extension of context.extensions) {
    await extension.beforeAccountDeletion?.(context, account);
  }
  await deleteAccountRow(db, accountId);
  context.changes.emit('accountDeletion');

  await purgeUnusedCredentials(context);
  await services.storage.removeItem(QUERY_CACHE_KEY);
  for (const path of Object.values(getAccountDirectories(accountId))) {
    await services.files.remove(path);
  }
}
