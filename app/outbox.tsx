import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OutboxScreen } from '@/features/compose/outbox/OutboxScreen';

export default function OutboxRoute(): ReactElement {
  return <OutboxScreen onBack={router.back} />;
}
