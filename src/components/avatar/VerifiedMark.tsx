import { BadgeCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAvatar } from '@/hooks/useAvatar';
import { useTheme } from '@/theme';

import type { SenderProps } from './Avatar';

/** The check mark after a name. Renders nothing unless the picture is a verified logo. */
export function VerifiedMark({
  address,
  size = 16,
  ...facts
}: SenderProps & { size?: number }): ReactElement | null {
  const { colors } = useTheme();
  const { kind } = useAvatar({ email: address.email, ...facts });
  if (kind !== 'logo') return null;

  return (
    <View accessible role="img" aria-label="Verified sender">
      <BadgeCheck size={size} color={colors.primaryText} />
    </View>
  );
}
