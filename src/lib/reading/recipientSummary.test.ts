import { summarizeRecipients } from './recipientSummary';

const OWN_ADDRESSES = new Set(['sam@example.test']);
const SAM = { name: 'Sam Rivera', email: 'Sam@example.test' };

function buildAddresses(...names: string[]) {
  return names.map((name) => ({ name: `${name} Lee`, email: `${name}@example.test` }));
}

it('names the user first, as "me"', () => {
  const recipients = { to: [...buildAddresses('Jonas'), SAM], cc: buildAddresses('Hana'), bcc: [] };

  expect(summarizeRecipients(recipients, OWN_ADDRESSES)).toBe('to me, Jonas · cc Hana');
});

it('counts the recipients past the third', () => {
  const recipients = { to: buildAddresses('Ann', 'Bob', 'Cy', 'Di', 'Ed'), cc: [], bcc: [] };

  expect(summarizeRecipients(recipients, OWN_ADDRESSES)).toBe('to Ann, Bob, Cy +2');
});

it('says so when no recipient is listed', () => {
  expect(summarizeRecipients({ to: [], cc: [], bcc: [] }, OWN_ADDRESSES)).toBe(
    'to undisclosed recipients',
  );
});
