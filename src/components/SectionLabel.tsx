import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text, type TextProps } from './Text';

/** The small capitals above a group of rows or a field. */
export function SectionLabel({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="overline"
      color="textTertiary"
      role="heading"
      {...props}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
