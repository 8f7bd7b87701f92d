/** `developmentHost` is the name under which this device reaches the computer that runs Expo. */
export function getDevGatewayUrl(developmentHost: string): string {
  const configuredUrl = process.env.EXPO_PUBLIC_GATEWAY_URL?.replace(/\/+$/, '');
  const port = process.env.EXPO_PUBLIC_DEV_GATEWAY_PORT ?? '8000';
  return configuredUrl || `http://${developmentHost}:${port}`;
}
