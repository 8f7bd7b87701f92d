import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalDrafts } from '@/hooks/useDrafts';
import { spacing, useTheme } from '@/theme';

import { DraftPreview, getDraftTitles } from './DraftPreview';
import { SectionLabel } from './SectionLabel';
import { SpringPressable } from './SpringPressable';

/** The drafts that only this phone has. Those on the server are rows of the Drafts mailbox. */
export function DraftList({ accountId }: { accountId: string | null }): ReactElement | null {
  const router = useRouter();
  const { colors } = useTheme();
  const drafts = useLocalDrafts(accountId);
  if (drafts.length === 0) return null;

  return (
    <View style={[styles.list, { borderColor: colors.separator }]}>
      <SectionLabel>On this phone</SectionLabel>
      {drafts.map((draft) => {
        const { recipients, subject } = getDraftTitles(draft);
        return (
          <SpringPressable
            key={draft.id}
            aria-label={`Draft. ${recipients}. ${subject}`}
            pressedScale={0.98}
            onPress={() => router.navigate({ pathname: '/compose', params: { draftId: draft.id } })}
            style={styles.row}
          >
            <DraftPreview draft={draft} />
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  row: { paddingLeft: spacing.xs, paddingVertical: 11 },
});
