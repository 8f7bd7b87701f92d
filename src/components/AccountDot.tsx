import type { ReactElement } from 'react';
import { View } from 'react-native';

interface AccountDotProps {
  color: string;
  size?: number;
}

/** Decorative: the control around it gives the account's name. */
export function AccountDot({ color, size = 8 }: AccountDotProps): ReactElement {
  return (
    <View
      testID="account-dot"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }}
    />
  );
}
