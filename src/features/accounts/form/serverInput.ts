import { getDomain } from 'tldts';

import type { Schemas } from '@/api/types';

export type Security = Schemas['ServerSettings']['security'];
export type ServerProtocol = 'IMAP' | 'POP' | 'SMTP';

/** One server's fields, as typed. */
export interface ServerInput {
  host: string;
  port: string;
  security: Security;
}

const DEFAULT_PORTS: Record<ServerProtocol, Record<Security, string>> = {
  IMAP: { SSL: '993', STARTTLS: '143', NONE: '143' },
  POP: { SSL: '995', STARTTLS: '110', NONE: '110' },
  SMTP: { SSL: '465', STARTTLS: '587', NONE: '587' },
};

export function toServerInput(
  protocol: ServerProtocol,
  server: Schemas['ServerSettings'] | null | undefined,
): ServerInput {
  if (!server) return { host: '', port: DEFAULT_PORTS[protocol].SSL, security: 'SSL' };
  return { ...server, port: String(server.port) };
}

/** The port follows `security`, unless the user entered a non-standard one. */
export function changeSecurity(
  protocol: ServerProtocol,
  input: ServerInput,
  security: Security,
): ServerInput {
  const ports = DEFAULT_PORTS[protocol];
  const isCustomPort = input.port !== '' && !Object.values(ports).includes(input.port);
  return { ...input, security, port: isCustomPort ? input.port : ports[security] };
}

/** Accepts a host as it is pasted from a help page, such as "imaps://Mail.Example.com:993/". */
export function normalizeServerInput(protocol: ServerProtocol, input: ServerInput): ServerInput {
  const address = input.host
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b]/g, '')
    .replace(/^[a-z0-9]+:\/\//, '')
    .replace(/[./]+$/, '');
  const [, host, port] = /^([^:]+):(\d+)$/.exec(address) ?? [];
  if (host === undefined || port === undefined) {
    return { ...input, host: address, port: input.port.normalize('NFKC').trim() };
  }

  const ports = DEFAULT_PORTS[protocol];
  if (port === ports.SSL) return { host, port, security: 'SSL' };
  if (port === ports.STARTTLS && input.security === 'SSL') {
    return { host, port, security: 'STARTTLS' };
  }
  return { ...input, host, port };
}

/** True if `host` shares its registrable domain with one of `knownHosts`. */
export function isRelatedHost(host: string, knownHosts: string[]): boolean {
  const toDomain = (name: string): string => getDomain(name) ?? name;
  return knownHosts.map(toDomain).includes(toDomain(host));
}
