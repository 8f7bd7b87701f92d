import { Ellipsis } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { Quote } from '@/lib/compose/types';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

/** iOS draws nothing for a text view taller than its largest texture. */
const MAX_PREVIEW_LENGTH = 4000;

interface QuotedTextProps {
  quote: Quote;
  isInitiallyExpanded: boolean;
  onRemove(): void;
}

function getPreviewText({ text }: Quote): string {
  const preview = text.slice(0, MAX_PREVIEW_LENGTH).replace(/^> ?/gm, '');
  return text.length > MAX_PREVIEW_LENGTH ? `${preview}…` : preview;
}

export function QuotedText({
  quote,
  isInitiallyExpanded,
  onRemove,
}: QuotedTextProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View>
      <View style={styles.controls}>
        <SpringPressable
          aria-label="Quoted text"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <View style={[styles.pill, { backgroundColor: colors.surface }]}>
            <Ellipsis size={18} color={colors.textSecondary} />
          </View>
        </SpringPressable>
        {isExpanded && (
          <Button
            label="Remove quote"
            variant="plain"
            size="small"
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      {isExpanded && (
        <View style={[styles.quote, { borderColor: colors.track }]}>
          <Text variant="subhead" color="textSecondary" selectable>
            {getPreviewText(quote)}
          </Text>
          {quote.html !== null && (
            <Text variant="caption" color="textTertiary">
              Sent with its original formatting
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingHorizontal: 13, paddingVertical: spacing.xs, borderRadius: radius.full },
  remove: { paddingHorizontal: 0 },
  quote: { gap: spacing.md, paddingLeft: spacing.md, borderLeftWidth: 2 },
});
