import { useRouter } from 'expo-router';
import { ArrowRight, CircleUserRound, Pencil, X } from 'lucide-react-native';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { isValidEmail } from '@/lib/addresses';
import {
  deduplicateRecipients,
  formatRecipient,
  isRecipientInputComplete,
  parseRecipients,
} from '@/lib/compose/recipients';
import { RECIPIENT_FIELDS, type RecipientField } from '@/lib/compose/types';
import type { Address } from '@/lib/mailTypes';

import type { ComposeForm } from './useComposeForm';

export const RECIPIENT_LABELS: Record<RecipientField, string> = { to: 'To', cc: 'Cc', bcc: 'Bcc' };

const DETAILS_CHOICE = { value: 'details', label: 'View details', icon: CircleUserRound } as const;

function appendRecipients(form: ComposeForm, field: RecipientField, added: Address[]): void {
  form.setFieldValue(field, (current) => deduplicateRecipients([...current, ...added]));
}

/** Turns the text typed in `field` into chips. */
export function commitTypedText(form: ComposeForm, field: RecipientField): void {
  const text = form.state.values.typedText[field];
  if (text === '') return;
  appendRecipients(form, field, parseRecipients(text));
  form.setFieldValue(`typedText.${field}`, '');
}

interface RecipientEditor {
  changeText(text: string): void;
  selectSuggestion(recipient: Address): void;
  removeLastRecipient(): void;
  /** Resolves to true if the recipient became text again, which the field should then focus. */
  showRecipientMenu(recipient: Address): Promise<boolean>;
}

export function useRecipientEditor(form: ComposeForm, field: RecipientField): RecipientEditor {
  const dialogs = useDialogs();
  const router = useRouter();
  const setText = (text: string): void => form.setFieldValue(`typedText.${field}`, text);

  return {
    changeText(text) {
      setText(text);
      if (isRecipientInputComplete(text)) commitTypedText(form, field);
    },

    selectSuggestion(recipient) {
      appendRecipients(form, field, [recipient]);
      setText('');
    },

    removeLastRecipient: () => form.setFieldValue(field, (current) => current.slice(0, -1)),

    async showRecipientMenu(recipient) {
      const isValid = isValidEmail(recipient.email);
      const address = recipient.name ? recipient.email : undefined;
      const choice = await dialogs.choose<RecipientField | 'details' | 'edit' | 'remove'>({
        title: recipient.name ?? recipient.email,
        message: isValid ? address : 'This isn’t an email address.',
        choices: [
          ...(isValid ? [DETAILS_CHOICE] : []),
          { value: 'edit', label: 'Edit', icon: Pencil },
          ...RECIPIENT_FIELDS.filter((other) => isValid && other !== field).map((other) => ({
            value: other,
            label: `Move to ${RECIPIENT_LABELS[other]}`,
            icon: ArrowRight,
          })),
          { value: 'remove', label: 'Remove', icon: X, isDestructive: true },
        ],
      });
      if (choice === null) return false;
      if (choice === 'details') {
        const params = { email: recipient.email, name: recipient.name ?? undefined };
        router.push({ pathname: '/sender', params });
        return false;
      }

      form.setFieldValue(field, (current) =>
        current.filter(({ email }) => email !== recipient.email),
      );
      if (choice === 'edit') {
        commitTypedText(form, field);
        setText(formatRecipient(recipient));
      } else if (choice !== 'remove') {
        appendRecipients(form, choice, [recipient]);
      }
      return choice === 'edit';
    },
  };
}
