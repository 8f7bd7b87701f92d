import { useState, type ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/TextField';

interface AutosaveTextFieldProps extends TextFieldProps {
  savedValue: string;
  /** Makes the field required: an empty text shows this message and is not saved. */
  requiredMessage?: string;
  onSave(value: string): void;
}

export function AutosaveTextField({
  savedValue,
  requiredMessage,
  onSave,
  ...props
}: AutosaveTextFieldProps): ReactElement {
  const [text, setText] = useState(savedValue);

  function changeText(newText: string): void {
    setText(newText);
    if (newText.trim() || !requiredMessage) onSave(newText.trim());
  }

  return (
    <TextField
      {...props}
      value={text}
      error={text.trim() ? null : requiredMessage}
      onChangeText={changeText}
      onBlur={() => text.trim() === '' && requiredMessage && setText(savedValue)}
    />
  );
}
