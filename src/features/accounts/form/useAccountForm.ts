import { evaluate, useForm, useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState, type RefCallback } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useToast } from '@/components/overlay/ToastProvider';
import { DuplicateAccountError } from '@/sync/accounts';

import {
  FIELD_PATHS,
  normalizeValues,
  validateValues,
  type AccountValues,
  type FieldErrors,
  type FieldPath,
  type InputRules,
} from './accountValues';

export interface AccountForm {
  values: AccountValues;
  /** Empty until the first submission. */
  errors: FieldErrors;
  isDirty: boolean;
  isSubmitting: boolean;
  setValue<Name extends keyof AccountValues>(name: Name, value: AccountValues[Name]): void;
  /** Returns the `ref` for the field's input. */
  registerField(path: FieldPath): RefCallback<TextInput>;
  focusField(path: FieldPath): void;
  submit(): void;
}

interface AccountFormOptions {
  defaultValues: AccountValues;
  getRules(values: AccountValues): InputRules;
  /** Receives normalized values that passed validation. */
  onSubmit(values: AccountValues): Promise<void>;
}

export function useAccountForm({
  defaultValues,
  getRules,
  onSubmit,
}: AccountFormOptions): AccountForm {
  const showToast = useToast();
  const [inputByPath] = useState(() => new Map<FieldPath, TextInput | null>());
  const findErrors = (values: AccountValues): FieldErrors =>
    validateValues(values, getRules(values));
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onSubmit: ({ value }) => Object.values(findErrors(value))[0] },
    onSubmit: ({ value }) => {
      Keyboard.dismiss();
      return onSubmit(normalizeValues(value, getRules(value)));
    },
  });
  const { values, submissionAttempts, isSubmitting } = useStore(form.store, (state) => state);

  const errors = submissionAttempts > 0 ? findErrors(values) : {};
  const focusField = (path: FieldPath): void => inputByPath.get(path)?.focus();

  // Focus scrolls the field into view, so that its error is never outside the screen.
  const focusFirstInvalidField = useEffectEvent(() => {
    const path = FIELD_PATHS.find((candidate) => errors[candidate]);
    if (path) focusField(path);
  });
  useEffect(() => focusFirstInvalidField(), [submissionAttempts]);

  function showSubmitError(error: unknown): void {
    const message =
      error instanceof DuplicateAccountError
        ? 'Another account already uses this login.'
        : 'Couldn’t save this account. Try again.';
    showToast({ message, isError: true });
  }

  return {
    values,
    errors,
    isDirty: !evaluate(values, defaultValues),
    isSubmitting,
    setValue: (name, value) => form.setFieldValue(name, value as never),
    registerField: (path) => (input) => void inputByPath.set(path, input),
    focusField,
    submit() {
      if (form.state.isSubmitting) return;
      form.handleSubmit().catch(showSubmitError);
    },
  };
}
