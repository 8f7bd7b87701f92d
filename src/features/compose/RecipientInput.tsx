import { useStore } from '@tanstack/react-form';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { Input } from '@/components/TextField';
import { isValidEmail } from '@/lib/addresses';
import { suggestContacts } from '@/lib/compose/contactRanking';
import { listRecipients } from '@/lib/compose/recipients';
import type { RecipientField } from '@/lib/compose/types';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { FIELD_HEIGHT, FieldRow } from './FieldRow';
import { RecipientChip } from './RecipientChip';
import { SuggestionList } from './SuggestionList';
import type { ComposeForm } from './useComposeForm';
import { useRankedContacts } from './useRankedContacts';
import { commitTypedText, RECIPIENT_LABELS, useRecipientEditor } from './useRecipientEditor';

const COLLAPSED_CHIP_COUNT = 5;

interface RecipientInputProps {
  form: ComposeForm;
  field: RecipientField;
  /** True from this field's focus until another field's. */
  isActive: boolean;
  autoFocus?: boolean;
  trailing?: ReactNode;
  onFocus(): void;
  /** The user pressed Return with nothing typed. */
  onDone(): void;
}

export function RecipientInput({
  form,
  field,
  isActive,
  autoFocus,
  trailing,
  onFocus,
  onDone,
}: RecipientInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const editor = useRecipientEditor(form, field);
  const contacts = useRankedContacts();
  const recipients = useStore(form.store, (state) => state.values[field]);
  const text = useStore(form.store, (state) => state.values.typedText[field]);
  const error = useStore(form.store, (state) => state.errorMap.onSubmit?.[field]);

  const suggestions = suggestContacts(contacts, text, listRecipients(form.state.values));
  const visibleRecipients = recipients.filter(
    ({ email }, index) => isActive || index < COLLAPSED_CHIP_COUNT || !isValidEmail(email),
  );
  const hiddenCount = recipients.length - visibleRecipients.length;

  function handleReturn(): void {
    const [bestSuggestion] = suggestions;
    if (text.trim() === '') onDone();
    else if (bestSuggestion && !isValidEmail(text.trim())) editor.selectSuggestion(bestSuggestion);
    else commitTypedText(form, field);
  }

  return (
    <>
      <FieldRow label={RECIPIENT_LABELS[field]} error={error}>
        <View testID={`recipients-${field}`} style={styles.chips}>
          {visibleRecipients.map((recipient) => (
            <RecipientChip
              key={recipient.email}
              recipient={recipient}
              isCompact={recipients.length > 1}
              onPress={async () => {
                if (await editor.showRecipientMenu(recipient)) inputRef.current?.focus();
              }}
            />
          ))}
          {hiddenCount > 0 && (
            <SpringPressable
              aria-label={`Show ${hiddenCount} more`}
              onPress={() => inputRef.current?.focus()}
              style={styles.hiddenCount}
            >
              <Text variant="footnote" weight="heavy" color="primaryText">
                +{hiddenCount}
              </Text>
            </SpringPressable>
          )}
          <Input
            ref={inputRef}
            aria-label={RECIPIENT_LABELS[field]}
            value={text}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={editor.changeText}
            onKeyPress={({ nativeEvent }) => {
              if (nativeEvent.key === 'Backspace' && text === '') editor.removeLastRecipient();
            }}
            onSubmitEditing={handleReturn}
            onFocus={onFocus}
            style={[styles.input, text !== '' && styles.filledInput]}
          />
        </View>
        {trailing}
      </FieldRow>
      {isActive && <SuggestionList suggestions={suggestions} onSelect={editor.selectSuggestion} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: (FIELD_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  hiddenCount: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  input: { flexGrow: 1, width: spacing.md, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: 15 },
  filledInput: { width: '70%' },
});
