import { useRef } from 'react';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { removeDuplicates } from '@/lib/collections';

/**
 * Returns a function that shows the user the hosts that will receive the password, and resolves to
 * false if the user declines. It does not ask twice for the same hosts.
 */
export function useHostConfirmation(): (hosts: string[]) => Promise<boolean> {
  const dialogs = useDialogs();
  const confirmedHostList = useRef<string | null>(null);

  return async (hosts) => {
    const hostList = removeDuplicates(hosts).join(' and ');
    if (hostList === confirmedHostList.current) return true;
    const isConfirmed = await dialogs.confirm({
      title: 'Are these your servers?',
      message: `Braid looked them up from your address. Your password will go to ${hostList}.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Go back',
    });
    if (isConfirmed) confirmedHostList.current = hostList;
    return isConfirmed;
  };
}
