import type { Mailbox } from '@/db/schema/mailboxes';

import { buildFolderTree } from './folderTree';

function buildMailbox(path: string, overrides: Partial<Mailbox> = {}) {
  const parentPath = path.split('/').slice(0, -1).join('/') || null;
  return {
    accountId: 'a',
    path,
    parentPath,
    role: 'FOLDER',
    isSelectable: true,
    ...overrides,
  } as Mailbox;
}

function listNodes(mailboxes: Mailbox[]) {
  return buildFolderTree(mailboxes).map(({ mailbox, depth }) => [mailbox.path, depth]);
}

describe('buildFolderTree', () => {
  it('nests folders under an unselectable container', () => {
    const mailboxes = [
      buildMailbox('Projects', { isSelectable: false }),
      buildMailbox('Projects/2026'),
      buildMailbox('Projects/2026/Q1'),
    ];

    expect(listNodes(mailboxes)).toEqual([
      ['Projects', 0],
      ['Projects/2026', 1],
      ['Projects/2026/Q1', 2],
    ]);
  });

  it('does not indent the folders under the Inbox', () => {
    const mailboxes = [buildMailbox('INBOX', { role: 'INBOX' }), buildMailbox('INBOX/Bills')];

    expect(listNodes(mailboxes)).toEqual([['INBOX/Bills', 0]]);
  });

  it('omits a container that holds only mailboxes with a role', () => {
    const mailboxes = [
      buildMailbox('[Gmail]', { isSelectable: false }),
      buildMailbox('[Gmail]/Trash', { role: 'TRASH' }),
    ];

    expect(listNodes(mailboxes)).toEqual([]);
  });
});
