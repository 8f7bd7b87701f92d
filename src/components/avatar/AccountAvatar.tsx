import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/db/schema/accounts';
import { useAvatar } from '@/hooks/useAvatar';
import { getInitials } from '@/lib/avatars/initials';
import { applyOpacity, getAccountColor, radius, useTheme } from '@/theme';

import { ROW_AVATAR_SIZE } from './Avatar';
import { AvatarFace } from './AvatarFace';

export type AvatarAccount = Pick<Account, 'shortName' | 'email' | 'colorIndex'>;

interface AccountAvatarProps {
  account: AvatarAccount;
  size?: number;
}

const RING_WIDTH = 2;
const RING_GAP = 2;
const FILL_OPACITY = 0.22;

/** The picture of the account's own address, inside a ring of the account's colour. */
export function AccountAvatar({
  account,
  size = ROW_AVATAR_SIZE,
}: AccountAvatarProps): ReactElement {
  const { colors } = useTheme();
  const avatar = useAvatar({ email: account.email });
  const color = getAccountColor(account);

  return (
    <View style={[styles.ring, { borderColor: color }]}>
      <AvatarFace
        avatar={avatar}
        initials={getInitials({ name: account.shortName, email: account.email })}
        tint={{ fill: applyOpacity(color, FILL_OPACITY), ink: colors.textPrimary }}
        size={size - 2 * (RING_WIDTH + RING_GAP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderRadius: radius.full },
});
