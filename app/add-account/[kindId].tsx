import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddAccountScreen } from '@/features/accounts/add/AddAccountScreen';

export default function AddAccountRoute(): ReactElement {
  const { kindId } = useLocalSearchParams<{ kindId: string }>();
  return <AddAccountScreen kindId={kindId} />;
}
