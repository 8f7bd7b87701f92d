import { router } from 'expo-router';
import { CloudOff, Download, Server } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { radius, spacing, useTheme, type Hue } from '@/theme';

import { useProviders } from '../useProviders';
import { OTHER_IMAP_ID, OTHER_POP_ID } from './accountKind';

const TILE_HUES: Hue[] = ['red', 'green', 'blue', 'orange', 'teal', 'purple', 'yellow', 'pink'];
const TILE_HEIGHT = 60;
/** In points at the default text size. A narrower window cannot fit "Workspace" in half a row. */
const MIN_TWO_COLUMN_WIDTH = 350;
const SKELETON_ROW_COUNT = 5;

function openForm(kindId: string): void {
  router.push({ pathname: '/add-account/[kindId]', params: { kindId } });
}

function ProviderTile({ id, name, hue }: { id: string; name: string; hue: Hue }): ReactElement {
  const { colors, tints } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '45%';
  return (
    <SpringPressable
      aria-label={name}
      pressedScale={0.96}
      onPress={() => openForm(id)}
      style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
    >
      <View style={[styles.monogram, { backgroundColor: tints[hue].fill }]}>
        <Text variant="heading" allowFontScaling={false} style={{ color: tints[hue].ink }}>
          {name.charAt(0)}
        </Text>
      </View>
      <Text variant="subhead" weight="bold" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
    </SpringPressable>
  );
}

function ProviderGrid(): ReactElement {
  const { data: providers, isError, isFetching, refetch } = useProviders();

  if (!providers && isError && !isFetching) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message="Can’t load the providers. Check your connection."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!providers) {
    return (
      <SkeletonGroup label="Loading providers">
        <View style={styles.section}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton key={index} width="100%" height={TILE_HEIGHT} />
          ))}
        </View>
      </SkeletonGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {providers.map(({ id, name }, index) => (
        <ProviderTile key={id} id={id} name={name} hue={TILE_HUES[index % TILE_HUES.length]!} />
      ))}
    </View>
  );
}

export function ProviderPickerScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen>
      <ScreenHeader title="Add account" onBack={goBack} />
      <ScreenScrollView>
        <View style={styles.section}>
          <SectionLabel>Where’s your mail?</SectionLabel>
          <ProviderGrid />
        </View>
        <ListSection title="Somewhere else">
          <ListRow
            title="Other IMAP"
            subtitle="Work mail or your own domain"
            icon={Server}
            hue="blue"
            hasChevron
            onPress={() => openForm(OTHER_IMAP_ID)}
          />
          <ListRow
            title="Other POP"
            subtitle="Keeps mail on this phone"
            icon={Download}
            hue="purple"
            hasChevron
            onPress={() => openForm(OTHER_POP_ID)}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  monogram: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderCurve: 'continuous',
  },
  name: { flex: 1 },
});
