import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useDialogs } from '@/components/overlay/DialogProvider';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'hue'> {
  choices: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** Shows the selected choice, and opens a sheet of all choices. */
export function ChoiceRow<Value extends string | number>({
  choices,
  selectedValue,
  onChange,
  ...props
}: ChoiceRowProps<Value>): ReactElement {
  const dialogs = useDialogs();

  async function chooseValue(): Promise<void> {
    const value = await dialogs.choose({ title: props.title, choices, selectedValue });
    if (value !== null) onChange(value);
  }

  const label = choices.find(({ value }) => value === selectedValue)?.label;
  return <ListRow {...props} value={label} onPress={chooseValue} />;
}
