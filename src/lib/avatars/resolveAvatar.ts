import { getEmailDomain } from '../addresses';
import type { DmarcResult } from '../mailTypes';

/** The properties of one message that decide its sender's picture. A recipient has none. */
export interface SenderFacts {
  dmarc?: DmarcResult;
  isSpam?: boolean;
  bimiSelector?: string | null;
}

export interface AvatarPerson extends SenderFacts {
  name?: string | null;
  email: string;
}

/** Image URIs. Photos are keyed by lower-case address, logos by `getLogoDomain`. */
export interface AvatarSources {
  chosenPhotos: ReadonlyMap<string, string>;
  contactPhotos: ReadonlyMap<string, string>;
  logos: ReadonlyMap<string, string>;
  /** URIs that failed to load. */
  brokenUris: ReadonlySet<string>;
}

export type ResolvedAvatar =
  | { kind: 'forged' | 'initials'; uri: null }
  | { kind: 'chosenPhoto' | 'contactPhoto' | 'logo'; uri: string };

export type AvatarKind = ResolvedAvatar['kind'];

/** Picks the picture for one message's sender, or for a recipient. */
export function resolveAvatar(person: AvatarPerson, sources: AvatarSources): ResolvedAvatar {
  if (person.dmarc === 'fail') return { kind: 'forged', uri: null };

  const photoKey = getPhotoKey(person.email);
  const logoDomain = getLogoDomain(person);
  const candidates = [
    ['chosenPhoto', sources.chosenPhotos.get(photoKey)],
    ['contactPhoto', sources.contactPhotos.get(photoKey)],
    ['logo', logoDomain === null ? undefined : sources.logos.get(logoDomain)],
  ] as const;
  for (const [kind, uri] of candidates) {
    if (uri !== undefined && !sources.brokenUris.has(uri)) return { kind, uri };
  }
  return { kind: 'initials', uri: null };
}

export function getSenderFacts({ dmarc, isSpam, bimiSelector }: SenderFacts): SenderFacts {
  return { dmarc, isSpam, bimiSelector };
}

export function getPhotoKey(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns the name under which the gateway serves this message's logo, or null if ineligible. */
export function getLogoDomain(person: AvatarPerson): string | null {
  if (person.dmarc !== 'pass' || person.isSpam) return null;
  const domain = getEmailDomain(person.email);
  return person.bimiSelector ? `${person.bimiSelector}._bimi.${domain}` : domain;
}
