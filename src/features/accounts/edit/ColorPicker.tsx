import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
            style={styles.swatch}
          >
            <View
              style={[styles.ring, { borderColor: index === colorIndex ? value : 'transparent' }]}
            >
              <View style={[styles.dot, { backgroundColor: value }]} />
            </View>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  swatches: { flexDirection: 'row' },
  swatch: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  ring: { aspectRatio: 1, padding: 3, borderWidth: 2.5, borderRadius: radius.full },
  dot: { flex: 1, borderRadius: radius.full },
});
