import { and, eq, gt, isNotNull, ne, notInArray, sql } from 'drizzle-orm';

import { inList, type Queryable } from '../database';
import { brandLogos, type BrandLogo } from '../schema/avatars';
import { messages } from '../schema/messages';

/** Includes expired logos, which stay visible until the gateway answers again. */
export async function listLogoPaths(db: Queryable): Promise<{ domain: string; path: string }[]> {
  return db
    .select({ domain: brandLogos.domain, path: sql<string>`${brandLogos.path}` })
    .from(brandLogos)
    .where(isNotNull(brandLogos.path));
}

export async function listUnexpiredLogoDomains(
  db: Queryable,
  domains: Iterable<string>,
  now: number,
): Promise<string[]> {
  const rows = await db
    .select({ domain: brandLogos.domain })
    .from(brandLogos)
    .where(and(inList(brandLogos.domain, domains), gt(brandLogos.expiresAt, now)));
  return rows.map((row) => row.domain);
}

/** Returns the path that `logo` replaces. */
export async function replaceBrandLogo(tx: Queryable, logo: BrandLogo): Promise<string | null> {
  const [previous] = await tx
    .delete(brandLogos)
    .where(eq(brandLogos.domain, logo.domain))
    .returning();
  await tx.insert(brandLogos).values(logo);
  return previous?.path ?? null;
}

/** Deletes the rows of domains that wrote to no account other than `accountId`. */
export async function deleteAccountLogos(db: Queryable, accountId: string): Promise<BrandLogo[]> {
  const { senderEmail, bimiSelector } = messages;
  const selectorPrefix = sql`coalesce(${bimiSelector} || '._bimi.', '')`;
  const senderDomain = sql`substr(${senderEmail}, instr(${senderEmail}, '@') + 1)`;
  const otherSenderDomains = db
    .select({ domain: sql`${selectorPrefix} || ${senderDomain}` })
    .from(messages)
    .where(ne(messages.accountId, accountId));
  return db.delete(brandLogos).where(notInArray(brandLogos.domain, otherSenderDomains)).returning();
}
