import { memo, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import type { ThreadListItem } from '@/lib/mailTypes';
import { useServices } from '@/services/ServicesProvider';
import { runInBackground } from '@/sync/context';
import { actionTints } from '@/theme';

import { Swipeable } from './Swipeable';
import type { SwipeAction } from './SwipeActionTiles';
import { getThreadActions } from './threadActionSet';
import { useThreadListContext } from './ThreadListProvider';
import { ThreadRow } from './ThreadRow';

interface SwipeableThreadRowProps {
  item: ThreadListItem;
  highlightTerms?: readonly string[];
  /** Undefined outside multi-select. */
  isSelected?: boolean;
}

/** A row with its swipes, long press and screen reader actions. Needs a `ThreadListProvider`. */
export const SwipeableThreadRow = memo(function SwipeableThreadRow({
  item,
  highlightTerms,
  isSelected,
}: SwipeableThreadRowProps): ReactElement {
  const { system } = useServices();
  const { source, commands, swipeGroup, onOpen, onToggleSelection, ...list } =
    useThreadListContext();
  const isSelecting = isSelected !== undefined;
  const actions = getThreadActions(commands, [item], source);

  const filingAction = actions.archive ?? actions.moveToInbox;
  const leadingActions: SwipeAction[] = [
    { ...actions.star, tint: actionTints.star },
    { ...actions.label, tint: actionTints.label },
  ];
  const trailingActions: SwipeAction[] = [
    ...(filingAction ? [{ ...filingAction, tint: actionTints.archive, isRemoval: true }] : []),
    { ...actions.remove, tint: actionTints.delete, isRemoval: true },
  ];

  /** While a row is open, a press anywhere in the list only closes it. */
  function handlePress(): void {
    if (swipeGroup.closeOpenRow()) return;
    if (isSelecting) toggleSelection();
    else onOpen(item);
  }

  function toggleSelection(): void {
    swipeGroup.closeOpenRow();
    system.playHaptic('selection');
    onToggleSelection?.(item);
  }

  function handleLongPress(): void {
    swipeGroup.closeOpenRow();
    system.playHaptic('impact');
    runInBackground(actions.seen.run());
  }

  const spokenActions = Object.entries(actions).flatMap(([name, action]) =>
    action ? [{ name, label: action.label }] : [],
  );
  if (onToggleSelection) spokenActions.push({ name: 'select', label: 'Select' });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = Object.entries(actions).find(([name]) => name === nativeEvent.actionName)?.[1];
    if (action) runInBackground(action.run());
    else if (nativeEvent.actionName === 'select') toggleSelection();
  }

  return (
    <Swipeable
      itemId={item.id}
      group={swipeGroup}
      isEnabled={!isSelecting}
      leadingActions={leadingActions}
      trailingActions={trailingActions}
      hasFullSwipe={filingAction !== null}
    >
      <ThreadRow
        item={item}
        accountTags={list.accountTags.filter((tag) => item.accountIds.includes(tag.id))}
        nowMs={list.nowMs}
        showsAvatar={list.showsAvatars}
        highlightTerms={highlightTerms}
        hiddenLabelId={source && 'mailboxId' in source ? source.mailboxId : undefined}
        isSelected={isSelected}
        onPress={handlePress}
        onLongPress={isSelecting ? undefined : handleLongPress}
        onAvatarPress={onToggleSelection && toggleSelection}
        accessibilityActions={isSelecting ? undefined : spokenActions}
        onAccessibilityAction={handleAccessibilityAction}
      />
    </Swipeable>
  );
});
