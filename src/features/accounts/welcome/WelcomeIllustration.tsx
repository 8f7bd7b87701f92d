import { Heart, Plane, type LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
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

const CARD_HEIGHT = 88;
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

/** Messages from three accounts. It takes only spare height, so a short screen gets fewer. */
export function WelcomeIllustration(): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.stack}>
        {CARDS.slice(0, Math.floor(height / CARD_HEIGHT)).map((card) => (
          <MessageCard key={card.hue} {...card} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  stack: { position: 'absolute', inset: 0, justifyContent: 'center' },
  card: {
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -2,
    paddingHorizontal: 20,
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
