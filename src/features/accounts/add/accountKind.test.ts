import { buildProvider } from '../testing/buildProvider';
import { resolveProvider, suggestServerValues } from './accountKind';

const kind = { protocol: 'IMAP', provider: buildProvider() } as const;

it('prefers the regional variant of the chosen provider', () => {
  const provider = buildProvider({ id: 'example.eu' });

  expect(resolveProvider(kind, { servers: null, provider })).toBe(provider);
});

it('keeps the chosen provider when the domain belongs to another', () => {
  const provider = buildProvider({ id: 'other', name: 'Other' });

  expect(resolveProvider(kind, { servers: null, provider })).toBe(kind.provider);
});

it('uses the local part as the username when autoconfig says so', () => {
  const { imap, smtp } = buildProvider();
  const servers = {
    source: 'autoconfig',
    imap,
    smtp,
    pop: null,
    providerId: null,
    usernameFormat: 'LOCAL_PART',
  } as const;

  const values = suggestServerValues({ protocol: 'IMAP', provider: null }, 'sam@example.test', {
    servers,
    provider: null,
  });

  expect(values.username).toBe('sam');
});
