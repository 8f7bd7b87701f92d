import {
  Archive,
  FolderInput,
  Inbox,
  Mail,
  MailOpen,
  OctagonAlert,
  Star,
  StarOff,
  Tag,
  Trash2,
  type LucideIcon,
} from 'lucide-react-native';

import type { ThreadListItem } from '@/lib/mailTypes';

import type { ThreadCommands, ThreadSource } from './useThreadCommands';

export interface ThreadAction {
  label: string;
  icon: LucideIcon;
  run(): Promise<boolean>;
}

/** A null action does not apply to the list. */
export type ThreadActionSet = {
  archive: ThreadAction | null;
  moveToInbox: ThreadAction | null;
  remove: ThreadAction;
  star: ThreadAction;
  label: ThreadAction;
  seen: ThreadAction;
  move: ThreadAction;
  spam: ThreadAction | null;
};

/** Names the actions that swipes, screen readers and multi-select offer for `items`. */
export function getThreadActions(
  commands: ThreadCommands,
  items: ThreadListItem[],
  source: ThreadSource,
): ThreadActionSet {
  const view = source && 'view' in source ? source.view : undefined;
  const isOutgoing = view === 'sent' || view === 'drafts';
  const isFiled = view === 'archive' || view === 'trash' || view === 'spam';
  const isStarred = items.every((item) => item.isStarred);
  const isUnread = items.some((item) => item.unreadCount > 0);

  return {
    archive:
      isOutgoing || isFiled
        ? null
        : { label: 'Archive', icon: Archive, run: () => commands.archive(items) },
    moveToInbox:
      isFiled || view === 'mailbox'
        ? { label: 'To Inbox', icon: Inbox, run: () => commands.moveToInbox(items) }
        : null,
    remove: { label: 'Delete', icon: Trash2, run: () => commands.remove(items) },
    star: {
      label: isStarred ? 'Unstar' : 'Star',
      icon: isStarred ? StarOff : Star,
      run: () => commands.setStarred(items, !isStarred),
    },
    label: { label: 'Label', icon: Tag, run: () => commands.label(items) },
    seen: {
      label: isUnread ? 'Mark as read' : 'Mark as unread',
      icon: isUnread ? MailOpen : Mail,
      run: () => commands.setSeen(items, isUnread),
    },
    move: { label: 'Move to folder', icon: FolderInput, run: () => commands.move(items) },
    spam: isOutgoing
      ? null
      : {
          label: view === 'spam' ? 'Not spam' : 'Move to Spam',
          icon: OctagonAlert,
          run: () => commands.setSpam(items, view !== 'spam'),
        },
  };
}
