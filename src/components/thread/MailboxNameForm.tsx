import { useState, type ReactElement } from 'react';

import { Button } from '../Button';
import { TextField } from '../TextField';

interface MailboxNameFormProps {
  noun: 'label' | 'folder';
  initialName?: string;
  onSubmit(name: string): void;
}

const MAX_NAME_LENGTH = 100;
/** IMAP reserves "%" and "*" as wildcards, and most servers use "/" to nest mailboxes. */
const RESERVED_CHARACTERS = /[%*/\\]/;

function validateName(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (RESERVED_CHARACTERS.test(name)) return 'A name can’t contain / \\ % or *.';
  if (name.toUpperCase() === 'INBOX') return 'That name belongs to your inbox. Choose another.';
  return null;
}

export function MailboxNameForm({
  noun,
  initialName = '',
  onSubmit,
}: MailboxNameFormProps): ReactElement {
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.replace(/\s+/g, ' ').trim();
  const error = validateName(name);

  function submitName(): void {
    setIsSubmitted(true);
    if (error === null) onSubmit(name);
  }

  return (
    <>
      <TextField
        label={noun === 'label' ? 'Label name' : 'Folder name'}
        value={text}
        error={isSubmitted ? error : null}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button label={`Create ${noun}`} onPress={submitName} />
    </>
  );
}
