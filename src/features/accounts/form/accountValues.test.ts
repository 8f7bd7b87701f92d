import {
  normalizeValues,
  validateValues,
  type AccountValues,
  type InputRules,
} from './accountValues';

const values: AccountValues = {
  displayName: 'Sam',
  email: 'sam@example.test',
  password: 'secret',
  username: '',
  incoming: { host: 'imap.example.test', port: '993', security: 'SSL' },
  outgoing: { host: 'smtp.example.test', port: '465', security: 'SSL' },
};

const rules: InputRules = {
  protocol: 'IMAP',
  isAppPassword: false,
  missingPasswordMessage: 'Enter your password.',
  oauthHosts: null,
  existingEmails: [],
};

it('accepts complete values', () => {
  expect(validateValues(values, rules)).toEqual({});
});

it.each([' Sam@Example.Test ', 'Sam <sam@example.test>', 'mailto:sam@example.test'])(
  'reads the address %p',
  (email) => {
    expect(normalizeValues({ ...values, email }, rules).email).toBe('sam@example.test');
  },
);

it('joins the groups of an app password', () => {
  const grouped = { ...values, password: 'abcd efgh ijkl ' };

  expect(normalizeValues(grouped, { ...rules, isAppPassword: true }).password).toBe('abcdefghijkl');
});

it('keeps the spaces of an ordinary password', () => {
  expect(normalizeValues({ ...values, password: ' two words' }, rules).password).toBe(' two words');
});

it('refuses an existing address in another letter case', () => {
  const existingEmails = ['sam@example.test'];

  expect(
    validateValues({ ...values, email: 'SAM@example.test' }, { ...rules, existingEmails }),
  ).toEqual({
    email: 'You’ve already added this account.',
  });
});

it.each(['', '0', '65536', '99x'])('refuses the port %p', (port) => {
  const errors = validateValues({ ...values, incoming: { ...values.incoming, port } }, rules);

  expect(Object.keys(errors)).toEqual(['incoming.port']);
});

it.each([
  ['smtp2.example.test', []],
  ['smtp.example.test.other.test', ['outgoing.host']],
])('with OAuth, reports for the host %p the errors %p', (host, expectedPaths) => {
  const errors = validateValues(
    { ...values, outgoing: { ...values.outgoing, host } },
    { ...rules, oauthHosts: ['imap.example.test'] },
  );

  expect(Object.keys(errors)).toEqual(expectedPaths);
});
