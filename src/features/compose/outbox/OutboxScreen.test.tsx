import { screen } from '@testing-library/react-native';

import { GatewayError } from '@/api/errors';
import { OutboxBanner } from '@/components/OutboxBanner';
import type { Fault } from '@/testing/FakeGateway';
import { renderWithProviders } from '@/testing/render';

import { advanceClock, createHarness, pressControl, renderScreen } from '../testing/renderCompose';

async function sendWithFault(fault: Fault) {
  const { harness } = await createHarness();
  harness.gateway.failNext('POST /mail/send', fault);
  await harness.sendDraft(await harness.writeDraft());
  return harness;
}

async function renderAfterFault(fault: Fault) {
  const harness = await sendWithFault(fault);
  await renderScreen(harness, '/outbox');
  return harness;
}

it('gives the reason for a refusal', async () => {
  await renderAfterFault('sender_refused');

  expect(screen.getByText(/doesn’t let this account send from sam@example.test/)).toBeOnTheScreen();
});

it("quotes the mail server's reply to a refused message", async () => {
  const { harness } = await createHarness();
  harness.gateway.on('POST /mail/send', () => {
    throw new GatewayError({ code: 'message_refused', message: '554 Spam', host: 'smtp.test' });
  });
  await harness.sendDraft(await harness.writeDraft());

  await renderScreen(harness, '/outbox');

  expect(screen.getByText('It replied: 554 Spam')).toBeOnTheScreen();
});

it('empties after a successful Retry', async () => {
  const harness = await renderAfterFault('message_refused');

  await pressControl(harness, 'Retry');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('opens a failed message for editing', async () => {
  const harness = await renderAfterFault('message_refused');

  await pressControl(harness, 'Edit');
  await advanceClock(harness);

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Plan');
});

it('warns before editing a message that may have been delivered', async () => {
  const harness = await renderAfterFault('lostResponse');

  await pressControl(harness, 'Edit');

  expect(screen.getByText('This may have been sent')).toBeOnTheScreen();
});

it('asks before sending again after an unknown outcome', async () => {
  const harness = await renderAfterFault('send_outcome_unknown');

  await pressControl(harness, 'Send again');

  expect(screen.getByText('Send it again?')).toBeOnTheScreen();
  expect(harness.deliveries).toEqual([]);
});

it('deletes a message after a confirmation', async () => {
  const harness = await renderAfterFault('message_refused');

  await pressControl(harness, 'Delete');
  await pressControl(harness, 'Delete message');

  expect(await harness.listDrafts()).toEqual([]);
});

it.each([
  ['message_refused', '1 message didn’t send'],
  ['send_outcome_unknown', '1 message may not have sent'],
  ['service_unavailable', '1 message waiting to send'],
] as const)('has a banner after %s', async (fault, expectedText) => {
  renderWithProviders(<OutboxBanner />, { harness: await sendWithFault(fault) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
