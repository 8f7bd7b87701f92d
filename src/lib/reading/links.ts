import { parse as parseHost } from 'tldts';

export type LinkTarget =
  | { kind: 'web'; url: string; host: string; claimedHost: string | null }
  | { kind: 'mail' | 'phone'; url: string }
  | { kind: 'unsupported' };

const HOST_OPTIONS = { allowPrivateDomains: true, detectSpecialUse: true };
const HOST_IN_TEXT = /(https?:\/\/|www\.)?((?:[\p{L}\p{N}-]{1,63}\.){1,8}\p{L}{2,63})/giu;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

/** Returns the hosts that `text` names. "report.pdf" is none, as "pdf" is no top-level domain. */
function listNamedHosts(text: string): string[] {
  return [...text.replace(INVISIBLE_CHARACTERS, '').matchAll(HOST_IN_TEXT)]
    .map(([, prefix, host = '']) => ({ prefix, host: host.toLowerCase() }))
    .filter(({ prefix, host }) => {
      const { isIcann, isPrivate, isSpecialUse } = parseHost(host, HOST_OPTIONS);
      return prefix !== undefined || isIcann || isPrivate || isSpecialUse;
    })
    .map(({ host }) => host);
}

function getOwnerDomain(host: string): string {
  return parseHost(host, HOST_OPTIONS).domain ?? host;
}

/** `claimedHost` is set when the link's `text` names a different domain from its `url`. */
export function classifyLink(url: string, text: string): LinkTarget {
  if (/^mailto:/i.test(url)) return { kind: 'mail', url };
  if (/^tel:/i.test(url)) return { kind: 'phone', url };

  // Browsers read a backslash as a slash, so it ends the host.
  const host = /^https?:\/\//i.test(url) ? parseHost(url.replaceAll('\\', '/')).hostname : null;
  if (!host) return { kind: 'unsupported' };

  const [namedHost] = listNamedHosts(text);
  const isMisleading =
    namedHost !== undefined && getOwnerDomain(namedHost) !== getOwnerDomain(host);
  return { kind: 'web', url, host, claimedHost: isMisleading ? namedHost : null };
}
