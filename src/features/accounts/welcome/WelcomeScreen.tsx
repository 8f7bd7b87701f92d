import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BraidMark } from '@/components/BraidMark';
import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { Screen, useBottomBarInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import { accountColors, spacing, useTheme } from '@/theme';

import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomBarInset() + spacing.sm;

  return (
    <Screen style={styles.screen}>
      <Glow color={colors.primary} size={560} style={styles.upperGlow} />
      <Glow color={accountColors[0].value} size={480} opacity={0.2} style={styles.lowerGlow} />
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <WelcomeIllustration />
        <View style={styles.brand}>
          <BraidMark />
          <Text variant="heading">Braid</Text>
        </View>
        <Text variant="display" role="heading">
          {'All your mail.\nOne inbox.'}
        </Text>
        <Text variant="body" color="textSecondary">
          Bring work and home together, and see who’s writing at a glance.
        </Text>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button label="Add account" onPress={() => router.push('/add-account')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  upperGlow: { top: -130, right: -250 },
  lowerGlow: { top: 160, left: -260 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
