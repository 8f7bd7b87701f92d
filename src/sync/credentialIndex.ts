import { listAccounts } from '@/db/accounts';

import type { MailContext } from './context';
import { CREDENTIAL_INDEX_KEY } from './storageKeys';

async function readIndex({ services }: MailContext): Promise<string[]> {
  const json = await services.credentials.getItem(CREDENTIAL_INDEX_KEY);
  return json === null ? [] : (JSON.parse(json) as string[]);
}

function writeIndex({ services }: MailContext, credentialRefs: string[]): Promise<void> {
  return services.credentials.setItem(CREDENTIAL_INDEX_KEY, JSON.stringify(credentialRefs));
}

/**
 * Lists `credentialRef` in the index, then runs `storeAccount`. A purge waits for both, and after
 * a crash between them it still finds the entry.
 */
export function withIndexedCredential<Result>(
  context: MailContext,
  credentialRef: string,
  storeAccount: () => Promise<Result>,
): Promise<Result> {
  return context.runExclusive(CREDENTIAL_INDEX_KEY, async () => {
    await writeIndex(context, [...(await readIndex(context)), credentialRef]);
    return storeAccount();
  });
}

/** Removes the entries that no account uses. The iOS keychain outlives an uninstall. */
export function purgeUnusedCredentials(context: MailContext): Promise<void> {
  return context.runExclusive(CREDENTIAL_INDEX_KEY, async () => {
    const usedRefs = (await listAccounts(context.db)).map((account) => account.credentialRef);
    const unusedRefs = (await readIndex(context)).filter((ref) => !usedRefs.includes(ref));
    if (unusedRefs.length === 0) return;
    for (const ref of unusedRefs) await context.services.credentials.removeItem(ref);
    await writeIndex(context, usedRefs);
  });
}
