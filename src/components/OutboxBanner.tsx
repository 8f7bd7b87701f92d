import { useRouter } from 'expo-router';
import { CircleAlert, Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useOutbox } from '@/hooks/useOutbox';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { formatQuantity } from '@/lib/formatQuantity';

import { Banner } from './Banner';

/** Reports failed and delayed messages. One in its undo window or first attempt is neither. */
export function OutboxBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { data: drafts = [] } = useOutbox();
  const failedDrafts = drafts.filter((draft) => draft.state === 'FAILED');
  const delayedCount = drafts.filter((draft) => !isOnline || draft.attemptCount > 0).length;
  const action = { label: 'Outbox', onPress: () => router.push('/outbox') };

  if (failedDrafts.length > 0) {
    const isCertain = failedDrafts.every((draft) => draft.unconfirmedSince === null);
    const message = `${formatQuantity(failedDrafts.length, 'message')} ${isCertain ? 'didn’t send' : 'may not have sent'}`;
    return (
      <Banner tone="danger" icon={CircleAlert} message={message} action={action} style={style} />
    );
  }
  if (delayedCount > 0) {
    const message = `${formatQuantity(delayedCount, 'message')} waiting to send`;
    return <Banner tone="info" icon={Clock} message={message} action={action} style={style} />;
  }
  return null;
}
