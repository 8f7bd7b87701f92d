import { useEffect, useState } from 'react';

import { useToast } from '@/components/overlay/ToastProvider';
import type { Draft } from '@/db/schema/drafts';
import { useMailContext } from '@/hooks/useMailContext';
import { runInBackground } from '@/sync/context';
import { createAutosaver, type Autosaver } from '@/sync/drafts/autosaver';

import { getEditFingerprint, toDraftContent, type ComposeValues } from './composeValues';
import type { ComposeForm } from './useComposeForm';

export const SAVE_FAILURE_TOAST = {
  message: 'Couldn’t save your draft. Free up some space and try again.',
  isError: true,
};

/** Returns the draft's autosaver, which is flushed when the app or the screen is left. */
export function useAutosaver(draft: Draft): Autosaver {
  const context = useMailContext();
  const showToast = useToast();
  const [autosaver] = useState(() =>
    createAutosaver(context, draft, () => showToast(SAVE_FAILURE_TOAST)),
  );

  useEffect(() => {
    const flushChanges = (): void => runInBackground(autosaver.flush());
    const unsubscribe = context.services.isForeground.subscribe(flushChanges);
    return () => {
      unsubscribe();
      flushChanges();
    };
  }, [autosaver, context]);

  return autosaver;
}

export function isEdited(form: ComposeForm): boolean {
  const { defaultValues = form.state.values } = form.options;
  return getEditFingerprint(form.state.values) !== getEditFingerprint(defaultValues);
}

/** Schedules a save for every change, starting with the user's first edit. */
export function useAutosave(form: ComposeForm, autosaver: Autosaver): void {
  useEffect(() => {
    let previousValues: ComposeValues = form.state.values;
    const subscription = form.store.subscribe(() => {
      const { values } = form.state;
      if (values === previousValues) return;
      previousValues = values;
      if (autosaver.hasChanges() || isEdited(form)) autosaver.schedule(toDraftContent(values));
    });
    return () => subscription.unsubscribe();
  }, [form, autosaver]);
}
