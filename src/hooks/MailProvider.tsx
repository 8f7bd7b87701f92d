import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { MailContext } from '@/sync/context';
import { startEngine } from '@/sync/scheduler';

import { createPersistOptions, createQueryClient, subscribeToChanges } from './queryClient';
import { MailReactContext } from './useMailContext';

interface MailProviderProps {
  context: MailContext;
  children: ReactNode;
}

/** Runs the engine, and keeps the queries of `children` in step with the database. */
export function MailProvider({ context, children }: MailProviderProps): ReactElement {
  const [queryClient] = useState<QueryClient>(() => createQueryClient());
  const [persistOptions] = useState(() => createPersistOptions(context.services.storage));

  useEffect(() => subscribeToChanges(queryClient, context), [queryClient, context]);
  useEffect(() => startEngine(context), [context]);

  return (
    <MailReactContext.Provider value={context}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </MailReactContext.Provider>
  );
}
