import { useEffect, useEffectEvent, useState } from 'react';

import type { ThreadMessage } from '@/db/threads';
import { useMailContext } from '@/hooks/useMailContext';
import type { ThreadListItem } from '@/lib/mailTypes';
import { setThreadsSeen } from '@/sync/actions/threadActions';
import { runInBackground } from '@/sync/context';

import type { Step } from './messageSwipe';

interface Position {
  /** An id, because a sync can insert messages before the current one. */
  messageId: string | undefined;
  entryStep: Step | null;
}

interface ReadingPosition {
  index: number;
  entryStep: Step | null;
  newMessageIds: ReadonlySet<string>;
  showMessage(index: number): void;
}

function findInitialMessage(
  messages: ThreadMessage[],
  requestedId: string | undefined,
): ThreadMessage | undefined {
  const candidates = messages.filter((message) => !message.isDraft);
  return (
    messages.find((message) => message.id === requestedId) ??
    candidates.find((message) => !message.seen) ??
    candidates.at(-1)
  );
}

/** Tracks the displayed message, and marks the thread read whenever that changes. */
export function useReadingPosition(
  thread: ThreadListItem,
  messages: ThreadMessage[],
  initialMessageId: string | undefined,
): ReadingPosition {
  const context = useMailContext();
  const [newMessageIds] = useState(
    () => new Set(messages.filter((message) => !message.seen).map((message) => message.id)),
  );
  const [position, setPosition] = useState<Position>(() => ({
    messageId: findInitialMessage(messages, initialMessageId)?.id,
    entryStep: null,
  }));

  const foundIndex = messages.findIndex((message) => message.id === position.messageId);
  const index = foundIndex >= 0 ? foundIndex : messages.length - 1;

  // Not reactive to the thread: that would undo "Mark as unread" before the screen closes.
  const markThreadRead = useEffectEvent(() => {
    if (thread.unreadCount === 0 && messages.every((message) => message.seen)) return;
    runInBackground(setThreadsSeen(context, { threadIds: thread.threadIds }, true));
  });
  useEffect(() => markThreadRead(), [position.messageId]);

  function showMessage(nextIndex: number): void {
    if (nextIndex === index) return;
    setPosition({ messageId: messages[nextIndex]?.id, entryStep: nextIndex > index ? 1 : -1 });
  }

  return { index, entryStep: position.entryStep, newMessageIds, showMessage };
}
