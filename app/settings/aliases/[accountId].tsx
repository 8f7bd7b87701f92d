import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AliasesScreen } from '@/features/compose/aliases/AliasesScreen';

export default function AliasesRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  return <AliasesScreen accountId={accountId} onBack={router.back} />;
}
