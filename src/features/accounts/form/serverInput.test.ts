import { changeSecurity, normalizeServerInput, type ServerInput } from './serverInput';

const input: ServerInput = { host: 'mail.example.test', port: '993', security: 'SSL' };

it.each([
  ' Mail.Example.Test ',
  'imaps://mail.example.test/',
  'mail.example.test.',
  'mail.example.test:993',
])('reads the pasted host %p', (host) => {
  expect(normalizeServerInput('IMAP', { ...input, host })).toEqual(input);
});

it('takes the security type from a standard port after the host', () => {
  expect(normalizeServerInput('SMTP', { ...input, host: 'mail.example.test:587' })).toMatchObject({
    port: '587',
    security: 'STARTTLS',
  });
});

it('changes a standard port with the security type', () => {
  expect(changeSecurity('IMAP', input, 'STARTTLS').port).toBe('143');
});

it('keeps a custom port when the security type changes', () => {
  expect(changeSecurity('IMAP', { ...input, port: '1993' }, 'STARTTLS').port).toBe('1993');
});
