import { FilePen, Trash2 } from 'lucide-react-native';
import { useRef } from 'react';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import { useMailContext } from '@/hooks/useMailContext';
import { runInBackground } from '@/sync/context';
import type { Autosaver } from '@/sync/drafts/autosaver';
import { deleteLocalDraft, discardDraft, saveDraft } from '@/sync/drafts/draftCommands';
import type { OpenedDraft } from '@/sync/drafts/openDraft';

import { toDraftContent } from './composeValues';
import { isEdited, SAVE_FAILURE_TOAST } from './useAutosave';
import type { ComposeForm } from './useComposeForm';
import type { DraftAttachments } from './useDraftAttachments';

/** Returns a function that closes the screen, asking first if there is anything to keep. */
export function useCloseDraft(
  { draft, isStored }: OpenedDraft,
  form: ComposeForm,
  autosaver: Autosaver,
  attachments: DraftAttachments,
  onClose: () => void,
): () => void {
  const context = useMailContext();
  const dialogs = useDialogs();
  const showToast = useToast();
  const isClosing = useRef(false);

  async function askAndClose(): Promise<void> {
    const choice = await dialogs.choose({
      title: 'Keep this draft?',
      choices: [
        { value: 'save', label: 'Save draft', icon: FilePen },
        { value: 'discard', label: 'Discard draft', icon: Trash2, isDestructive: true },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === null) return;

    if (choice === 'save') {
      await attachments.waitForImports();
      autosaver.schedule(toDraftContent(form.state.values));
      await autosaver.flush();
      await saveDraft(context, draft.id);
      showToast({ message: 'Saved to Drafts', icon: FilePen });
    } else {
      await autosaver.stop();
      await discardDraft(context, draft);
    }
    onClose();
  }

  async function closeDraft(): Promise<void> {
    if (attachments.isAdding) {
      await askAndClose();
    } else if (!isStored && !isEdited(form)) {
      await autosaver.stop();
      await deleteLocalDraft(context, draft.id);
      onClose();
    } else if (isStored && draft.saveState !== 'AUTOSAVED' && !autosaver.hasChanges()) {
      onClose();
    } else {
      await askAndClose();
    }
  }

  async function closeOnce(): Promise<void> {
    if (isClosing.current) return;
    isClosing.current = true;
    try {
      await closeDraft();
    } catch (error) {
      showToast(SAVE_FAILURE_TOAST);
      throw error;
    } finally {
      isClosing.current = false;
    }
  }

  return () => runInBackground(closeOnce());
}
