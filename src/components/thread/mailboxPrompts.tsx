import { Folder, FolderPlus, Tag } from 'lucide-react-native';

import { getAccount } from '@/db/accounts';
import { listMailboxes } from '@/db/mailboxes';
import type { ThreadListItem } from '@/lib/mailTypes';
import { updateAccount } from '@/sync/accounts';
import { createMailbox } from '@/sync/actions/createMailbox';
import type { MailContext } from '@/sync/context';

import type { Dialogs } from '../overlay/DialogProvider';
import { hasLabel, listAccountIds, listMailboxOptions } from './mailboxOptions';
import { MailboxPicker, type MailboxOption } from './MailboxPicker';

const ARCHIVE_NAME = 'Archive';

/** The returned option is checked if every one of `items` already has that label. */
export async function promptForLabel(
  { db }: MailContext,
  dialogs: Dialogs,
  items: ThreadListItem[],
): Promise<MailboxOption | null> {
  const options = listMailboxOptions(await listMailboxes(db), listAccountIds(items)).map(
    (option) => ({ ...option, isChecked: items.every((item) => hasLabel(item, option)) }),
  );
  return dialogs.present<MailboxOption>({
    title: 'Label',
    renderContent: (resolve) => (
      <MailboxPicker noun="label" icon={Tag} options={options} onPick={resolve} />
    ),
  });
}

export async function promptForDestination(
  { db }: MailContext,
  dialogs: Dialogs,
  items: ThreadListItem[],
): Promise<MailboxOption | null> {
  const options = listMailboxOptions(await listMailboxes(db), listAccountIds(items));
  return dialogs.present<MailboxOption>({
    title: 'Move to',
    renderContent: (resolve) => (
      <MailboxPicker noun="folder" icon={Folder} options={options} onPick={resolve} />
    ),
  });
}

/** Asks the user to create or pick the account's Archive. Returns false if they decline. */
export async function promptForArchiveMailbox(
  context: MailContext,
  dialogs: Dialogs,
  accountId: string,
): Promise<boolean> {
  const account = await getAccount(context.db, accountId);
  const options = listMailboxOptions(await listMailboxes(context.db), [accountId]);

  const choice = await dialogs.choose<MailboxOption>({
    title: `${account.shortName} has no Archive folder`,
    message:
      options.length > 0
        ? 'Create one, or pick the folder where archived mail should go.'
        : 'Create one to keep your archived mail in.',
    choices: [
      { value: { name: ARCHIVE_NAME }, label: `Create “${ARCHIVE_NAME}”`, icon: FolderPlus },
      ...options.map((option) => ({
        value: option,
        label: option.name,
        detail: option.location,
        icon: Folder,
      })),
    ],
    cancelLabel: 'Cancel',
  });
  if (choice === null) return false;

  if (choice.mailboxId === undefined)
    await createMailbox(context, accountId, choice.name, 'ARCHIVE');
  else await updateAccount(context, accountId, { archiveMailboxId: choice.mailboxId });
  return true;
}
