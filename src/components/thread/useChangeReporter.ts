import { useMemo } from 'react';

import type { Undoable } from '@/sync/actions/threadActions';

import { useToast } from '../overlay/ToastProvider';
import type { Toast } from '../overlay/ToastView';

export interface ChangeReporter {
  /** Runs `change`. If it throws, tells the user and resolves to false. */
  runAndReport(change: () => Promise<boolean>): Promise<boolean>;
  /** Shows `toast`, with an Undo button if `undoable` is given. */
  showResultToast(toast: Toast, undoable?: Undoable): void;
}

export function useChangeReporter(): ChangeReporter {
  const showToast = useToast();

  return useMemo(() => {
    async function runAndReport(change: () => Promise<boolean>): Promise<boolean> {
      try {
        return await change();
      } catch (error) {
        console.error('A change to the mail store failed.', error);
        showToast({ message: 'That didn’t work. Nothing changed, so try again.', isError: true });
        return false;
      }
    }

    function showResultToast(toast: Toast, undoable?: Undoable): void {
      const action = undoable && {
        label: 'Undo',
        onPress: () => runAndReport(() => undoable.undo().then(() => true)),
      };
      showToast({ ...toast, action });
    }

    return { runAndReport, showResultToast };
  }, [showToast]);
}
