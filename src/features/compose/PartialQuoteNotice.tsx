import { useMutation } from '@tanstack/react-query';
import { CloudOff, Download } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useMailContext } from '@/hooks/useMailContext';
import { loadReplyQuote } from '@/sync/drafts/createDraft';
import { getStoredMessage } from '@/sync/reading/getStoredMessage';
import { spacing } from '@/theme';

import type { ComposeForm } from './useComposeForm';

interface PartialQuoteNoticeProps {
  form: ComposeForm;
  /** Null if the original is no longer stored. */
  messageId: string | null;
}

export function PartialQuoteNotice({ form, messageId }: PartialQuoteNoticeProps): ReactElement {
  const context = useMailContext();
  const { mutate: downloadQuote, isPending } = useMutation({
    async mutationFn(originalId: string) {
      const { message } = await getStoredMessage(context, originalId);
      const quote = await loadReplyQuote(context, message);
      // The user may have removed the quote during the download.
      form.setFieldValue('quote', (current) => current && quote);
    },
  });

  if (isPending) {
    return <Banner icon={Download} message="Downloading the original…" style={styles.banner} />;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message="Only the start of the original is quoted"
      style={styles.banner}
      action={
        messageId ? { label: 'Try again', onPress: () => downloadQuote(messageId) } : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
