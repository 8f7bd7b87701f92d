import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ListSection } from '../ListSection';

export interface ConfirmationLabels {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResolve,
}: ConfirmationLabels & { onResolve(isConfirmed: boolean): void }): ReactElement {
  return (
    <View style={styles.buttons}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onResolve(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onResolve(false)} />
    </View>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  isDestructive?: boolean;
}

export interface ChoiceListProps<Value> {
  choices: readonly Choice<Value>[];
  /** Makes the choices radio buttons and checks this one. */
  selectedValue?: Value;
  /** Adds a button that dismisses the sheet. */
  cancelLabel?: string;
}

export function ChoiceList<Value>({
  choices,
  selectedValue,
  cancelLabel,
  onResolve,
}: ChoiceListProps<Value> & { onResolve(value: Value | null): void }): ReactElement {
  return (
    <>
      <ListSection>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            title={choice.label}
            subtitle={choice.detail}
            icon={choice.icon}
            leading={choice.leading}
            tone={choice.isDestructive ? 'danger' : 'default'}
            isChecked={selectedValue === undefined ? undefined : choice.value === selectedValue}
            onPress={() => onResolve(choice.value)}
          />
        ))}
      </ListSection>
      {cancelLabel !== undefined && (
        <Button label={cancelLabel} variant="secondary" onPress={() => onResolve(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
