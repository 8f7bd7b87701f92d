import { useStore } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type TextInput } from 'react-native';

import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { Input } from '@/components/TextField';
import type { Draft } from '@/db/schema/drafts';
import { RECIPIENT_FIELDS, type RecipientField } from '@/lib/compose/types';
import { fontFamilies, maxFontScale, MIN_TOUCH_SIZE, spacing, typography, useTheme } from '@/theme';

import { AttachmentGrid } from './AttachmentGrid';
import { AttachmentNotice } from './AttachmentNotice';
import { FIELD_HEIGHT, FieldRow } from './FieldRow';
import { FromField } from './FromField';
import { PartialQuoteNotice } from './PartialQuoteNotice';
import { QuotedText } from './QuotedText';
import { RecipientInput } from './RecipientInput';
import type { ComposeForm } from './useComposeForm';
import type { DraftAttachments } from './useDraftAttachments';
import { commitTypedText, RECIPIENT_LABELS } from './useRecipientEditor';

const MAX_SUBJECT_LENGTH = 998;

interface ComposeFieldsProps {
  draft: Draft;
  form: ComposeForm;
  attachments: DraftAttachments;
  /** The recipient field that had the focus last, or null if another field has taken it. */
  activeField: RecipientField | null;
  onActiveFieldChange(field: RecipientField | null): void;
}

function getInitialFocus({ to, subject }: Draft): 'to' | 'subject' | 'body' {
  if (to.length === 0) return 'to';
  return subject === '' ? 'subject' : 'body';
}

export function ComposeFields({
  draft,
  form,
  attachments,
  activeField,
  onActiveFieldChange,
}: ComposeFieldsProps): ReactElement {
  const { colors } = useTheme();
  const subjectRef = useRef<TextInput>(null);
  const bodyRef = useRef<TextInput>(null);
  const [isCopyRequested, setIsCopyRequested] = useState(false);
  const [isSignatureFocused, setIsSignatureFocused] = useState(false);
  const hasCc = useStore(form.store, (state) => state.values.cc.length > 0);
  const hasBcc = useStore(form.store, (state) => state.values.bcc.length > 0);
  const quote = useStore(form.store, (state) => state.values.quote);
  const initialFocus = getInitialFocus(draft);

  const isVisible = { to: true, cc: isCopyRequested || hasCc, bcc: isCopyRequested || hasBcc };
  const visibleFields = RECIPIENT_FIELDS.filter(
    (field) => isVisible[field] || field === activeField,
  );

  // Text becomes chips when another field takes the focus. A blur alone may be a tap on a suggestion.
  function activateField(field: RecipientField | null): void {
    if (activeField && activeField !== field) commitTypedText(form, activeField);
    onActiveFieldChange(field);
  }

  const hiddenLabels = RECIPIENT_FIELDS.filter((field) => !visibleFields.includes(field)).map(
    (field) => RECIPIENT_LABELS[field],
  );
  const copyButton = hiddenLabels.length > 0 && (
    <SpringPressable
      aria-label={`Show ${hiddenLabels.join(' and ')}`}
      onPress={() => setIsCopyRequested(true)}
      style={styles.copyButton}
    >
      <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={maxFontScale.control}>
        {hiddenLabels.join('/')}
      </Text>
    </SpringPressable>
  );

  return (
    <>
      <FromField form={form} />
      {visibleFields.map((field) => (
        <RecipientInput
          key={field}
          form={form}
          field={field}
          isActive={field === activeField}
          autoFocus={field === initialFocus}
          trailing={field === 'to' && copyButton}
          onFocus={() => activateField(field)}
          onDone={() => subjectRef.current?.focus()}
        />
      ))}
      <FieldRow label="Subject">
        <form.Field name="subject">
          {(field) => (
            <Input
              ref={subjectRef}
              aria-label="Subject"
              value={field.state.value}
              maxLength={MAX_SUBJECT_LENGTH}
              autoFocus={initialFocus === 'subject'}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={field.handleChange}
              onFocus={() => activateField(null)}
              onSubmitEditing={() => bodyRef.current?.focus()}
              style={styles.subject}
            />
          )}
        </form.Field>
      </FieldRow>
      {quote?.isPartial && <PartialQuoteNotice form={form} messageId={draft.replyToMessageId} />}
      <AttachmentNotice form={form} controls={attachments} />
      <form.Field name="body">
        {(field) => (
          <Input
            ref={bodyRef}
            aria-label="Message"
            placeholder="Write your message"
            value={field.state.value}
            multiline
            scrollEnabled={false}
            autoFocus={initialFocus === 'body'}
            onChangeText={field.handleChange}
            onFocus={() => activateField(null)}
            style={[styles.text, styles.body]}
          />
        )}
      </form.Field>
      <form.Field name="signature">
        {(field) =>
          (field.state.value !== '' || isSignatureFocused) && (
            <Input
              aria-label="Signature"
              value={field.state.value}
              multiline
              scrollEnabled={false}
              onChangeText={field.handleChange}
              onFocus={() => {
                activateField(null);
                setIsSignatureFocused(true);
              }}
              onBlur={() => setIsSignatureFocused(false)}
              style={[styles.text, { color: colors.textTertiary }]}
            />
          )
        }
      </form.Field>
      <AttachmentGrid form={form} controls={attachments} />
      {quote && (
        <QuotedText
          quote={quote}
          isInitiallyExpanded={draft.mode === 'forward'}
          onRemove={() => form.setFieldValue('quote', null)}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => bodyRef.current?.focus()}
        style={styles.blankSpace}
      />
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    height: FIELD_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  subject: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    padding: 0,
    fontFamily: fontFamilies.bold,
    fontSize: 15,
  },
  text: {
    ...typography.body,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: spacing.lg,
    textAlignVertical: 'top',
  },
  body: { minHeight: 88, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  blankSpace: { flexGrow: 1 },
});
