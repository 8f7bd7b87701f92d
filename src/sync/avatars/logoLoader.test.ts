import { AvatarHarness, buildLogoResult, LOGO_LIFETIME_MS } from '@/testing/AvatarHarness';
import { flushPromises } from '@/testing/FakeClock';

import { deleteAccount } from '../accounts';
import { updateSettings } from '../settings';
import { LOGO_BATCH_DELAY_MS, LOGO_RETRY_DELAY_MS } from './logoLoader';

const DOMAIN = 'fernbank.test';
const PENDING_DOMAIN = 'northwindair.test';

let harness: AvatarHarness;

beforeEach(async () => {
  harness = await new AvatarHarness().launch();
  harness.cachedLogos = [buildLogoResult(DOMAIN)];
});

function listLogoDomains() {
  return [...harness.getState().logos.keys()];
}

it('asks for the domains of one screen in one request', async () => {
  await harness.requestLogos('a.test', 'b.test', 'a.test');

  expect(harness.listLogoBatches()).toEqual([['a.test', 'b.test']]);
});

it('splits a request at the limit of the gateway', async () => {
  await harness.requestLogos(...Array.from({ length: 51 }, (_, index) => `c${index}.test`));

  expect(harness.listLogoBatches().map((batch) => batch.length)).toEqual([50, 1]);
});

it('stores a logo that the gateway has cached', async () => {
  await harness.requestLogos(DOMAIN);

  expect(listLogoDomains()).toEqual([DOMAIN]);
  expect([...harness.fileContents.values()].map(String)).toEqual(['logo']);
});

it('opens a socket for the pending domains only', async () => {
  await harness.requestLogos(DOMAIN, PENDING_DOMAIN);

  expect(harness.sockets).toMatchObject([
    { url: 'wss://gateway.test/logos/updates', sentMessages: [{ domains: [PENDING_DOMAIN] }] },
  ]);
});

it('stores a logo that arrives on the socket', async () => {
  await harness.requestLogos(PENDING_DOMAIN);

  harness.sockets[0]?.deliver(buildLogoResult(PENDING_DOMAIN));
  await flushPromises();

  expect(listLogoDomains()).toEqual([PENDING_DOMAIN]);
});

it('does not ask again for a domain that a socket waits for', async () => {
  await harness.requestLogos(PENDING_DOMAIN);

  await harness.requestLogos(DOMAIN);

  expect(harness.listLogoBatches()).toEqual([[PENDING_DOMAIN], [DOMAIN]]);
});

it('asks again later when the socket closes early', async () => {
  await harness.requestLogos(PENDING_DOMAIN);

  harness.sockets[0]?.close();
  await harness.clock.advance(LOGO_RETRY_DELAY_MS + LOGO_BATCH_DELAY_MS);

  expect(harness.listLogoBatches()).toEqual([[PENDING_DOMAIN], [PENDING_DOMAIN]]);
});

it('asks again later when the request fails', async () => {
  harness.gateway.failNext('POST /logos/lookup', 'service_unavailable');
  await harness.requestLogos(DOMAIN);

  await harness.clock.advance(LOGO_RETRY_DELAY_MS + LOGO_BATCH_DELAY_MS);

  expect(listLogoDomains()).toEqual([DOMAIN]);
});

it('asks once the phone is back online', async () => {
  harness.isOnline.setValue(false);
  await harness.requestLogos(DOMAIN);

  harness.isOnline.setValue(true);
  await harness.clock.advance(LOGO_BATCH_DELAY_MS);

  expect(harness.listLogoBatches()).toEqual([[DOMAIN]]);
});

it('remembers a miss across a restart', async () => {
  harness.cachedLogos = [buildLogoResult(DOMAIN, null)];
  await harness.requestLogos(DOMAIN);
  await harness.launch();

  await harness.requestLogos(DOMAIN);

  expect(harness.listLogoBatches()).toHaveLength(1);
});

it('shows an expired logo while offline', async () => {
  await harness.requestLogos(DOMAIN);
  harness.isOnline.setValue(false);
  await harness.clock.advance(LOGO_LIFETIME_MS);

  await harness.launch();

  expect(listLogoDomains()).toEqual([DOMAIN]);
});

it('removes an expired logo that no longer verifies', async () => {
  await harness.requestLogos(DOMAIN);
  harness.cachedLogos = [buildLogoResult(DOMAIN, null)];
  await harness.clock.advance(LOGO_LIFETIME_MS);

  await harness.returnToForeground();

  expect(listLogoDomains()).toEqual([]);
  expect(harness.fileContents.size).toBe(0);
});

describe.each(['showCompanyLogos', 'showAvatars'])('with %s off', (setting) => {
  it('makes no request', async () => {
    await updateSettings(harness.context, { [setting]: false });

    await harness.requestLogos(DOMAIN);

    expect(harness.gateway.requests).toEqual([]);
  });

  it('hides cached logos', async () => {
    await harness.requestLogos(DOMAIN);

    await updateSettings(harness.context, { [setting]: false });
    await flushPromises();

    expect(listLogoDomains()).toEqual([]);
  });

  it('fetches the logos on screen once it is turned on', async () => {
    await updateSettings(harness.context, { [setting]: false });
    await harness.requestLogos(DOMAIN);

    await updateSettings(harness.context, { [setting]: true });
    await harness.clock.advance(LOGO_BATCH_DELAY_MS);

    expect(listLogoDomains()).toEqual([DOMAIN]);
  });
});

it('keeps only the logos of the remaining accounts when one is deleted', async () => {
  const [work, personal] = [await harness.addAccount(), await harness.addAccount()];
  work.server.addMessage('INBOX', { sender: { name: null, email: 'hi@stackyard.test' } });
  personal.server.addMessage('INBOX', { sender: { name: null, email: `hi@${DOMAIN}` } });
  await harness.sync();
  harness.cachedLogos.push(buildLogoResult('stackyard.test'));
  await harness.requestLogos(DOMAIN, 'stackyard.test');

  await deleteAccount(harness.context, work.account.id);
  await harness.returnToForeground();

  expect(listLogoDomains()).toEqual([DOMAIN]);
});

it('keeps the logo of a BIMI selector that a remaining account uses', async () => {
  const [work, personal] = [await harness.addAccount(), await harness.addAccount()];
  const sender = { name: null, email: `hi@${DOMAIN}` };
  personal.server.addMessage('INBOX', { sender, bimiSelector: 'travel' });
  await harness.sync();
  const logoDomain = `travel._bimi.${DOMAIN}`;
  harness.cachedLogos = [buildLogoResult(logoDomain)];
  await harness.requestLogos(logoDomain);

  await deleteAccount(harness.context, work.account.id);

  expect(listLogoDomains()).toEqual([logoDomain]);
});
