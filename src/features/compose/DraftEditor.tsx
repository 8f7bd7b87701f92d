import { useIsFocused } from 'expo-router';
import { useStore } from '@tanstack/react-form';
import { RemoveFormatting } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Screen, ScreenHeader, useBottomBarInset } from '@/components/Screen';
import { useAndroidBack } from '@/components/useAndroidBack';
import { RECIPIENT_FIELDS, type ComposeMode, type RecipientField } from '@/lib/compose/types';
import { useServices } from '@/services/ServicesProvider';
import { runInBackground } from '@/sync/context';
import type { OpenedDraft } from '@/sync/drafts/openDraft';
import { spacing } from '@/theme';

import { ComposeFields } from './ComposeFields';
import { ComposeToolbar, TOOLBAR_HEIGHT } from './ComposeToolbar';
import { ReplyAllSwitch } from './ReplyAllSwitch';
import { SUGGESTION_HEIGHT } from './SuggestionList';
import { useAutosave, useAutosaver } from './useAutosave';
import { useCloseDraft } from './useCloseDraft';
import { useComposeForm, type SendOptions } from './useComposeForm';
import { useDraftAttachments } from './useDraftAttachments';
import { commitTypedText } from './useRecipientEditor';
import { useSendDraft } from './useSendDraft';

export const COMPOSE_TITLES: Record<ComposeMode, string> = {
  new: 'New message',
  reply: 'Reply',
  replyAll: 'Reply',
  forward: 'Forward',
};

/** The space kept below the caret of a recipient field. Further suggestions scroll. */
const SUGGESTION_CLEARANCE = 2.5 * SUGGESTION_HEIGHT;

export interface CloseHandlers {
  onClose(): void;
  /** Closes the screen after Send & Archive, and the conversation beneath it. */
  onCloseAfterArchive(): void;
}

export function DraftEditor({
  opened,
  onClose,
  onCloseAfterArchive,
}: CloseHandlers & { opened: OpenedDraft }): ReactElement {
  const { draft, replyRecipients } = opened;
  const { system } = useServices();
  const bottomInset = useBottomBarInset();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [activeField, setActiveField] = useState<RecipientField | null>(null);

  const autosaver = useAutosaver(draft);
  const sendDraft = useSendDraft(draft, autosaver, ({ shouldArchive }) =>
    shouldArchive ? onCloseAfterArchive() : onClose(),
  );
  const form = useComposeForm(draft, { onSend: sendDraft, onInvalid: revealErrors });
  useAutosave(form, autosaver);
  const attachments = useDraftAttachments(draft.id, form, autosaver);
  const closeDraft = useCloseDraft(opened, form, autosaver, attachments, onClose);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  useAndroidBack(useIsFocused(), closeDraft);

  function revealErrors(message: string): void {
    system.playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(message);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitForm(options: SendOptions): void {
    RECIPIENT_FIELDS.forEach((field) => commitTypedText(form, field));
    runInBackground(form.handleSubmit(options));
  }

  return (
    <Screen>
      <ScreenHeader
        title={COMPOSE_TITLES[draft.mode]}
        onClose={closeDraft}
        trailing={replyRecipients && <ReplyAllSwitch form={form} recipients={replyRecipients} />}
      />
      <KeyboardAwareScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={TOOLBAR_HEIGHT + (activeField ? SUGGESTION_CLEARANCE : spacing.xl)}
        contentContainerStyle={[styles.content, { paddingBottom: TOOLBAR_HEIGHT + bottomInset }]}
      >
        {opened.losesFormatting && (
          <Banner icon={RemoveFormatting} message="Editing here removes this draft’s formatting" />
        )}
        <ComposeFields
          draft={draft}
          form={form}
          attachments={attachments}
          activeField={activeField}
          onActiveFieldChange={setActiveField}
        />
      </KeyboardAwareScrollView>
      <ComposeToolbar
        canArchive={replyRecipients !== null}
        isBusy={isSubmitting || attachments.isAdding || attachments.isReducing}
        onAttach={attachments.addPhotos}
        onSend={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 20 } });
