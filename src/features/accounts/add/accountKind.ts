import type { Discovery, ProviderInfo } from '@/api/providers';
import type { Account } from '@/db/schema/accounts';

import type { AccountValues } from '../form/accountValues';
import { isRelatedHost, normalizeServerInput, toServerInput } from '../form/serverInput';

/** What the user chose in the picker. `provider` is null for "Other IMAP" and "Other POP". */
export interface AccountKind {
  protocol: Account['protocol'];
  provider: ProviderInfo | null;
}

export type ServerValues = Pick<AccountValues, 'incoming' | 'outgoing' | 'username'>;

export const OTHER_IMAP_ID = 'other-imap';
export const OTHER_POP_ID = 'other-pop';

export function findAccountKind(kindId: string, providers: ProviderInfo[]): AccountKind | null {
  if (kindId === OTHER_IMAP_ID) return { protocol: 'IMAP', provider: null };
  if (kindId === OTHER_POP_ID) return { protocol: 'POP', provider: null };
  const provider = providers.find(({ id }) => id === kindId);
  return provider ? { protocol: 'IMAP', provider } : null;
}

/** A chosen provider gives way only to its own regional or business variant. */
export function resolveProvider(kind: AccountKind, discovery?: Discovery): ProviderInfo | null {
  const discoveredProvider = discovery?.provider ?? null;
  if (!kind.provider) return discoveredProvider;
  const sharesOAuthServer =
    kind.provider.oauth && kind.provider.oauth.serverId === discoveredProvider?.oauth?.serverId;
  const isVariant = discoveredProvider?.name === kind.provider.name || sharesOAuthServer;
  return isVariant ? discoveredProvider : kind.provider;
}

export function listProviderHosts({ imap, pop, smtp }: ProviderInfo): string[] {
  return [imap, pop, smtp].flatMap((server) => server?.host ?? []);
}

/** False once the user has entered a host outside the provider's domains. */
export function usesProviderHosts(provider: ProviderInfo, values: ServerValues): boolean {
  return [values.incoming, values.outgoing]
    .map((server) => normalizeServerInput('IMAP', server).host)
    .every((host) => host === '' || isRelatedHost(host, listProviderHosts(provider)));
}

export function suggestServerValues(
  kind: AccountKind,
  email: string,
  discovery?: Discovery,
): ServerValues {
  const provider = resolveProvider(kind, discovery);
  const servers = provider ?? discovery?.servers;
  const usesLocalPart = !provider && discovery?.servers?.usernameFormat === 'LOCAL_PART';
  return {
    incoming: toServerInput(kind.protocol, kind.protocol === 'IMAP' ? servers?.imap : servers?.pop),
    outgoing: toServerInput('SMTP', servers?.smtp),
    username: usesLocalPart ? email.slice(0, email.lastIndexOf('@')) : '',
  };
}
