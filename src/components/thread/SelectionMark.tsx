import { Check } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

interface SelectionMarkProps {
  isSelected: boolean;
  size: number;
}

export function SelectionMark({ isSelected, size }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textTertiary };

  return (
    <View style={[styles.mark, { width: size, height: size }, colorStyle]}>
      {isSelected && <Check size={size * 0.55} strokeWidth={2.75} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
});
