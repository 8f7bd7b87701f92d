import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import type { MessageSummary } from '@/api/types';
import { setRemoteImageSender } from '@/db/reading/remoteImageSenders';
import type { Fault } from '@/testing/FakeGateway';

import {
  createHarness,
  findRouteParameters,
  postDocumentEvent,
  pressControl,
  renderConversation,
} from '../testing/renderConversation';

const ROUTE = 'GET /mail/message';
const REMOTE_POLICY = /img-src data: https:/;

describe('loading', () => {
  async function openFailingMessage(fault: Fault, isOnline = true) {
    const harness = createHarness();
    const { threadId } = await harness.addThread([{ snippet: 'See you there' }]);
    harness.isOnline.setValue(isOnline);
    harness.gateway.failNext(ROUTE, fault);
    await renderConversation(harness, threadId);
  }

  it('shows the snippet until the body arrives', async () => {
    const harness = createHarness();
    const { threadId } = await harness.addThread([{ snippet: 'See you there' }]);
    harness.gateway.holdNextResponse(ROUTE);

    await renderConversation(harness, threadId);

    expect(screen.getByText('See you there')).toBeOnTheScreen();
  });

  it('shows the body when the remembered senders cannot be read', async () => {
    const harness = createHarness();
    const { threadId } = await harness.addThread([{ snippet: 'See you there' }]);
    await harness.context.db.run(sql`DROP TABLE remote_image_senders`);

    await renderConversation(harness, threadId);

    expect(await screen.findByTestId('document')).toHaveTextContent(/See you there/);
  });

  it('shows the body after Retry', async () => {
    await openFailingMessage('timeout');

    await pressControl('Retry');

    expect(await screen.findByTestId('document')).toHaveTextContent(/See you there/);
  });

  it('says that the phone is offline', async () => {
    await openFailingMessage('lostRequest', false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('offers Sign in when the login is refused', async () => {
    await openFailingMessage('auth_failed');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('explains a message past the size limit, without Retry', async () => {
    await openFailingMessage('size_limit_exceeded');

    expect(await screen.findByText('This message is too large to open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});

describe('remote images', () => {
  async function openMessage(isSenderRemembered: boolean, summary: Partial<MessageSummary> = {}) {
    const harness = createHarness();
    const { threadId, account } = await harness.addThread([summary]);
    const sender = { accountId: account.id, email: 'maya@example.test' };
    await setRemoteImageSender(harness.context.db, sender, isSenderRemembered);
    harness.respondWithBody({ bodyHtml: '<img src="https://a.test/">', hasRemoteContent: true });
    await renderConversation(harness, threadId);
  }

  it('are allowed after Load images', async () => {
    await openMessage(false);

    await pressControl('Load images');

    expect(screen.getByTestId('document')).toHaveTextContent(REMOTE_POLICY);
  });

  it('are allowed for a remembered sender', async () => {
    await openMessage(true);

    expect(await screen.findByTestId('document')).toHaveTextContent(REMOTE_POLICY);
  });

  it('stay off when a remembered address is forged', async () => {
    await openMessage(true, { dmarc: 'fail' });

    expect(await screen.findByTestId('document')).not.toHaveTextContent(REMOTE_POLICY);
  });

  it('go off again when the sender is forgotten', async () => {
    await openMessage(true);

    await pressControl('More actions');
    await pressControl('Stop loading this sender’s images');

    expect(await screen.findByText('Images are off')).toBeOnTheScreen();
  });
});

describe('links', () => {
  async function pressLink(url: string, text: string) {
    const harness = createHarness();
    const openInBrowser = jest.spyOn(harness.services.system, 'openInBrowser');
    await renderConversation(harness, (await harness.addThread([{}])).threadId);
    await postDocumentEvent({ type: 'link', url, text });
    return openInBrowser;
  }

  it('open in the browser after the user confirms another domain', async () => {
    const openInBrowser = await pressLink('https://other.test/', 'bank.test');

    await pressControl('Open anyway');

    expect(openInBrowser).toHaveBeenCalledWith('https://other.test/', expect.anything());
  });

  it('stay closed when the user cancels', async () => {
    const openInBrowser = await pressLink('https://other.test/', 'bank.test');

    await pressControl('Cancel');

    expect(openInBrowser).not.toHaveBeenCalled();
  });

  it('open one Compose for a double tap on mailto:', async () => {
    const url = 'mailto:ann@example.test';
    await pressLink(url, 'Ann');

    await postDocumentEvent({ type: 'link', url, text: 'Ann' });

    expect(screen.getAllByTestId('parameters', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('open Compose for mailto:', async () => {
    await pressLink('mailto:ann@example.test', 'Ann');

    expect(await findRouteParameters()).toMatchObject({ mailto: 'mailto:ann@example.test' });
  });
});
