import type { Address } from '../mailTypes';

export const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'] as const;

export type RecipientField = (typeof RECIPIENT_FIELDS)[number];

export type Recipients = Record<RecipientField, Address[]>;

/** An address that an account can send from: its own, or an alias. */
export interface Identity {
  accountId: string;
  /** Null for the account's own address. */
  aliasId: string | null;
  name: string;
  email: string;
  isDefault: boolean;
}

export interface DraftAttachment {
  id: string;
  filename: string;
  mimeType: string;
  sizeBytes: number;
  /** Null until the attachment named by `sourceAttachmentId` is downloaded. */
  path: string | null;
  sourceAttachmentId: string | null;
  isReduced: boolean;
}

/** The original of a reply or forward, with its attribution, as it follows the signature. */
export interface Quote {
  text: string;
  html: string | null;
  hasRemoteContent: boolean;
  /** True if `text` quotes only the snippet, because the body could not be downloaded. */
  isPartial?: boolean;
}

export type ComposeMode = 'new' | 'reply' | 'replyAll' | 'forward';

/** Everything that the Compose form edits. */
export interface DraftContent extends Recipients {
  mode: ComposeMode;
  accountId: string;
  sender: Address;
  subject: string;
  body: string;
  signature: string;
  quote: Quote | null;
  attachments: DraftAttachment[];
}
