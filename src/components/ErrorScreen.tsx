import { TriangleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FallbackThemeProvider, useTheme } from '@/theme';

import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

/** Needs no provider, so an error boundary can show it when a provider has failed. */
export function ErrorScreen(props: ErrorScreenProps): ReactElement {
  return (
    <FallbackThemeProvider>
      <ErrorContent {...props} />
    </FallbackThemeProvider>
  );
}

function ErrorContent({
  title = 'Something went wrong',
  message = 'Your mail and drafts are safe. If this keeps happening, close Braid and open it again.',
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
