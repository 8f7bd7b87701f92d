import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { PAGE_MARGIN } from '../layout';

interface BodyPlaceholderProps {
  snippet: string;
  isLoading: boolean;
}

/** The start of the message, which is known before its body is. */
export function BodyPlaceholder({ snippet, isLoading }: BodyPlaceholderProps): ReactElement {
  return (
    <View style={styles.placeholder}>
      {snippet !== '' && (
        <Text variant="body" color="textSecondary">
          {snippet}
        </Text>
      )}
      {isLoading && (
        <SkeletonGroup label="Loading message" style={styles.lines}>
          <Skeleton width="96%" />
          <Skeleton width="88%" />
          <Skeleton width="54%" />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.lg, paddingHorizontal: PAGE_MARGIN },
  lines: { gap: spacing.md },
});
