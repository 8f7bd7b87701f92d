import { createTestHarness } from '@/testing/harness';
import { renderListRoute } from '@/testing/mailList';

import { MailListScreen } from '../MailListScreen';

export function ListRoute() {
  return <MailListScreen onShowFolders={() => {}} />;
}

export async function createInboxes() {
  const harness = createTestHarness();
  const work = await harness.addAccount({ shortName: 'Work' });
  const home = await harness.addAccount({ shortName: 'Home' });
  work.server.addMessage('INBOX', { subject: 'Budget', seen: true, flagged: true });
  work.server.addMessage('INBOX', { subject: 'Roadmap' });
  home.server.addMessage('INBOX', { subject: 'Dinner' });
  await harness.sync();
  return { harness, work, home };
}

export async function renderInboxes() {
  const inboxes = await createInboxes();
  await renderListRoute(ListRoute, inboxes.harness);
  return inboxes;
}
