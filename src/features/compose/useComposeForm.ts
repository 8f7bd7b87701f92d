import { useForm } from '@tanstack/react-form';
import { useState } from 'react';

import type { DraftContent } from '@/lib/compose/types';

import { findSendErrors, toComposeValues, toDraftContent } from './composeValues';

export interface SendOptions {
  shouldArchive: boolean;
}

interface SubmitHandlers {
  onSend(content: DraftContent, options: SendOptions): Promise<void>;
  onInvalid(message: string): void;
}

const DEFAULT_SEND_OPTIONS: SendOptions = { shouldArchive: false };

export type ComposeForm = ReturnType<typeof useComposeForm>;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- The form's type has twelve inferred parameters.
export function useComposeForm(
  initialContent: DraftContent,
  { onSend, onInvalid }: SubmitHandlers,
) {
  const [defaultValues] = useState(() => toComposeValues(initialContent));
  return useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmitMeta: DEFAULT_SEND_OPTIONS,
    validators: { onSubmit: ({ value }) => findSendErrors(toDraftContent(value)) },
    onSubmit: ({ value, meta }) => onSend(toDraftContent(value), meta),
    onSubmitInvalid: ({ formApi }) =>
      onInvalid(Object.values(formApi.state.errorMap.onSubmit ?? {}).join(' ')),
  });
}
