import { useState } from 'react';

import type { ThreadMessage } from '@/db/threads';
import { runInBackground } from '@/sync/context';

import { useRemoteImageSender } from './useRemoteImageSender';

export interface RemoteImages {
  isPending: boolean;
  areLoaded: boolean;
  canRememberSender: boolean;
  load(): void;
  rememberSender(): void;
}

export function useRemoteImages(message: ThreadMessage): RemoteImages {
  const [isRequested, setIsRequested] = useState(false);
  const sender = useRemoteImageSender(message);
  // Anyone can write a remembered address in From.
  const isSenderCredible =
    message.senderEmail !== '' && message.dmarc !== 'fail' && !message.isSpam;

  return {
    isPending: sender.isAllowed === undefined,
    areLoaded: isRequested || (isSenderCredible && sender.isAllowed === true),
    canRememberSender: isSenderCredible && sender.isAllowed === false,
    load: () => setIsRequested(true),
    rememberSender: () => runInBackground(sender.setIsAllowed(true)),
  };
}
