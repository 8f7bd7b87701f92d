import { Ellipsis } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFloatingStyle } from '@/components/controlAppearance';
import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/overlay/DialogProvider';
import { getThreadActions, type ThreadAction } from '@/components/thread/threadActionSet';
import { useThreadListContext } from '@/components/thread/ThreadListProvider';
import { formatQuantity } from '@/lib/formatQuantity';
import type { ThreadListItem } from '@/lib/mailTypes';
import { radius, spacing, useTheme } from '@/theme';

import { BottomBar } from './BottomBar';

interface SelectionToolbarProps {
  items: ThreadListItem[];
  /** An action was applied to `items`. */
  onApplied(): void;
}

export function SelectionToolbar({ items, onApplied }: SelectionToolbarProps): ReactElement {
  const theme = useTheme();
  const dialogs = useDialogs();
  const { commands, source } = useThreadListContext();
  const actions = getThreadActions(commands, items, source);
  const barActions = [
    actions.archive ?? actions.moveToInbox,
    actions.remove,
    actions.label,
    actions.star,
    actions.seen,
  ].filter((action) => action !== null);
  const otherActions = Object.values(actions)
    .filter((action) => action !== null)
    .filter((action) => !barActions.includes(action));

  async function runAction(action: ThreadAction): Promise<void> {
    if (await action.run()) onApplied();
  }

  async function chooseOtherAction(): Promise<void> {
    const action = await dialogs.choose({
      title: formatQuantity(items.length, 'conversation'),
      choices: otherActions.map((each) => ({ value: each, label: each.label, icon: each.icon })),
    });
    if (action) await runAction(action);
  }

  return (
    <BottomBar>
      <View style={[styles.pill, getFloatingStyle(theme)]}>
        {barActions.map((action) => (
          <IconButton
            key={action.label}
            icon={action.icon}
            label={action.label}
            variant="plain"
            disabled={items.length === 0}
            onPress={() => runAction(action)}
          />
        ))}
        <IconButton
          icon={Ellipsis}
          label="More actions"
          variant="plain"
          disabled={items.length === 0}
          onPress={chooseOtherAction}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
});
