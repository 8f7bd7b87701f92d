import { evaluate, useForm, useStore } from '@tanstack/react-form';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/overlay/ToastProvider';
import { DuplicateAccountError } from '@/sync/accounts';

import {
  normalizeValues,
  validateValues,
  type AccountValues,
  type FieldErrors,
  type InputRules,
} from './accountValues';

export interface AccountForm {
  values: AccountValues;
  /** Empty until the first submission. */
  errors: FieldErrors;
  isDirty: boolean;
  isSubmitting: boolean;
  setValue<Name extends keyof AccountValues>(name: Name, value: AccountValues[Name]): void;
  submit(): void;
}

interface AccountFormOptions {
  defaultValues: AccountValues;
  rules: InputRules;
  /** Receives normalized values that passed validation. */
  onSubmit(values: AccountValues): Promise<void>;
}

export function useAccountForm({
  defaultValues,
  rules,
  onSubmit,
}: AccountFormOptions): AccountForm {
  const showToast = useToast();
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onSubmit: ({ value }) => Object.values(validateValues(value, rules))[0] },
    onSubmit: ({ value }) => onSubmit(normalizeValues(value, rules)),
  });
  const { values, submissionAttempts, isSubmitting } = useStore(form.store, (state) => state);

  function showSubmitError(error: unknown): void {
    const message =
      error instanceof DuplicateAccountError
        ? 'Another account already uses this login.'
        : 'Couldn’t save this account. Try again.';
    showToast({ message, isError: true });
  }

  return {
    values,
    errors: submissionAttempts > 0 ? validateValues(values, rules) : {},
    isDirty: !evaluate(values, defaultValues),
    isSubmitting,
    setValue: (name, value) => form.setFieldValue(name, value as never),
    submit() {
      if (form.state.isSubmitting) return;
      Keyboard.dismiss();
      form.handleSubmit().catch(showSubmitError);
    },
  };
}
