import { useRouter } from 'expo-router';
import { Check, CloudOff, EyeOff, Folder, History, TriangleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { VIEW_APPEARANCE } from '@/components/mailViews';
import { SkeletonRows } from '@/components/Skeleton';
import { isReachable } from '@/db/listSources';
import type { Account } from '@/db/schema/accounts';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { ThreadList } from '@/hooks/useThreadList';
import type { MailView, ThreadListSelector } from '@/lib/mailTypes';
import { runInBackground } from '@/sync/context';

import { useUnsyncedAccounts } from './useUnsyncedAccounts';

interface ListPlaceholderProps {
  selector: ThreadListSelector;
  accounts: Account[];
  list: ThreadList;
}

const TITLE = 'No messages';

const EMPTY_MESSAGES: Record<Exclude<MailView, 'inbox' | 'unread'> | 'mailbox', string> = {
  priority: 'Mail that your provider marks as important shows up here.',
  starred: 'Swipe a conversation to the right to star it.',
  sent: 'Mail that you send shows up here.',
  drafts: 'Messages that you save for later show up here.',
  archive: 'Swipe a conversation to the left to archive it.',
  spam: 'No spam here.',
  trash: 'Your trash is empty.',
  mailbox: 'Label or move a conversation to put it here.',
};

/** What the list shows in place of rows: loading, a failure, or the reason that it is empty. */
export function ListPlaceholder({ selector, accounts, list }: ListPlaceholderProps): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const retryAction = { label: 'Try again', onPress: () => runInBackground(list.refresh()) };
  const unsyncedAccounts = useUnsyncedAccounts(selector);
  const { view } = selector;

  if (list.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Couldn’t load your mail"
        message="Nothing is lost. Try again in a moment."
        action={retryAction}
      />
    );
  }
  if (list.isLoading || unsyncedAccounts === undefined) return <SkeletonRows />;
  if (isOnline && unsyncedAccounts.some(isReachable)) return <SkeletonRows />;
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon={EyeOff}
        title={TITLE}
        message="Every account is left out of All inboxes. Choose one above, or include it in Settings."
        action={{ label: 'Open Settings', onPress: () => router.push('/settings') }}
      />
    );
  }
  if (unsyncedAccounts.length === accounts.length) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={TITLE}
        message="Your mail shows up here as soon as Braid can connect."
        action={isOnline ? retryAction : undefined}
      />
    );
  }
  if (list.hasMore) {
    return (
      <EmptyState
        icon={History}
        title={TITLE}
        message={
          list.loadMoreError
            ? 'Couldn’t get your older mail. Try again in a moment.'
            : 'Nothing recent here, but there may be older mail on the server.'
        }
        action={{ label: 'Load older mail', isLoading: list.isLoadingMore, onPress: list.loadMore }}
      />
    );
  }
  if (view === 'inbox' || view === 'unread') {
    const location = accounts.length > 1 ? ` in ${accounts.length} accounts` : '';
    return (
      <EmptyState
        icon={Check}
        tone="primary"
        title={TITLE}
        message={`You’re all caught up${location}.`}
      />
    );
  }
  return (
    <EmptyState
      icon={view === 'mailbox' ? Folder : VIEW_APPEARANCE[view].icon}
      title={TITLE}
      message={EMPTY_MESSAGES[view]}
    />
  );
}
