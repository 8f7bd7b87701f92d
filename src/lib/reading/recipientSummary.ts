import { getSenderName } from '../addresses';
import { getNameWords } from '../avatars/initials';
import type { Address } from '../mailTypes';

const MAX_NAME_COUNT = 3;

type OwnAddresses = ReadonlySet<string>;

export function getShortName(address: Address): string {
  return getNameWords(address)[0] ?? getSenderName(address);
}

function listNames(addresses: Address[], ownAddresses: OwnAddresses): string {
  const others = addresses.filter(({ email }) => !ownAddresses.has(email.toLowerCase()));
  const names = [...(others.length < addresses.length ? ['me'] : []), ...others.map(getShortName)];
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return names.slice(0, MAX_NAME_COUNT).join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
}

/** Returns "to me, Jonas · cc Hana". */
export function summarizeRecipients(
  recipients: Record<'to' | 'cc' | 'bcc', Address[]>,
  ownAddresses: OwnAddresses,
): string {
  const sections = (['to', 'cc', 'bcc'] as const)
    .filter((field) => recipients[field].length > 0)
    .map((field) => `${field} ${listNames(recipients[field], ownAddresses)}`);
  return sections.join(' · ') || 'to undisclosed recipients';
}
