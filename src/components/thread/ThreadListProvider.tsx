import { useQuery } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { listAccounts } from '@/db/accounts';
import { useMailContext } from '@/hooks/useMailContext';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import type { ThreadListItem } from '@/lib/mailTypes';
import { getAccountColor } from '@/theme';

import { createSwipeGroup, type SwipeGroup } from './swipeGroup';
import type { AccountTag } from './ThreadRow';
import { useThreadCommands, type ThreadCommands, type ThreadSource } from './useThreadCommands';

interface ThreadListHandlers {
  onOpen(item: ThreadListItem): void;
  /** Without it, the list has no multi-select. */
  onToggleSelection?(item: ThreadListItem): void;
}

interface ThreadListContextValue extends ThreadListHandlers {
  source: ThreadSource;
  commands: ThreadCommands;
  swipeGroup: SwipeGroup;
  accountTags: AccountTag[];
  showsAvatars: boolean;
  nowMs: number;
}

const ThreadListContext = createContext<ThreadListContextValue | null>(null);

const NO_ACCOUNT_TAGS: AccountTag[] = [];

/** Unlike the accounts themselves, the tags keep their identity through each sync. */
function useAccountTags(): AccountTag[] {
  const { db } = useMailContext();
  const { data: tags } = useQuery({
    queryKey: ['accounts', 'tags'],
    queryFn: async () =>
      (await listAccounts(db)).map((account) => ({
        id: account.id,
        name: account.shortName,
        color: getAccountColor(account),
      })),
  });
  return tags && tags.length > 1 ? tags : NO_ACCOUNT_TAGS;
}

interface ThreadListProviderProps extends ThreadListHandlers {
  source?: ThreadSource;
  children: ReactNode;
}

/** Gives each `SwipeableThreadRow` what all rows share. A changed prop renders every row. */
export function ThreadListProvider({
  source,
  onOpen,
  onToggleSelection,
  children,
}: ThreadListProviderProps): ReactElement {
  const commands = useThreadCommands(source);
  const [swipeGroup] = useState(createSwipeGroup);
  const accountTags = useAccountTags();
  const showsAvatars = useSettings().showAvatars;
  const nowMs = useNow('day');

  const value = useMemo(
    () => ({
      source,
      onOpen,
      onToggleSelection,
      commands,
      swipeGroup,
      accountTags,
      showsAvatars,
      nowMs,
    }),
    [source, onOpen, onToggleSelection, commands, swipeGroup, accountTags, showsAvatars, nowMs],
  );
  return <ThreadListContext value={value}>{children}</ThreadListContext>;
}

export function useThreadListContext(): ThreadListContextValue {
  const value = useContext(ThreadListContext);
  if (!value) throw new Error('useThreadListContext requires a ThreadListProvider ancestor');
  return value;
}
