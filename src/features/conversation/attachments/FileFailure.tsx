import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useIsOnline } from '@/hooks/useSyncStatus';

import { describeLoadFailure } from '../loadFailure';

export function FileFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { recovery, ...failure } = describeLoadFailure(error, useIsOnline(), 'file');
  const action = recovery ? { label: 'Retry', onPress: onRetry } : undefined;
  return <EmptyState {...failure} tone="warning" action={action} />;
}
