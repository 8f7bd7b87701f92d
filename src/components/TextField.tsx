import { Eye, EyeOff, type LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { fontFamilies, maxFontScale, radius, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale.content}
      {...props}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Draws the error outline when the message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** Masks the text and adds a show/hide button. */
  isSecure?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  isSecure = false,
  icon: Icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surface;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <SectionLabel role="none">{label}</SectionLabel>}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.dangerText : validBorderColor,
          },
        ]}
      >
        {Icon && <Icon size={19} color={colors.textTertiary} style={styles.icon} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(isSecure && { autoCapitalize: 'none', autoCorrect: false })}
          secureTextEntry={isSecure && !isRevealed}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, props.multiline && styles.multiline, style]}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            iconColor={colors.textTertiary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" color="dangerText" role="alert" style={styles.note}>
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textTertiary" style={styles.note}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  icon: { marginLeft: 14, marginRight: -spacing.xs },
  framedInput: { flex: 1, minWidth: 0, minHeight: 49, paddingHorizontal: 14 },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  note: { paddingHorizontal: spacing.xs },
});
