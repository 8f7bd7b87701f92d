import { and, eq, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';
import type { Address } from '@/lib/mailTypes';

import { inList, insertMissingRows, type Queryable } from './database';
import { contacts, contactSources, type Contact } from './schema/contacts';

const CONTACTS_PER_STATEMENT = 500;

/** The recipients of a sent message, or the sender of a received one. */
export interface ContactSource {
  messageKey: string;
  direction: 'sent' | 'received';
  addresses: Address[];
  date: number;
}

function sumContacts(accountId: string, sources: ContactSource[]): Contact[] {
  const contactsByEmail = new Map<string, Contact>();
  for (const source of [...sources].sort((left, right) => left.date - right.date)) {
    const namesByEmail = new Map(source.addresses.map((a) => [a.email.toLowerCase(), a.name]));
    for (const [email, name] of namesByEmail) {
      if (!email.includes('@')) continue;
      const previous = contactsByEmail.get(email);
      contactsByEmail.set(email, {
        email,
        accountId,
        name: name || (previous?.name ?? null),
        sendCount: (previous?.sendCount ?? 0) + Number(source.direction === 'sent'),
        receiveCount: (previous?.receiveCount ?? 0) + Number(source.direction === 'received'),
        lastUsedAt: source.date,
      });
    }
  }
  return [...contactsByEmail.values()];
}

/** Adds the sources that are not yet counted to the contacts. The newest name wins. */
export async function learnContacts(
  tx: Queryable,
  accountId: string,
  sources: ContactSource[],
): Promise<void> {
  if (sources.length === 0) return;
  const sourcesByKey = new Map(sources.map((source) => [source.messageKey, source]));
  const counted = await tx
    .select()
    .from(contactSources)
    .where(
      and(
        eq(contactSources.accountId, accountId),
        inList(contactSources.messageKey, sourcesByKey.keys()),
      ),
    );
  for (const { messageKey } of counted) sourcesByKey.delete(messageKey);
  await insertMissingRows(
    tx,
    contactSources,
    [...sourcesByKey.keys()].map((messageKey) => ({ accountId, messageKey })),
  );

  const learned = sumContacts(accountId, [...sourcesByKey.values()]);
  for (const chunk of splitIntoChunks(learned, CONTACTS_PER_STATEMENT)) {
    await tx
      .insert(contacts)
      .values(chunk)
      .onConflictDoUpdate({
        target: [contacts.email, contacts.accountId],
        set: {
          name: sql`iif(excluded.last_used_at >= last_used_at,
            coalesce(excluded.name, name), coalesce(name, excluded.name))`,
          sendCount: sql`send_count + excluded.send_count`,
          receiveCount: sql`receive_count + excluded.receive_count`,
          lastUsedAt: sql`max(last_used_at, excluded.last_used_at)`,
        },
      });
  }
}
