import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { SignInSettingsScreen } from '@/features/accounts/edit/SignInSettingsScreen';
import { useAccount } from '@/hooks/useAccounts';

export default function SignInSettingsRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const account = useAccount(accountId);
  return account ? <SignInSettingsScreen account={account} /> : <Screen />;
}
