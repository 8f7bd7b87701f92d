import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDialogs } from '@/components/overlay/DialogProvider';

/** Asks before a back button or swipe closes a form that holds unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Leave without saving?',
      message: 'What you typed here will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
