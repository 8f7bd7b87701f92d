/** In `services.storage`: the persisted first page of the mail list. */
export const QUERY_CACHE_KEY = 'query-cache';

/** In `services.credentials`, which cannot list its keys: every `credentialRef` written. */
export const CREDENTIAL_INDEX_KEY = 'credential-index';

/** In `services.files`: the directories that are removed with the account. */
export function getAccountDirectories(accountId: string): { durable: string; cache: string } {
  return { durable: `accounts/${accountId}`, cache: `cache/accounts/${accountId}` };
}
