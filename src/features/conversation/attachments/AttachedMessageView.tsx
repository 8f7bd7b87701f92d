import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomBarInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Attachment } from '@/db/schema/messages';
import { formatDateTime } from '@/lib/formatDate';
import { getAttachmentName } from '@/lib/reading/attachmentNames';
import { formatSubject } from '@/lib/text';
import type { LoadedAttachedMessage } from '@/sync/reading/loadAttachedMessage';
import { spacing } from '@/theme';

import { BodyDocument } from '../body/BodyDocument';
import { BodyPlaceholder } from '../body/BodyPlaceholder';
import { prepareContent } from '../body/messageDocument';
import { BlockedImagesBanner } from '../body/RemoteImagesBanner';
import { useFontFaces } from '../body/useFontFaces';
import { PAGE_MARGIN } from '../layout';
import { FileFailure } from './FileFailure';
import { useAttachedMessage } from './useAttachment';

const PLACEHOLDER = <BodyPlaceholder snippet="" isLoading />;

function joinAddresses(addresses: LoadedAttachedMessage['to']): string {
  return addresses
    .map(({ name, email }) => (name && email ? `${name} <${email}>` : (name ?? email)))
    .join(', ');
}

/** Text only, with no picture or mark, because nothing verifies an attached message's sender. */
function AttachedHeader({ message }: { message: LoadedAttachedMessage }): ReactElement {
  const files = message.body.attachments?.filter(({ isInline }) => !isInline) ?? [];
  const fields = Object.entries({
    From: joinAddresses([message.sender]),
    To: joinAddresses(message.to),
    Cc: joinAddresses(message.cc),
    Date: message.date ? formatDateTime(Date.parse(message.date)) : '',
    Files: files.map(getAttachmentName).join(', '),
  }).filter(([, value]) => value !== '');

  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading" selectable>
        {formatSubject(message.subject)}
      </Text>
      {fields.map(([label, value]) => (
        <View key={label} style={styles.field}>
          <Text variant="footnote" color="textTertiary" style={styles.label}>
            {label}
          </Text>
          <Text variant="footnote" weight="semibold" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Displays a message/rfc822 attachment. */
export function AttachedMessageView({ attachment }: { attachment: Attachment }): ReactElement {
  const { data: message, error, refetch } = useAttachedMessage(attachment);
  const fontFaces = useFontFaces();
  const paddingBottom = useBottomBarInset();
  const scrollRef = useRef<ScrollView>(null);
  const [allowsRemoteContent, setAllowsRemoteContent] = useState(false);
  const content = useMemo(
    () => message && prepareContent(message.body, message.subject),
    [message],
  );

  if (error) return <FileFailure error={error} onRetry={() => void refetch()} />;
  if (!message || fontFaces === undefined) return PLACEHOLDER;
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <AttachedHeader message={message} />
      {message.body.hasRemoteContent && !allowsRemoteContent && (
        <BlockedImagesBanner onLoad={() => setAllowsRemoteContent(true)} />
      )}
      {content && (
        <BodyDocument
          content={content}
          fontFaces={fontFaces}
          allowsRemoteContent={allowsRemoteContent}
          placeholder={PLACEHOLDER}
          accountId={message.accountId}
          scrollRef={scrollRef}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  header: { gap: 6, paddingHorizontal: PAGE_MARGIN },
  field: { flexDirection: 'row', gap: spacing.sm },
  label: { minWidth: 40 },
  value: { flex: 1 },
});
