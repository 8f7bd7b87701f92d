import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { AccountSettingsScreen } from '@/features/accounts/edit/AccountSettingsScreen';
import { useAccount } from '@/hooks/useAccounts';

export default function AccountSettingsRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const account = useAccount(accountId);
  return account ? <AccountSettingsScreen account={account} /> : <Screen />;
}
