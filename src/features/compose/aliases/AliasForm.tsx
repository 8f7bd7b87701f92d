import { useForm } from '@tanstack/react-form';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { includesEmail, isValidEmail } from '@/lib/addresses';
import { extractEmail } from '@/lib/compose/recipients';
import type { Identity } from '@/lib/compose/types';
import { runInBackground } from '@/sync/context';

export interface AliasValues {
  name: string;
  email: string;
}

interface AliasFormProps {
  initialValues: AliasValues;
  /** The account's other addresses, which the alias may not repeat. */
  otherIdentities: Identity[];
  onSave(values: AliasValues): Promise<void>;
  onRemove?(): void;
}

function createAliasSchema(otherIdentities: Identity[]) {
  return object({
    name: string().trim().required('Enter the name that people will see.'),
    email: string()
      .defined()
      .test('valid', 'Enter an address like name@example.com.', (text) =>
        isValidEmail(extractEmail(text)),
      )
      .test(
        'unique',
        'This account already has that address.',
        (text) => !includesEmail(otherIdentities, extractEmail(text)),
      ),
  });
}

export function AliasForm({
  initialValues,
  otherIdentities,
  onSave,
  onRemove,
}: AliasFormProps): ReactElement {
  const emailRef = useRef<TextInput>(null);
  const form = useForm({
    defaultValues: initialValues,
    validators: { onSubmitAsync: createAliasSchema(otherIdentities) },
    onSubmit: ({ value }) => onSave({ name: value.name.trim(), email: extractEmail(value.email) }),
  });

  function submitForm(): void {
    if (!form.state.isSubmitting) runInBackground(form.handleSubmit());
  }

  return (
    <>
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Display name"
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            maxLength={200}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={field.handleChange}
            onSubmitEditing={() => emailRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="email">
        {(field) => (
          <TextField
            ref={emailRef}
            label="Address"
            placeholder="name@example.com"
            value={field.state.value}
            error={field.state.meta.errors[0]?.message}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={field.handleChange}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <Button label="Save" onPress={submitForm} />
      {onRemove && <Button label="Remove alias" variant="dangerTinted" onPress={onRemove} />}
    </>
  );
}
