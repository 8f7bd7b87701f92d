import { Redirect, useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { SenderScreen } from '@/features/sender/SenderScreen';

export default function SenderRoute(): ReactElement {
  // useLocalSearchParams decodes each value a second time, which corrupts an address with "%".
  const params: { email?: unknown; name?: unknown; messageId?: unknown } = useRoute().params ?? {};
  const [email, name, messageId] = [params.email, params.name, params.messageId].map((value) =>
    typeof value === 'string' ? value : undefined,
  );
  if (!email) return <Redirect href="/" />;
  return <SenderScreen email={email} name={name} messageId={messageId} />;
}
