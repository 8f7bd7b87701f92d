import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttachmentScreen } from '@/features/conversation/attachments/AttachmentScreen';

export default function AttachmentRoute(): ReactElement {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  return <AttachmentScreen attachmentId={attachmentId} />;
}
