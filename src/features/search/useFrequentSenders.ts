import { useQuery } from '@tanstack/react-query';

import { listOwnAddresses } from '@/db/accounts';
import { listContactTotals } from '@/db/contactTotals';
import { useMailContext } from '@/hooks/useMailContext';
import { rankContacts } from '@/lib/compose/contactRanking';
import type { Address } from '@/lib/mailTypes';
import type { MailContext } from '@/sync/context';

const MAX_SENDER_COUNT = 10;

/** Senders whom the user has written to come first, which puts people before newsletters. */
async function listFrequentSenders({ db, services }: MailContext): Promise<Address[]> {
  const ownAddresses = await listOwnAddresses(db);
  const senders = (await listContactTotals(db)).filter(
    ({ email, receiveCount }) => receiveCount > 0 && !ownAddresses.has(email),
  );
  const answered = senders.filter(({ sendCount }) => sendCount > 0);
  const unanswered = senders.filter(({ sendCount }) => sendCount === 0);
  return [answered, unanswered]
    .flatMap((group) => rankContacts(group, services.clock.now()))
    .slice(0, MAX_SENDER_COUNT)
    .map((contact) => contact.recipient);
}

/** Read once per mount, so that a sync does not reorder them. Undefined while loading. */
export function useFrequentSenders(): Address[] | undefined {
  const context = useMailContext();
  return useQuery({
    queryKey: ['contacts', 'frequentSenders'],
    queryFn: () => listFrequentSenders(context),
    gcTime: 0,
  }).data;
}
