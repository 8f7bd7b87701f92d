import { parseGatewayUrl } from './gatewayUrl';

it('removes surrounding whitespace and trailing slashes', () => {
  expect(parseGatewayUrl(' https://gateway.example/api/ ')).toBe('https://gateway.example/api');
});

it.each([undefined, '', 'http://gateway.example', 'gateway.example', 'https://'])(
  'refuses %p and names the setting',
  (value) => {
    expect(() => parseGatewayUrl(value)).toThrow('EXPO_PUBLIC_GATEWAY_URL');
  },
);
