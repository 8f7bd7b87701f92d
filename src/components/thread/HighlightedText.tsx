import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { splitByMatches } from '@/lib/textMatches';
import { useTheme } from '@/theme';

import { Text, type TextProps } from '../Text';

interface HighlightedTextProps extends TextProps {
  terms?: readonly string[];
  children: string;
}

/** One line of text with each match of `terms` marked. Right-to-left text stays on the left. */
export function HighlightedText({ terms, children, ...props }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const matchStyle = { backgroundColor: colors.highlight, color: colors.textPrimary };

  return (
    <Text numberOfLines={1} align="left" {...props}>
      {terms?.length
        ? splitByMatches(children, terms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <NativeText key={index} testID="search-match" style={[styles.match, matchStyle]}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({ match: { borderRadius: 4 } });
