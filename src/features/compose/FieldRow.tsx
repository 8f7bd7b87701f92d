import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { maxFontScale, spacing, useTheme } from '@/theme';

export const FIELD_HEIGHT = 52;

const LABEL_WIDTH = 66;

interface FieldRowProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** One line of the message's header. The control inside it carries the accessible name. */
export function FieldRow({ label, error, children }: FieldRowProps): ReactElement {
  const { colors } = useTheme();
  const labelWidth = LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, maxFontScale.control);

  return (
    <View style={[styles.field, { borderColor: error ? colors.dangerText : colors.separator }]}>
      <View style={styles.row}>
        <View aria-hidden style={[styles.label, { minWidth: labelWidth }]}>
          <Text
            variant="subhead"
            weight="semibold"
            color="textTertiary"
            maxFontSizeMultiplier={maxFontScale.control}
          >
            {label}
          </Text>
        </View>
        {children}
      </View>
      {error !== undefined && (
        <Text
          variant="caption"
          color="dangerText"
          role="alert"
          numberOfLines={3}
          style={[styles.error, { marginLeft: labelWidth }]}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { height: FIELD_HEIGHT, justifyContent: 'center', paddingRight: spacing.sm },
  error: { marginBottom: spacing.sm },
});
