import { createContext, useContext } from 'react';

import type { MailContext } from '@/sync/context';

export const MailReactContext = createContext<MailContext | null>(null);

export function useMailContext(): MailContext {
  const context = useContext(MailReactContext);
  if (!context) throw new Error('useMailContext requires a MailProvider ancestor.');
  return context;
}
