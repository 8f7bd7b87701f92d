import { useQuery } from '@tanstack/react-query';

import { isRemoteImageSender, setRemoteImageSender } from '@/db/reading/remoteImageSenders';
import type { Message } from '@/db/schema/messages';
import { useMailContext } from '@/hooks/useMailContext';

const TOPIC = 'remoteImageSenders';

interface RemoteImageSender {
  /** Undefined while loading. */
  isAllowed: boolean | undefined;
  setIsAllowed(isAllowed: boolean): Promise<void>;
}

/** Whether the user always loads images from the sender of `message`, in its account. */
export function useRemoteImageSender(
  message: Pick<Message, 'accountId' | 'senderEmail'>,
): RemoteImageSender {
  const { db, changes } = useMailContext();
  const sender = { accountId: message.accountId, email: message.senderEmail };
  const { data, isError } = useQuery({
    queryKey: [TOPIC, sender],
    queryFn: () => isRemoteImageSender(db, sender),
  });

  async function setIsAllowed(isAllowed: boolean): Promise<void> {
    await setRemoteImageSender(db, sender, isAllowed);
    changes.emit(TOPIC);
  }

  return { isAllowed: isError ? false : data, setIsAllowed };
}
