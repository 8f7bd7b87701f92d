import { useStore } from '@tanstack/react-form';
import { ReplyAll } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { listRecipients } from '@/lib/compose/recipients';
import {
  addRecipients,
  getReplyAllAdditions,
  removeRecipients,
  type ReplyRecipients,
} from '@/lib/compose/reply';
import type { Recipients } from '@/lib/compose/types';
import { useServices } from '@/services/ServicesProvider';

import type { ComposeForm } from './useComposeForm';

const MIN_WIDTH_FOR_LABEL = 340;

interface ReplyAllSwitchProps {
  form: ComposeForm;
  recipients: ReplyRecipients;
}

/** Switching off removes only the people whom switching on added. */
export function ReplyAllSwitch({ form, recipients }: ReplyAllSwitchProps): ReactElement | null {
  const { system } = useServices();
  const isLabelHidden = useIsNarrow(MIN_WIDTH_FOR_LABEL);
  const isOn = useStore(form.store, (state) => state.values.mode === 'replyAll');
  const otherPeople = getReplyAllAdditions(recipients.reply, recipients.replyAll);
  const [addedPeople, setAddedPeople] = useState(otherPeople);
  if (listRecipients(otherPeople).length === 0) return null;

  function applyMode(mode: 'reply' | 'replyAll', { to, cc }: Recipients): void {
    form.setFieldValue('mode', mode);
    form.setFieldValue('to', to);
    form.setFieldValue('cc', cc);
  }

  function toggleMode(): void {
    const { values } = form.state;
    system.playHaptic('selection');
    if (isOn) {
      applyMode('reply', removeRecipients(values, addedPeople));
    } else {
      const additions = getReplyAllAdditions(values, recipients.replyAll);
      setAddedPeople(additions);
      applyMode('replyAll', addRecipients(values, additions));
    }
  }

  const switchProps = {
    role: 'switch',
    'aria-checked': isOn,
    label: 'Reply all',
    icon: ReplyAll,
    variant: isOn ? 'tinted' : 'secondary',
    onPress: toggleMode,
  } as const;
  return isLabelHidden ? <IconButton {...switchProps} /> : <Button {...switchProps} size="small" />;
}
