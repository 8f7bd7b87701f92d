import type { ProviderInfo } from '@/api/providers';

export const OAUTH_CONFIG = {
  serverId: 'google',
  clientId: 'client',
  authorizationEndpoint: 'https://login.example.test/authorize',
  scopes: ['mail'],
  authorizationParams: {},
};

export function buildProvider(overrides: Partial<ProviderInfo> = {}): ProviderInfo {
  return {
    id: 'example',
    name: 'Example',
    domains: ['example.test'],
    imap: { host: 'imap.example.test', port: 993, security: 'SSL' },
    pop: null,
    smtp: { host: 'smtp.example.test', port: 465, security: 'SSL' },
    passwordKind: 'APP_PASSWORD',
    appPasswordUrl: 'https://example.test/app-passwords',
    oauth: null,
    requiresEnablingImap: false,
    ...overrides,
  };
}
