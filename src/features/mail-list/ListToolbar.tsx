import { useRouter } from 'expo-router';
import { CheckCheck, ListChecks, PenLine, Search } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFloatingStyle } from '@/components/controlAppearance';
import { IconButton } from '@/components/IconButton';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useSettings } from '@/hooks/useSettings';
import { maxFontScale, radius, spacing, useTheme } from '@/theme';

import { BOTTOM_BAR_HEIGHT, BottomBar } from './BottomBar';

interface ListToolbarProps {
  /** Undefined in All inboxes. */
  accountId: string | undefined;
  onMarkAllRead(): void;
  onStartSelection(): void;
}

const CONTROL_SIZE = 52;

export function ListToolbar({
  accountId,
  onMarkAllRead,
  onStartSelection,
}: ListToolbarProps): ReactElement {
  const router = useRouter();
  const theme = useTheme();
  const { showAvatars } = useSettings();
  const params = accountId === undefined ? {} : { accountId };

  return (
    <BottomBar>
      <IconButton
        icon={CheckCheck}
        label="Mark all as read"
        variant="floating"
        size={CONTROL_SIZE}
        onPress={onMarkAllRead}
      />
      {/* A tap on an avatar starts multi-select, so without avatars it needs a button. */}
      {!showAvatars && (
        <IconButton
          icon={ListChecks}
          label="Select"
          variant="floating"
          size={CONTROL_SIZE}
          onPress={onStartSelection}
        />
      )}
      <SpringPressable
        aria-label="Search"
        pressedScale={0.97}
        onPress={() => router.navigate({ pathname: '/search', params })}
        style={[styles.search, getFloatingStyle(theme)]}
      >
        <Search size={20} color={theme.colors.textTertiary} />
        <Text
          variant="subhead"
          weight="bold"
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.searchLabel}
        >
          Search
        </Text>
      </SpringPressable>
      <IconButton
        icon={PenLine}
        label="Compose"
        variant="primary"
        size={BOTTOM_BAR_HEIGHT}
        onPress={() => router.navigate({ pathname: '/compose', params })}
        style={{ boxShadow: theme.shadows.primary }}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  search: {
    flex: 1,
    height: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.full,
  },
  searchLabel: { flexShrink: 1 },
});
