import { Check, ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type Hue } from '@/theme';

import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

export interface ListRowProps extends Omit<SpringPressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Draws `icon` on a tinted tile. */
  hue?: Hue;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row that has a `value`. */
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  tone?: 'default' | 'primary' | 'danger';
}

const TITLE_COLORS = {
  default: 'textPrimary',
  primary: 'primaryText',
  danger: 'dangerText',
} as const;

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  hue,
  leading,
  value,
  trailing,
  hasChevron,
  isChecked,
  tone = 'default',
  style,
  ...props
}: ListRowProps): ReactElement {
  const { colors, tints } = useTheme();
  const titleColor = TITLE_COLORS[tone];
  const isPressable = Boolean(props.onPress);

  const content = (
    <>
      {leading}
      {Icon && hue && (
        <View style={[styles.tile, { backgroundColor: tints[hue].fill }]}>
          <Icon size={18} color={tints[hue].ink} />
        </View>
      )}
      {Icon && !hue && (
        <Icon size={20} color={colors[tone === 'default' ? 'textSecondary' : titleColor]} />
      )}
      <View style={styles.titles}>
        <Text variant="subhead" weight="bold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="subhead"
          weight="semibold"
          color="textTertiary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {isChecked && <Check size={20} strokeWidth={2.5} color={colors.primaryText} />}
      {(hasChevron ?? (isPressable && value !== undefined)) && (
        <ChevronRight size={17} color={colors.textTertiary} style={styles.chevron} />
      )}
    </>
  );

  if (!isPressable) {
    return (
      <View testID={props.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...(isChecked !== undefined && { role: 'radio', 'aria-checked': isChecked })}
      pressedScale={0.985}
      {...props}
      style={[styles.row, style]}
    >
      {content}
    </SpringPressable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hue' | 'leading' | 'disabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.subtitle}
      pressedScale={1}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  tile: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
