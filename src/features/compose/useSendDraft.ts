import { useRouter } from 'expo-router';
import { Clock, Send } from 'lucide-react-native';
import { useRef } from 'react';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import { promptForArchiveMailbox } from '@/components/thread/mailboxPrompts';
import { findMessage, listMessageStatesInThreads } from '@/db/messages';
import type { Draft } from '@/db/schema/drafts';
import { getThreadDetail } from '@/db/threads';
import { useMailContext } from '@/hooks/useMailContext';
import type { DraftContent } from '@/lib/compose/types';
import { listAccountsWithoutArchive } from '@/sync/actions/threadActions';
import { runInBackground } from '@/sync/context';
import type { Autosaver } from '@/sync/drafts/autosaver';
import { queueDraft, UNDO_SEND_WINDOW_MS, withdrawDraft } from '@/sync/outbox/outboxCommands';

import { SAVE_FAILURE_TOAST } from './useAutosave';
import type { SendOptions } from './useComposeForm';

/** Returns the form's submit handler. `onQueued` closes the screen. */
export function useSendDraft(
  draft: Draft,
  autosaver: Autosaver,
  onQueued: (options: SendOptions) => void,
): (content: DraftContent, options: SendOptions) => Promise<void> {
  const context = useMailContext();
  const router = useRouter();
  const dialogs = useDialogs();
  const showToast = useToast();
  const hasAskedAboutSubject = useRef(false);

  async function confirmSubject(subject: string): Promise<boolean> {
    if (subject.trim() !== '' || hasAskedAboutSubject.current) return true;
    hasAskedAboutSubject.current = true;
    return dialogs.confirm({
      title: 'Send without a subject?',
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
    });
  }

  /** Returns the thread's current messages, or null if the user declines to pick a mailbox. */
  async function prepareArchive(): Promise<string[] | null> {
    const original =
      draft.replyToMessageId && (await findMessage(context.db, draft.replyToMessageId));
    const detail = original && (await getThreadDetail(context.db, original.threadId));
    if (!detail) return [];
    const { threadIds } = detail.item;
    for (const account of await listAccountsWithoutArchive(context, threadIds)) {
      if (!(await promptForArchiveMailbox(context, dialogs, account.id))) return null;
    }
    return (await listMessageStatesInThreads(context.db, threadIds)).map(({ id }) => id);
  }

  async function undoSend(): Promise<void> {
    if (await withdrawDraft(context, { id: draft.id, unconfirmedSince: null })) {
      router.push({ pathname: '/compose', params: { draftId: draft.id } });
    } else {
      showToast({ message: 'Too late to undo. It’s on its way.', icon: Send });
    }
  }

  return async (content, options) => {
    if (!(await confirmSubject(content.subject))) return;
    try {
      const archiveMessageIds = options.shouldArchive ? await prepareArchive() : [];
      if (archiveMessageIds === null) return;
      autosaver.schedule(content);
      await autosaver.flush();
      await queueDraft(context, draft.id, archiveMessageIds);
      await autosaver.stop();
    } catch (error) {
      showToast(SAVE_FAILURE_TOAST);
      throw error;
    }

    context.services.system.playHaptic('success');
    onQueued(options);
    const isOnline = context.services.isOnline.getValue();
    showToast({
      message: isOnline ? 'Sending…' : 'Sends when you’re back online',
      icon: isOnline ? Send : Clock,
      action: { label: 'Undo', onPress: () => runInBackground(undoSend()) },
      durationMs: UNDO_SEND_WINDOW_MS,
    });
  };
}
