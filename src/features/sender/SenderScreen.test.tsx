import { act, screen } from '@testing-library/react-native';

import type { DmarcResult } from '@/lib/mailTypes';
import { AvatarHarness, buildLogoResult } from '@/testing/AvatarHarness';
import { flushPromises } from '@/testing/FakeClock';
import { renderRoutes } from '@/testing/renderRoutes';

import { SenderScreen } from './SenderScreen';

const fernbank = { name: 'Fernbank', email: 'hello@fernbank.test' };

/** Opens the card from a message of Fernbank, whose logo is cached. */
async function renderCardForMessage(dmarc: DmarcResult) {
  const harness = await new AvatarHarness().launch();
  harness.cachedLogos = [buildLogoResult('fernbank.test')];
  await harness.requestLogos('fernbank.test');
  const { server } = await harness.addAccount();
  server.addMessage('INBOX', { sender: fernbank, subject: 'Statement', dmarc });
  await harness.sync();
  const { latestMessageId } = await harness.getRow('Statement');

  const index = () => <SenderScreen {...fernbank} messageId={latestMessageId} />;
  renderRoutes({ index }, { harness, initialUrl: '/' });
}

/** The message's facts, the conversations and their accounts load one after another. */
async function waitForQueries() {
  for (let round = 0; round < 3; round++) await act(() => flushPromises().then(flushPromises));
}

it.each([
  ['pass', 'Verified logo of fernbank.test'],
  ['none', 'No photo yet · Tap the picture to add one'],
  ['fail', 'This message may be forged'],
] as const)('follows the DMARC result "%s" of its message', async (dmarc, expectedText) => {
  await renderCardForMessage(dmarc);

  await waitForQueries();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('draws nothing until the result of its message is known', async () => {
  await renderCardForMessage('fail');

  expect(screen.queryByText('Fernbank')).not.toBeOnTheScreen();
  await waitForQueries();
  expect(screen.getByText('Fernbank')).toBeOnTheScreen();
});
