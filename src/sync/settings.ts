import type { Settings } from '@/db/schema/settings';
import { saveSettings } from '@/db/settings';

import type { MailContext } from './context';

export async function updateSettings(
  context: MailContext,
  changes: Partial<Settings>,
): Promise<void> {
  await saveSettings(context.db, changes);
  context.changes.emit('settings');
  if ('mergeDuplicates' in changes) context.changes.emit('mail');
}
