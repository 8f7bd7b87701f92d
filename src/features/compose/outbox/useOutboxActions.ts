import { useRouter } from 'expo-router';
import { Send } from 'lucide-react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import type { DraftSummary } from '@/db/schema/drafts';
import { useMailContext } from '@/hooks/useMailContext';
import { runInBackground } from '@/sync/context';
import {
  discardOutboxDraft,
  markDraftSent,
  resendDraft,
  retryDraft,
  withdrawDraft,
} from '@/sync/outbox/outboxCommands';

type OutboxActions = Record<'retry' | 'resend' | 'markSent' | 'edit' | 'discard', () => void>;

const ALREADY_SENDING_TOAST = { message: 'It’s already on its way.', icon: Send };

export function useOutboxActions(draft: DraftSummary): OutboxActions {
  const context = useMailContext();
  const router = useRouter();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function confirmAndResend(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Send it again?',
      message: 'If the first one arrived, they’ll get it twice.',
      confirmLabel: 'Send again',
    });
    if (isConfirmed) await resendDraft(context, draft);
  }

  async function confirmAndEdit(): Promise<void> {
    const isConfirmed =
      draft.unconfirmedSince === null ||
      (await dialogs.confirm({
        title: 'This may have been sent',
        message: 'If it arrived and you send an edited version, they’ll get both.',
        confirmLabel: 'Edit anyway',
      }));
    if (!isConfirmed) return;
    if (await withdrawDraft(context, draft)) {
      router.push({ pathname: '/compose', params: { draftId: draft.id } });
    } else {
      showToast(ALREADY_SENDING_TOAST);
    }
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this message?',
      message: 'You can’t undo this.',
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed && !(await discardOutboxDraft(context, draft)))
      showToast(ALREADY_SENDING_TOAST);
  }

  const createHandler = (action: () => Promise<void>) => (): void =>
    runInBackground(
      action().catch((error: unknown) => {
        showToast({ message: 'That didn’t work. Try again.', isError: true });
        throw error;
      }),
    );

  return {
    retry: createHandler(() => retryDraft(context, draft.id)),
    resend: createHandler(confirmAndResend),
    markSent: createHandler(() => markDraftSent(context, draft.id)),
    edit: createHandler(confirmAndEdit),
    discard: createHandler(confirmAndDiscard),
  };
}
