import { Picker } from '@react-native-picker/picker';
import { ChevronsUpDown, ShieldAlert } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlay/DialogProvider';
import { SectionLabel } from '@/components/SectionLabel';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { fontFamilies, radius, spacing, useTheme } from '@/theme';

import type { Security } from './serverInput';

const SECURITY_LABELS: Record<Security, string> = {
  SSL: 'SSL/TLS',
  STARTTLS: 'STARTTLS',
  NONE: 'None',
};

interface SecurityPickerProps {
  initialValue: Security;
  onConfirm(security: Security): void;
}

function SecurityPicker({ initialValue, onConfirm }: SecurityPickerProps): ReactElement {
  const { colors } = useTheme();
  const [security, setSecurity] = useState(initialValue);
  const textStyle = { color: colors.textPrimary, fontFamily: fontFamilies.bold };

  return (
    <>
      <Picker
        accessibilityLabel="Security type"
        selectedValue={security}
        onValueChange={setSecurity}
        dropdownIconColor={colors.textTertiary}
        itemStyle={textStyle}
        style={[styles.picker, textStyle, { backgroundColor: colors.surface }]}
      >
        {Object.entries(SECURITY_LABELS).map(([value, label]) => (
          <Picker.Item key={value} value={value} label={label} />
        ))}
      </Picker>
      {security === 'NONE' && (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          message="Your password and mail would reach this server unencrypted, where others on the way can read them."
        />
      )}
      <Button
        label={security === 'NONE' ? 'Use it anyway' : 'Done'}
        variant={security === 'NONE' ? 'danger' : 'primary'}
        onPress={() => onConfirm(security)}
      />
    </>
  );
}

interface SecurityFieldProps {
  label: string;
  value: Security;
  onChange(security: Security): void;
}

export function SecurityField({ label, value, onChange }: SecurityFieldProps): ReactElement {
  const { colors } = useTheme();
  const dialogs = useDialogs();

  async function chooseSecurity(): Promise<void> {
    const security = await dialogs.present<Security>({
      title: label,
      // The sheet's pan would take downward drags from the picker's wheel.
      isContentDraggable: false,
      renderContent: (resolve) => <SecurityPicker initialValue={value} onConfirm={resolve} />,
    });
    if (security) onChange(security);
  }

  return (
    <View style={styles.field}>
      <SectionLabel role="none">Security</SectionLabel>
      <SpringPressable
        aria-label={`${label}, ${SECURITY_LABELS[value]}`}
        pressedScale={0.98}
        onPress={chooseSecurity}
        style={[styles.control, { backgroundColor: colors.surface }]}
      >
        <Text weight="semibold" color={value === 'NONE' ? 'dangerText' : 'textPrimary'}>
          {SECURITY_LABELS[value]}
        </Text>
        <ChevronsUpDown size={17} color={colors.textTertiary} />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 3, gap: spacing.sm },
  control: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 15,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  picker: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radius.input,
    fontSize: 16,
  },
});
