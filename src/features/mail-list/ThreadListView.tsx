import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ListCell } from '@/components/ListCell';
import { useBottomBarInset } from '@/components/Screen';
import { SwipeableThreadRow } from '@/components/thread/SwipeableThreadRow';
import { useThreadListContext } from '@/components/thread/ThreadListProvider';
import { runInBackground } from '@/sync/context';
import { spacing, useTheme } from '@/theme';

import { BOTTOM_BAR_HEIGHT } from './BottomBar';
import { ClosingGap } from './ClosingGap';
import { isGap, useListEntries, type ListEntry } from './listEntries';
import { ListFooter } from './ListFooter';
import { NewMailPill } from './NewMailPill';
import type { MailList } from './useMailList';

interface ThreadListViewProps {
  mailList: MailList;
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  header: ReactElement | null;
  placeholder: ReactElement | null;
}

/** Below this scroll offset the list counts as being at the top, and new mail appears at once. */
const TOP_THRESHOLD = 24;
/** The next page loads this far from the end, so that a fast scroll does not reach it. */
const PREFETCH_SCREEN_COUNT = 2;
/** `useHeldRows` keeps the rows in place; the list's own correction would hide new mail at the top. */
const NO_POSITION_CORRECTION = { disabled: true };

function getEntryKey(entry: ListEntry): string {
  return isGap(entry) ? `gap-${entry.id}` : entry.id;
}

function getEntryType(entry: ListEntry): string {
  return isGap(entry) ? 'gap' : 'thread';
}

export function ThreadListView({
  mailList,
  selectedIds,
  header,
  placeholder,
}: ThreadListViewProps): ReactElement {
  const { colors } = useTheme();
  const { swipeGroup } = useThreadListContext();
  const isMotionReduced = useReducedMotion();
  const paddingBottom = useBottomBarInset() + BOTTOM_BAR_HEIGHT + spacing.lg;
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { list, visibleRows, newRowCount, isScrolled, setScrolled } = mailList;
  const entries = useListEntries(visibleRows, !isMotionReduced);

  const renderEntry = useCallback<ListRenderItem<ListEntry>>(
    ({ item }) =>
      isGap(item) ? (
        <ClosingGap key={item.id} itemId={item.id} />
      ) : (
        <SwipeableThreadRow item={item} isSelected={selectedIds?.has(item.id)} />
      ),
    [selectedIds],
  );

  function handleRefresh(): void {
    setIsRefreshing(true);
    runInBackground(mailList.refresh().finally(() => setIsRefreshing(false)));
  }

  function showNewMail(): void {
    setScrolled(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textTertiary}
    />
  );

  if (list.rows.length === 0) {
    return (
      <ScrollView
        testID="thread-list"
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.placeholder, { paddingBottom }]}
      >
        {header}
        {placeholder}
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="thread-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListFooterComponent={<ListFooter list={list} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_POSITION_CORRECTION}
        onScroll={(event) => {
          swipeGroup.closeOpenRow();
          setScrolled(event.nativeEvent.contentOffset.y > TOP_THRESHOLD);
        }}
        onEndReached={mailList.loadNextPage}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        contentContainerStyle={{ paddingBottom }}
      />
      {isScrolled && <View style={[styles.topEdge, { backgroundColor: colors.separator }]} />}
      {newRowCount > 0 && <NewMailPill count={newRowCount} onPress={showNewMail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { flexGrow: 1 },
  topEdge: { position: 'absolute', top: 0, right: 0, left: 0, height: StyleSheet.hairlineWidth },
});
