/** Validates EXPO_PUBLIC_GATEWAY_URL. Credentials travel to this address, so it must use TLS. */
export function parseGatewayUrl(value: string | undefined): string {
  const url = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i.test(url)) {
    throw new Error(`EXPO_PUBLIC_GATEWAY_URL must be an https:// URL, but is "${value ?? ''}"`);
  }
  return url;
}
