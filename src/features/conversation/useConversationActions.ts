import { useRouter } from 'expo-router';
import {
  Archive,
  FolderInput,
  Forward,
  ImageOff,
  Inbox,
  Mail,
  OctagonAlert,
  ShieldCheck,
  Star,
  Tag,
  Trash2,
  type LucideIcon,
} from 'lucide-react-native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useThreadCommands } from '@/components/thread/useThreadCommands';
import type { ThreadMessage } from '@/db/threads';
import { useGoBack } from '@/hooks/useGoBack';
import { useMailboxes } from '@/hooks/useMailboxes';
import type { ThreadListItem } from '@/lib/mailTypes';
import { runInBackground } from '@/sync/context';

import { useRemoteImageSender } from './body/useRemoteImageSender';
import { FULL_ACTION_BAR_MIN_WIDTH } from './layout';

interface ConversationAction {
  label: string;
  icon: LucideIcon;
  isActive?: boolean;
  run(): void;
}

export interface ConversationActions {
  barActions: ConversationAction[];
  openMenu(): void;
  openComposer(mode: 'reply' | 'replyAll' | 'forward'): void;
  editDraft(): void;
}

/** `mailboxId` is the mailbox whose list the thread was opened from. */
export function useConversationActions(
  thread: ThreadListItem,
  message: ThreadMessage,
  mailboxId: string | undefined,
): ConversationActions {
  const router = useRouter();
  const goBack = useGoBack();
  const { choose } = useDialogs();
  const commands = useThreadCommands(mailboxId === undefined ? undefined : { mailboxId });
  const imageSender = useRemoteImageSender(message);
  const { data: mailboxes = [] } = useMailboxes(thread.accountId);
  const hasFullBar = useWindowDimensions().width >= FULL_ACTION_BAR_MIN_WIDTH;
  const [isLeaving, setIsLeaving] = useState(false);

  const items = [thread];
  const isArchivable = mailboxes.some(
    ({ id, role }) => thread.mailboxIds.includes(id) && (role === 'INBOX' || role === 'FOLDER'),
  );

  function openComposer(mode: 'reply' | 'replyAll' | 'forward'): void {
    router.navigate({ pathname: '/compose', params: { mode, messageId: message.id } });
  }

  function editDraft(): void {
    router.navigate({ pathname: '/compose', params: { serverDraftMessageId: message.id } });
  }

  /** Builds an action that returns to the list, unless the user cancels it. */
  function buildLeavingAction(
    label: string,
    icon: LucideIcon,
    command: (items: ThreadListItem[]) => Promise<boolean>,
  ): ConversationAction {
    async function runAndLeave(): Promise<void> {
      // A second tap would leave the list as well.
      if (isLeaving) return;
      setIsLeaving(true);
      if (await command(items)) goBack();
      else setIsLeaving(false);
    }
    return { label, icon, run: () => void runAndLeave() };
  }

  const archive = isArchivable
    ? buildLeavingAction('Archive', Archive, commands.archive)
    : buildLeavingAction('Move to Inbox', Inbox, commands.moveToInbox);
  const remove = buildLeavingAction('Delete', Trash2, commands.remove);
  const label = { label: 'Label', icon: Tag, run: () => void commands.label(items) };
  const forward = { label: 'Forward', icon: Forward, run: () => openComposer('forward') };
  const star = {
    label: thread.isStarred ? 'Unstar' : 'Star',
    icon: Star,
    isActive: thread.isStarred,
    run: () => void commands.setStarred(items, !thread.isStarred),
  };
  const stopImages = {
    label: 'Stop loading this sender’s images',
    icon: ImageOff,
    run: () => runInBackground(imageSender.setIsAllowed(false)),
  };

  const menuActions: ConversationAction[] = [
    ...(hasFullBar ? [] : [forward, label]),
    buildLeavingAction('Mark as unread', Mail, () => commands.setSeen(items, false)),
    buildLeavingAction('Move', FolderInput, commands.move),
    message.isSpam
      ? buildLeavingAction('Not spam', ShieldCheck, () => commands.setSpam(items, false))
      : buildLeavingAction('Move to Spam', OctagonAlert, () => commands.setSpam(items, true)),
    ...(imageSender.isAllowed ? [stopImages] : []),
  ];

  function openMenu(): void {
    const choices = menuActions.map((action) => ({ ...action, value: action }));
    void choose({ title: 'Conversation', choices }).then((action) => action?.run());
  }

  return {
    barActions: hasFullBar ? [archive, remove, label, star, forward] : [archive, remove, star],
    openMenu,
    openComposer,
    editDraft,
  };
}
