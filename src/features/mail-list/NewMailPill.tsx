import { ArrowUp } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { formatQuantity } from '@/lib/formatQuantity';
import { durations, spacing, useTheme } from '@/theme';

export function NewMailPill({ count, onPress }: { count: number; onPress(): void }): ReactElement {
  const { shadows } = useTheme();
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOut.duration(durations.fast)}
      style={styles.anchor}
    >
      <Button
        label={formatQuantity(count, 'new message')}
        icon={ArrowUp}
        size="small"
        onPress={onPress}
        style={{ boxShadow: shadows.primary }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
