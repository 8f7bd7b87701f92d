import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { ListCell } from '@/components/ListCell';
import { useBottomBarInset } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SwipeableThreadRow } from '@/components/thread/SwipeableThreadRow';
import { useThreadListContext } from '@/components/thread/ThreadListProvider';
import type { SearchResult, SearchResults } from '@/db/search/searchThreads';
import type { SearchQuery } from '@/lib/search/query';
import { spacing } from '@/theme';

interface ResultListProps {
  data: SearchResults;
  /** The list scrolls to the top when this changes. */
  query: SearchQuery;
  title: string;
  banners: ReactElement;
  /** False when the server card has nothing more to offer, and can stay below the last row. */
  canCardFloat: boolean;
  renderServerCard(isFloating: boolean): ReactElement | null;
  onEndReached(): void;
}

/** Below more rows than this the server card would be off screen, so it floats over the list. */
const MAX_ROWS_ABOVE_CARD = 4;
const NO_POSITION_CORRECTION = { disabled: true };

export function ResultList({
  data: { results, highlightTerms, hasMore, isIndexing },
  query,
  title,
  banners,
  canCardFloat,
  renderServerCard,
  onEndReached,
}: ResultListProps): ReactElement {
  const { swipeGroup } = useThreadListContext();
  const bottomInset = useBottomBarInset();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const [floatingCardHeight, setFloatingCardHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCardFloating =
    canCardFloat && (isKeyboardVisible || results.length > MAX_ROWS_ABOVE_CARD);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderResult = useCallback<ListRenderItem<SearchResult>>(
    ({ item: result }) => <SwipeableThreadRow item={result.item} highlightTerms={highlightTerms} />,
    [highlightTerms],
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="search-results"
        data={results}
        renderItem={renderResult}
        CellRendererComponent={ListCell}
        keyExtractor={(result) => result.item.id}
        ListHeaderComponent={
          <>
            {banners}
            <SectionLabel style={styles.title}>
              {`${title} · ${results.length}${hasMore || isIndexing ? '+' : ''}`}
            </SectionLabel>
          </>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {isCardFloating ? (
              <View style={{ height: floatingCardHeight }} />
            ) : (
              renderServerCard(false)
            )}
          </View>
        }
        maintainVisibleContentPosition={NO_POSITION_CORRECTION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={() => swipeGroup.closeOpenRow()}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      {isCardFloating && (
        <KeyboardStickyView
          testID="floating-server-card"
          offset={{ opened: bottomInset - spacing.sm }}
          onLayout={(event) => setFloatingCardHeight(event.nativeEvent.layout.height)}
          style={[styles.floatingCard, { bottom: bottomInset }]}
        >
          {renderServerCard(true)}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  title: { paddingHorizontal: 20, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
  floatingCard: { position: 'absolute', right: 0, left: 0 },
});
