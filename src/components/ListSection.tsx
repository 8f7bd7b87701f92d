import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each pair of children. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View style={[styles.separator, { backgroundColor: colors.separator }]} />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textTertiary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { padding: 0, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.xs },
});
