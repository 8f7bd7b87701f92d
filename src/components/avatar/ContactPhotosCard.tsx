import { BookUser, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAvatarState } from '@/hooks/useAvatar';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useMailContext } from '@/hooks/useMailContext';
import { useStoredSettings, useUpdateSettings } from '@/hooks/useSettings';
import { requestContactPhotos } from '@/sync/avatars/contactPhotos';
import { runInBackground } from '@/sync/context';
import { radius, spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** In a narrower window the button needs the icon's width. */
const MIN_WIDTH_FOR_ICON = 340;

/** Offers contact photos until the user answers the system prompt or dismisses the card. */
export function ContactPhotosCard(): ReactElement | null {
  const context = useMailContext();
  const { colors, tints } = useTheme();
  const settings = useStoredSettings();
  const updateSettings = useUpdateSettings();
  const permission = useAvatarState((state) => state.contactsPermission);
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ICON);
  if (permission !== 'undetermined' || !settings?.showAvatars) return null;
  if (settings.isContactsCardDismissed) return null;

  return (
    <Card testID="contact-photos-card" style={styles.card}>
      {!isNarrow && (
        <View style={[styles.icon, { backgroundColor: tints.orange.fill }]}>
          <BookUser size={21} color={tints.orange.ink} />
        </View>
      )}
      <View style={styles.content}>
        <Text weight="heavy" style={styles.title}>
          See who’s writing
        </Text>
        <Text variant="footnote" color="textSecondary">
          Show photos from your contacts. They never leave your phone.
        </Text>
        <Button
          label="Use contact photos"
          size="small"
          onPress={() => runInBackground(requestContactPhotos(context))}
          style={styles.button}
        />
      </View>
      <IconButton
        icon={X}
        label="Not now"
        variant="plain"
        size={36}
        iconColor={colors.textTertiary}
        onPress={() => runInBackground(updateSettings({ isContactsCardDismissed: true }))}
        style={styles.dismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: 14,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  content: { flex: 1, gap: 2 },
  title: { marginRight: spacing.xl },
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
  },
  dismiss: { position: 'absolute', top: 6, right: 6 },
});
