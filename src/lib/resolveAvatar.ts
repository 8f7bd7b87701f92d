import type { DmarcResult } from './mailTypes';

export interface AvatarPerson {
  name?: string | null;
  email: string;
  /** The provider's result for the message that this person sent. Absent for a recipient. */
  dmarc?: DmarcResult;
  /** True if that message is in Spam. */
  isSpam?: boolean;
}

/** Image URIs. Photos are keyed by lower-case address, logos by lower-case domain. */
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

export function getPhotoKey(email: string): string {
  return email.trim().toLowerCase();
}

export function getEmailDomain(email: string): string {
  return getPhotoKey(email.slice(email.lastIndexOf('@') + 1));
}

/** Returns the domain whose logo this message may show, or null if it may show none. */
export function getLogoDomain(person: AvatarPerson): string | null {
  return person.dmarc === 'pass' && !person.isSpam ? getEmailDomain(person.email) : null;
}
