import type { Draft } from '@/db/schema/drafts';
import type { DraftContent } from '@/lib/compose/types';
import type { Unsubscribe } from '@/services/types';

import type { MailContext } from '../context';
import { autosaveDraft } from './draftCommands';

export const AUTOSAVE_DELAY_MS = 500;

export interface Autosaver {
  /** Stores the latest `content` within `AUTOSAVE_DELAY_MS`, however fast the user types. */
  schedule(content: DraftContent): void;
  /** Stores any scheduled content now. If that fails, the next call tries again. */
  flush(): Promise<void>;
  /** Ends all saving, and resolves once no write is in progress. */
  stop(): Promise<void>;
  /** True once `schedule` has been called. */
  hasChanges(): boolean;
}

export function createAutosaver(
  context: MailContext,
  initialDraft: Draft,
  onError: (error: unknown) => void,
): Autosaver {
  const lockKey = `draft:${initialDraft.id}`;
  let latestContent: DraftContent | null = null;
  let storedContent: DraftContent | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let isStopped = false;

  function flush(): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    return context.runExclusive(lockKey, async () => {
      const content = latestContent;
      if (isStopped || content === null || content === storedContent) return;
      // An unchanged quote is left out, because it can be megabytes.
      const { quote, ...otherContent } = content;
      const isQuoteStored = quote === (storedContent ?? initialDraft).quote;
      await autosaveDraft(context, initialDraft, isQuoteStored ? otherContent : content);
      storedContent = content;
    });
  }

  return {
    flush,
    schedule(content) {
      latestContent = content;
      cancelTimer ??= context.services.clock.schedule(
        () => void flush().catch(onError),
        AUTOSAVE_DELAY_MS,
      );
    },
    stop() {
      isStopped = true;
      return flush();
    },
    hasChanges: () => latestContent !== null,
  };
}
