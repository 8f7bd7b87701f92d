import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, type SenderProps } from '@/components/avatar/Avatar';
import { EditablePicture, LARGE_AVATAR_SIZE } from '@/components/avatar/EditablePicture';
import { VerifiedMark } from '@/components/avatar/VerifiedMark';
import { Text } from '@/components/Text';
import { useAvatar } from '@/hooks/useAvatar';
import { useSettings } from '@/hooks/useSettings';
import { getEmailDomain } from '@/lib/addresses';
import { getSenderFacts, type AvatarKind } from '@/lib/avatars/resolveAvatar';
import { spacing } from '@/theme';

function describePictureSource(kind: AvatarKind, email: string): string {
  const descriptions: Record<AvatarKind, string> = {
    chosenPhoto: 'Photo you chose',
    contactPhoto: 'Photo from your contacts',
    logo: `Verified logo of ${getEmailDomain(email)}`,
    initials: 'No photo yet · Tap the picture to add one',
    forged: 'No picture for an unconfirmed sender',
  };
  return descriptions[kind];
}

/** The large picture, the name, the address and where the picture comes from. */
export function SenderHeader(sender: SenderProps): ReactElement {
  const { name, email } = sender.address;
  const { showAvatars } = useSettings();
  const { kind } = useAvatar({ email, ...getSenderFacts(sender) });
  const picture = <Avatar {...sender} size={LARGE_AVATAR_SIZE} />;

  return (
    <View style={styles.header}>
      {showAvatars && (
        <View style={styles.picture}>
          {kind === 'forged' ? picture : <EditablePicture email={email}>{picture}</EditablePicture>}
        </View>
      )}
      <View style={styles.nameLine}>
        <Text variant="heading" role="heading" align="center" selectable style={styles.name}>
          {name || email}
        </Text>
        <VerifiedMark {...sender} size={20} />
      </View>
      {Boolean(name) && (
        <Text variant="subhead" color="textSecondary" align="center" selectable style={styles.line}>
          {email}
        </Text>
      )}
      {showAvatars && (
        <Text variant="caption" color="textTertiary" align="center" style={styles.line}>
          {describePictureSource(kind, email)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  picture: { marginBottom: 10 },
  nameLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, minWidth: 0 },
  line: { maxWidth: '100%' },
});
