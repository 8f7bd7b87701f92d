import type { components } from './schema';

export type Schemas = components['schemas'];

export type MessageSummary = Schemas['MessageSummary'];
export type MessageFlags = Schemas['MessageFlags'];
export type MailboxInfo = Schemas['MailboxInfo'];
export type MailboxChanges = Schemas['MailboxChanges'];
export type MailboxSyncRequest = Schemas['MailboxSyncRequest'];
export type SyncResponse = Schemas['SyncResponse'];
export type ServerAction = Schemas['ActionsRequest']['actions'][number];
export type ServerActionResult = Schemas['ActionResult'];

export interface ServerLocation {
  mailbox: string;
  uidValidity: number;
  uid: string;
}
