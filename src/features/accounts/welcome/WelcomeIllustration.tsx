import { Heart, Plane, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { Text } from '@/components/Text';
import { getAccountColor, radius, spacing, useTheme, type Hue } from '@/theme';

interface CardProps {
  icon?: LucideIcon;
  hue: Hue;
  colorIndex: number;
  rotation: string;
}

const CARDS: CardProps[] = [
  { hue: 'green', colorIndex: 2, rotation: '-4deg' },
  { icon: Plane, hue: 'blue', colorIndex: 1, rotation: '2.5deg' },
  { icon: Heart, hue: 'pink', colorIndex: 0, rotation: '-1.5deg' },
];

function MessageCard({ icon: Icon, hue, colorIndex, rotation }: CardProps): ReactElement {
  const { colors, tints, shadows } = useTheme();
  const { fill, ink } = tints[hue];
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.separator },
        { boxShadow: shadows.floating, transform: [{ rotate: rotation }] },
      ]}
    >
      <View style={[styles.picture, { backgroundColor: fill }]}>
        {Icon ? (
          <Icon size={22} color={ink} />
        ) : (
          <Text variant="heading" allowFontScaling={false} style={{ color: ink }}>
            B
          </Text>
        )}
      </View>
      <View style={styles.lines}>
        <View style={[styles.line, { width: '48%', backgroundColor: colors.textSecondary }]} />
        <View style={[styles.line, { width: '90%', backgroundColor: colors.separator }]} />
        <View style={[styles.line, { width: '70%', backgroundColor: colors.separator }]} />
      </View>
      <AccountDot color={getAccountColor({ colorIndex })} size={11} />
    </View>
  );
}

/** Three messages from three accounts, in one stack. */
export function WelcomeIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.stack}>
      {CARDS.map((card) => (
        <MessageCard key={card.hue} {...card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -2,
    padding: 20,
    borderWidth: 1,
    borderRadius: 24,
    borderCurve: 'continuous',
  },
  picture: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  lines: { flex: 1, gap: 7 },
  line: { height: 8, borderRadius: radius.full },
});
