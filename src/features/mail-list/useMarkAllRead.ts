import { CheckCheck } from 'lucide-react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useChangeReporter } from '@/components/thread/useChangeReporter';
import { useMailContext } from '@/hooks/useMailContext';
import { formatQuantity } from '@/lib/formatQuantity';
import type { ThreadListSelector } from '@/lib/mailTypes';
import {
  countUnreadThreads,
  MARK_ALL_CONFIRMATION_THRESHOLD,
  markAllRead,
} from '@/sync/actions/markAllRead';

/** The returned function resolves to false if the user cancels or the change fails. */
export function useMarkAllRead(
  selector: ThreadListSelector,
  listName: string,
): () => Promise<boolean> {
  const context = useMailContext();
  const dialogs = useDialogs();
  const { runAndReport, showResultToast } = useChangeReporter();

  async function markListRead(): Promise<boolean> {
    const threadCount = await countUnreadThreads(context, selector);
    if (threadCount === 0) {
      showResultToast({ message: 'Nothing unread here', icon: CheckCheck });
      return true;
    }
    if (threadCount > MARK_ALL_CONFIRMATION_THRESHOLD) {
      const isConfirmed = await dialogs.confirm({
        title: `Mark ${formatQuantity(threadCount, 'conversation')} as read?`,
        message: `This covers everything unread in ${listName}, older mail too.`,
        confirmLabel: 'Mark as read',
      });
      if (!isConfirmed) return false;
    }
    const undoable = await markAllRead(context, selector);
    context.services.system.playHaptic('success');
    showResultToast(
      { message: `Marked ${threadCount.toLocaleString()} as read`, icon: CheckCheck },
      undoable,
    );
    return true;
  }

  return () => runAndReport(markListRead);
}
