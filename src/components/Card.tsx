import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderCurve: 'continuous' },
});
