import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { SectionLabel } from '@/components/SectionLabel';
import { SpringPressable } from '@/components/SpringPressable';
import { accountColors, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

interface ColorPickerProps {
  colorIndex: number;
  onChange(colorIndex: number): void;
}

export function ColorPicker({ colorIndex, onChange }: ColorPickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <SectionLabel>Colour</SectionLabel>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {accountColors.map(({ name, value }, index) => (
          <SpringPressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === colorIndex}
            onPress={() => onChange(index)}
            style={[styles.swatch, { borderColor: index === colorIndex ? value : 'transparent' }]}
          >
            <AccountDot color={value} size={32} />
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: radius.full,
  },
});
