import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScale,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const TITLE_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

export function Text({
  variant = 'callout',
  weight,
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale[TITLE_VARIANTS.includes(variant) ? 'control' : 'content']}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
