import { SearchX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useBottomBarInset } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { spacing } from '@/theme';

import type { ServerStatus } from './serverStatus';

interface NoResultsProps {
  banners: ReactElement;
  serverCard: ReactElement | null;
  /** "searching" shows placeholder rows. */
  serverStatusKind: ServerStatus['kind'] | undefined;
  isIndexing: boolean;
  /** Undefined if no filter is on. */
  onClearFilters: (() => void) | undefined;
}

function getMessage(isIndexing: boolean, canSearchServer: boolean): string {
  if (isIndexing) return 'Braid is still going through the mail on this phone.';
  return canSearchServer
    ? 'Nothing on this phone matches. Older mail may still be on the server.'
    : 'Check the spelling, or try fewer words.';
}

/** The server card comes first, so that the keyboard does not cover it. */
export function NoResults({
  banners,
  serverCard,
  serverStatusKind,
  isIndexing,
  onClearFilters,
}: NoResultsProps): ReactElement {
  const paddingBottom = useBottomBarInset();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {banners}
      {serverCard}
      {serverStatusKind === 'searching' ? (
        <SkeletonRows rowCount={5} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={isIndexing ? 'No results yet' : 'No results'}
          message={getMessage(isIndexing, serverStatusKind === 'available')}
          action={onClearFilters && { label: 'Clear filters', onPress: onClearFilters }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.md } });
