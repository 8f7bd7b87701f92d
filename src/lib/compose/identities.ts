import { isSameEmail } from '../addresses';
import type { Identity } from './types';

interface SendingAccount {
  id: string;
  displayName: string;
  email: string;
}

interface SendingAlias {
  id: string;
  accountId: string;
  name: string;
  email: string;
  isDefault: boolean;
}

/** The account's own address, then its aliases. Exactly one of them is the default. */
export function listIdentities(account: SendingAccount, allAliases: SendingAlias[]): Identity[] {
  const aliases = allAliases.filter((alias) => alias.accountId === account.id);
  return [
    {
      accountId: account.id,
      aliasId: null,
      name: account.displayName,
      email: account.email,
      isDefault: !aliases.some((alias) => alias.isDefault),
    },
    ...aliases.map(({ id, accountId, name, email, isDefault }) => ({
      accountId,
      aliasId: id,
      name,
      email,
      isDefault,
    })),
  ];
}

/** The identity of `accountId` that matches the earliest of `emails`, or else its default. */
export function selectIdentity(
  identities: Identity[],
  accountId: string,
  emails: string[] = [],
): Identity {
  const candidates = identities.filter((identity) => identity.accountId === accountId);
  const matches = emails.flatMap((email) =>
    candidates.filter((identity) => isSameEmail(identity.email, email)),
  );
  const identity = matches[0] ?? candidates.find(({ isDefault }) => isDefault);
  if (!identity) throw new Error(`identities has no entry for accountId ${accountId}`);
  return identity;
}

/** The identity that wrote or received `original`: From, To, Cc, then Delivered-To. */
export function selectReplyIdentity(
  identities: Identity[],
  original: {
    accountId: string;
    sender: { email: string };
    to: { email: string }[];
    cc: { email: string }[];
    deliveredTo: string[];
  },
): Identity {
  const emails = [original.sender, ...original.to, ...original.cc].map(({ email }) => email);
  return selectIdentity(identities, original.accountId, [...emails, ...original.deliveredTo]);
}

/** The signature after a change of account. One that the user edited stays. */
export function switchSignature(
  currentSignature: string,
  previousAccountSignature: string,
  nextAccountSignature: string,
): string {
  return currentSignature === previousAccountSignature ? nextAccountSignature : currentSignature;
}
