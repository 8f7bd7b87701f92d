import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { CloudOff, FileQuestionMark, Send } from 'lucide-react-native';
import { useId, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenHeader } from '@/components/Screen';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useMailContext } from '@/hooks/useMailContext';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { openDraft, type ComposeRequest, type OpenDraftResult } from '@/sync/drafts/openDraft';
import { spacing } from '@/theme';

import { COMPOSE_TITLES, DraftEditor, type CloseHandlers } from './DraftEditor';

const REQUEST_TITLES: Record<ComposeRequest['kind'], string> = {
  ...COMPOSE_TITLES,
  draft: 'Draft',
  serverDraft: 'Draft',
};

function UnavailableState({ status }: { status: OpenDraftResult['status'] }): ReactElement {
  const router = useRouter();
  if (status === 'inOutbox') {
    return (
      <EmptyState
        icon={Send}
        title="It’s in your Outbox"
        message="You can edit it from there until it’s sent."
        action={{ label: 'Open Outbox', onPress: () => router.replace('/outbox') }}
      />
    );
  }
  return (
    <EmptyState
      icon={FileQuestionMark}
      tone="neutral"
      title="This message is gone"
      message="It was sent, moved or deleted. Close this to get back to your mail."
    />
  );
}

export function ComposeScreen({
  request,
  ...closeHandlers
}: CloseHandlers & { request: ComposeRequest }): ReactElement {
  const context = useMailContext();
  const isOnline = useIsOnline();
  // Loaded once per mount: from then on the form holds the draft.
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['compose', useId()],
    queryFn: () => openDraft(context, request),
    gcTime: 0,
  });
  if (data?.status === 'opened') return <DraftEditor opened={data} {...closeHandlers} />;

  return (
    <Screen>
      <ScreenHeader title={REQUEST_TITLES[request.kind]} onClose={closeHandlers.onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        {data && <UnavailableState status={data.status} />}
        {isError && (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            title={isOnline ? 'Couldn’t open this' : 'You’re offline'}
            message="The message has to download first. Check your connection and try again."
            action={{ label: 'Try again', isLoading: isFetching, onPress: refetch }}
          />
        )}
        {!data && !isError && (
          <SkeletonGroup label="Loading message" style={styles.skeleton}>
            {(['55%', '40%', '70%', '90%'] as const).map((width) => (
              <Skeleton key={width} width={width} height={14} />
            ))}
          </SkeletonGroup>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { gap: 39, padding: spacing.lg + spacing.xs },
});
