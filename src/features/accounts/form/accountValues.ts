import { object, string, ValidationError, type AnyObjectSchema } from 'yup';

import type { Account } from '@/db/schema/accounts';
import { getEmailDomain, isValidEmail } from '@/lib/addresses';
import { extractEmail } from '@/lib/compose/recipients';
import { collapseWhitespace } from '@/lib/text';
import type { ServerSettings } from '@/sync/credentials';

import { isRelatedHost, normalizeServerInput, type ServerInput } from './serverInput';

export interface AccountValues {
  displayName: string;
  email: string;
  password: string;
  /** Empty means the email address. */
  username: string;
  incoming: ServerInput;
  outgoing: ServerInput;
}

/** The validated fields, in the order of the form. */
export const FIELD_PATHS = [
  'displayName',
  'email',
  'password',
  'incoming.host',
  'incoming.port',
  'outgoing.host',
  'outgoing.port',
] as const;

export type FieldPath = (typeof FIELD_PATHS)[number];
export type FieldErrors = Partial<Record<FieldPath, string>>;

export interface InputRules {
  protocol: Account['protocol'];
  isAppPassword: boolean;
  /** The error for an empty password. Null if the password may be empty. */
  missingPasswordMessage: string | null;
  /** With OAuth, the provider's hosts: only their domains may receive the token. */
  oauthHosts: string[] | null;
  existingEmails: string[];
}

const MAX_PORT = 65535;

function createServerSchema({ oauthHosts }: InputRules): AnyObjectSchema {
  return object({
    host: string()
      .required('Enter the server’s name.')
      .max(253, 'That name is too long.')
      .matches(/^[\p{L}\p{N}_.:-]+$/u, {
        message: 'Enter a name like mail.example.com.',
        excludeEmptyString: true,
      })
      .test(
        'oauthHost',
        'This sign-in only works with your provider’s own servers.',
        (host) => !host || !oauthHosts || isRelatedHost(host, oauthHosts),
      ),
    port: string().test(
      'port',
      `Use 1 to ${MAX_PORT}.`,
      (port = '') => /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT,
    ),
  });
}

export function normalizeEmail(text: string): string {
  return extractEmail(text).trim().toLowerCase();
}

/** Returns null unless `text` is a complete address. */
export function parseEmailDomain(text: string): string | null {
  const email = normalizeEmail(text);
  return isValidEmail(email) ? getEmailDomain(email) : null;
}

export function normalizeValues(values: AccountValues, rules: InputRules): AccountValues {
  return {
    displayName: collapseWhitespace(values.displayName),
    email: normalizeEmail(values.email),
    // Providers display an app password in groups, but a chosen password may contain spaces.
    password: values.password.replace(rules.isAppPassword ? /\s/g : /[\r\n]/g, ''),
    username: values.username.trim(),
    incoming: normalizeServerInput(rules.protocol, values.incoming),
    outgoing: normalizeServerInput('SMTP', values.outgoing),
  };
}

export function validateValues(values: AccountValues, rules: InputRules): FieldErrors {
  const schema = object({
    displayName: string().required('Enter the name that people see on your mail.'),
    email: string()
      .test('format', 'Enter an address like you@example.com.', (email = '') => isValidEmail(email))
      .notOneOf(rules.existingEmails, 'You’ve already added this account.'),
    password: rules.missingPasswordMessage
      ? string().required(rules.missingPasswordMessage)
      : string(),
    incoming: createServerSchema(rules),
    outgoing: createServerSchema(rules),
  });
  try {
    schema.validateSync(normalizeValues(values, rules), { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

export function toServerSettings(
  { email, username, incoming, outgoing }: AccountValues,
  protocol: Account['protocol'],
  authType: Account['authType'],
): ServerSettings {
  return {
    protocol,
    authType,
    username: username || email,
    incomingHost: incoming.host,
    incomingPort: Number(incoming.port),
    incomingSecurity: incoming.security,
    outgoingHost: outgoing.host,
    outgoingPort: Number(outgoing.port),
    outgoingSecurity: outgoing.security,
  };
}
