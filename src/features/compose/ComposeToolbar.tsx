import { Archive, ImagePlus, Send } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useBottomBarInset } from '@/components/Screen';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { spacing, useTheme } from '@/theme';

import type { SendOptions } from './useComposeForm';

const BUTTON_SIZE = 52;
/** The width, at the default text size, from which three buttons fit with their icons. */
const MIN_WIDTH_FOR_ICONS = 380;
const MIN_WIDTH_FOR_SEND_LABEL = 340;

/** The toolbar's height above an open keyboard. */
export const TOOLBAR_HEIGHT = BUTTON_SIZE + 2 * spacing.sm;

interface ComposeToolbarProps {
  canArchive: boolean;
  isBusy: boolean;
  onAttach(): void;
  onSend(options: SendOptions): void;
}

export function ComposeToolbar({
  canArchive,
  isBusy,
  onAttach,
  onSend,
}: ComposeToolbarProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomBarInset();
  const isCompact = useIsNarrow(MIN_WIDTH_FOR_ICONS) && canArchive;
  const isSendLabelHidden = useIsNarrow(MIN_WIDTH_FOR_SEND_LABEL) && canArchive;
  const sendProps = {
    label: 'Send',
    disabled: isBusy,
    onPress: () => onSend({ shouldArchive: false }),
  };

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset - spacing.sm }}
      style={[styles.toolbar, { backgroundColor: colors.background, paddingBottom: bottomInset }]}
    >
      <IconButton icon={ImagePlus} label="Attach photos" size={BUTTON_SIZE} onPress={onAttach} />
      {canArchive ? (
        <Button
          label="Send & Archive"
          variant="secondary"
          size={isSendLabelHidden ? 'small' : 'regular'}
          icon={isCompact ? undefined : Archive}
          disabled={isBusy}
          onPress={() => onSend({ shouldArchive: true })}
          style={[styles.fill, styles.archiveButton]}
        />
      ) : (
        <View style={styles.fill} />
      )}
      {isSendLabelHidden ? (
        <IconButton {...sendProps} icon={Send} variant="primary" size={BUTTON_SIZE} />
      ) : (
        <Button {...sendProps} icon={isCompact ? undefined : Send} />
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  fill: { flex: 1 },
  archiveButton: { minHeight: BUTTON_SIZE, paddingHorizontal: spacing.xs },
});
