import { useQuery } from '@tanstack/react-query';

import { listContactTotals } from '@/db/contactTotals';
import { useMailContext } from '@/hooks/useMailContext';
import { rankContacts, type RankedContact } from '@/lib/compose/contactRanking';

/** Read once per mount, so that a sync does not reorder suggestions under the user's finger. */
export function useRankedContacts(): RankedContact[] {
  const { db, services } = useMailContext();
  const { data = [] } = useQuery({
    queryKey: ['contacts', 'ranked'],
    queryFn: async () => rankContacts(await listContactTotals(db), services.clock.now()),
    gcTime: 0,
  });
  return data;
}
