import type { Address } from './mailTypes';

const MAX_EMAIL_LENGTH = 254;

const ATOM = String.raw`[\p{L}\p{N}!#$%&'*+/=?^_\x60{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?`;
const EMAIL_PATTERN = new RegExp(`^${ATOM}(?:\\.${ATOM})*@${LABEL}(?:\\.${LABEL})+$`, 'u');

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

export function isSameEmail(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function includesEmail(addresses: { email: string }[], email: string): boolean {
  return addresses.some((address) => isSameEmail(address.email, email));
}

export function getEmailDomain(email: string): string {
  return email
    .slice(email.lastIndexOf('@') + 1)
    .trim()
    .toLowerCase();
}

export function getSenderName({ name, email }: Address): string {
  return name || email || 'Unknown sender';
}
