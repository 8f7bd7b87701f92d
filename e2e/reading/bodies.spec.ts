import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect } from '../support/test';
import { SUBJECT, test as base } from './Conversation';
import { PNG_CONTENT } from './images';

interface ImageServer {
  url: string;
  requestedPaths: string[];
}

const test = base.extend<{ imageServer: ImageServer }>({
  async imageServer({ app: _app }, provide) {
    const requestedPaths: string[] = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url ?? '');
      response.writeHead(200, { 'Cache-Control': 'no-store' }).end(PNG_CONTENT);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await provide({ url: `http://127.0.0.1:${port}`, requestedPaths });
    server.closeAllConnections();
    server.close();
  },
});

function buildTrackingHtml({ url }: ImageServer): string {
  return `<link rel="stylesheet" href="${url}/link">
    <style>@import "${url}/import"; @font-face { font-family: A; src: url(${url}/font) }</style>
    <p style="font-family: A; background: url(${url}/background)">Offers</p>
    <img src="${url}/image" srcset="${url}/srcset 2x"><video poster="${url}/poster"></video>
    <table background="${url}/table"><tr><td style="background: image-set('${url}/set' 1x)">A</table>
    <ul style="list-style: \\75rl(${url}/escape); cursor: url(${url}/cursor), auto"><li>B</ul>
    <style>p::after { content: url(${url}/content) } li { mask: url(${url}/mask) }</style>
    <svg><image href="${url}/svg" /></svg><input type="image" src="${url}/input">
    <object data="${url}/object"></object><noscript><img src="${url}/noscript"></noscript>
    <meta http-equiv="refresh" content="0; url=${url}/refresh"><link rel="prefetch" href="${url}/prefetch">
    <iframe src="${url}/frame"></iframe><script>fetch('${url}/script')</script>`;
}

test.describe('remote content', { tag: '@reading' }, () => {
  test('makes no request before Load images', async ({ conversation, imageServer }) => {
    await conversation.openThread({ html: buildTrackingHtml(imageServer) });

    await expect(conversation.getButton('Load images')).toBeVisible();
    expect(imageServer.requestedPaths).toEqual([]);
  });

  test('loads images after Load images', async ({ conversation, imageServer }) => {
    await conversation.openThread({ html: `<img src="${imageServer.url}/image">` });

    await conversation.getButton('Load images').click();

    await expect.poll(() => imageServer.requestedPaths).toContain('/image');
  });

  test('loads the next message of a remembered sender', async ({ conversation, imageServer }) => {
    await conversation.openThread(
      { html: `<img src="${imageServer.url}/first">` },
      { html: `<img src="${imageServer.url}/second">` },
    );
    await conversation.getButton('Load images').click();
    await conversation.getButton('Always load images').click();

    await conversation.getButton(/^Next message/).click();

    await expect.poll(() => imageServer.requestedPaths).toContain('/second');
  });
});

test.describe('bodies', { tag: '@reading' }, () => {
  test('runs no script from a message', async ({ conversation }) => {
    await conversation.openThread({
      html: `<p>Safe</p><script>document.body.remove()</script>
        <img src="data:image/png,x" onerror="document.body.remove()">`,
    });

    await expect(conversation.body.getByText('Safe')).toBeVisible();
  });

  test('shows an inline image', async ({ conversation }) => {
    await conversation.openThread({
      html: '<img src="cid:logo" alt="Logo">',
      attachments: [{ filename: 'logo.png', content: PNG_CONTENT, cid: 'logo' }],
    });

    await expect(conversation.body.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 1);
  });

  test('fits a wide newsletter to the screen', async ({ conversation }) => {
    await conversation.openThread({
      html: '<table width="900" bgcolor="#eeeeee"><tr><td align="right"><b>Edge</b></td></tr></table>',
    });

    await expect(conversation.body.getByText('Edge')).toBeInViewport({ ratio: 1 });
  });

  test('lightens the black text of personal mail in the dark', async ({ page, conversation }) => {
    await page.emulateMedia({ colorScheme: 'dark' });

    await conversation.openThread({ html: '<p style="color:#000">Hello</p>' });

    await expect(conversation.body.getByText('Hello')).toHaveCSS('color', 'rgb(245, 245, 245)');
  });

  test('keeps the colours of designed mail in the dark', async ({ page, conversation }) => {
    await page.emulateMedia({ colorScheme: 'dark' });

    await conversation.openThread({
      html: '<table width="600" bgcolor="#eeeeee"><tr><td style="color:#000">Sale</td></tr></table>',
    });

    await expect(conversation.body.getByText('Sale')).toHaveCSS('color', 'rgb(0, 0, 0)');
  });

  test('unfolds quoted history with a tap', async ({ touch, conversation }) => {
    await conversation.openThread({ text: 'Yes.\n\nOn Monday, Ann wrote:\n> Lunch?' });
    await expect(conversation.body.getByText('Lunch?')).toBeHidden();

    await touch.tap(conversation.body.getByLabel('Quoted text'));

    await expect(conversation.body.getByText('Lunch?')).toBeInViewport();
  });

  test('shows a reply typed inside an Outlook history', async ({ conversation }) => {
    await conversation.openThread(
      { text: 'Lunch?', seen: true },
      { text: 'Hi.\n\nFrom: Ann\nSent: Monday\n\nLunch? Gladly.' },
    );

    await expect(conversation.body.getByText('Gladly.')).toBeVisible();
  });

  test('loads the body when the phone comes online', async ({ page, app, user, conversation }) => {
    await conversation.deliverThread([{ text: 'See you there' }]);
    await app.addAccount(user);
    await app.setOnline(false);
    await conversation.row.click();
    await expect(page.getByRole('alert').getByText('You’re offline')).toBeVisible();

    await app.setOnline(true);

    await expect(conversation.body.getByText('See you there')).toBeVisible();
  });

  test('reads a prefetched neighbour offline after a restart', async ({ app, conversation }) => {
    await conversation.openThread({ text: 'One' }, { text: 'Two' });
    await expect.poll(() => app.countRows('message_bodies')).toBe(2);
    await app.setOnline(false);
    await app.launch();

    await conversation.row.click();

    await expect(conversation.body.getByText('Two')).toBeVisible();
  });

  test('explains a message past the nesting limit', async ({
    page,
    app,
    user,
    conversation,
    allowedConsoleErrors,
  }) => {
    allowedConsoleErrors.push(/Failed to load resource/);
    const levels = Array.from({ length: 40 }, (_, depth) => `level${depth}x`).map(
      (boundary) => `Content-Type: multipart/mixed; boundary=${boundary}\r\n\r\n--${boundary}\r\n`,
    );
    await user.addMessage({ raw: `Subject: ${SUBJECT}\r\n${levels.join('')}\r\nDeep` });
    await app.addAccount(user);

    await conversation.row.click();

    await expect(page.getByText('This message is too complex to open')).toBeVisible();
  });
});

test.describe('links', { tag: '@reading' }, () => {
  test('opens an address in plain text in the browser', async ({ app, touch, conversation }) => {
    await conversation.openThread({ text: 'See https://docs.test/plan.' });

    await touch.tap(conversation.body.getByRole('link'));

    await expect
      .poll(() => app.listSystemCalls('openInBrowser'))
      .toEqual(['https://docs.test/plan']);
  });

  test('opens mailto: in Compose', async ({ page, touch, conversation }) => {
    await conversation.openThread({
      html: '<a href="mailto:help@shop.test?subject=Order">Help</a>',
    });

    await touch.tap(conversation.body.getByRole('link'));

    await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Order');
  });

  test('scrolls to the target of a fragment link', async ({ touch, conversation }) => {
    await conversation.openThread({
      html: '<a href="#terms">Go</a><div style="height:3000px"></div><p id="terms">Terms</p>',
    });

    await touch.tap(conversation.body.getByRole('link'));

    await expect(conversation.body.getByText('Terms')).toBeInViewport();
  });

  test('passes tel: to the system', async ({ app, touch, conversation }) => {
    await conversation.openThread({ html: '<a href="tel:+15550100">Call</a>' });

    await touch.tap(conversation.body.getByRole('link'));

    await expect.poll(() => app.listSystemCalls('openExternalUrl')).toEqual(['tel:+15550100']);
  });

  test('asks before a link that names another domain', async ({
    page,
    app,
    touch,
    conversation,
  }) => {
    await conversation.openThread({ html: '<a href="https://other.test/">www.bank.test</a>' });

    await touch.tap(conversation.body.getByRole('link'));

    await expect(page.getByRole('dialog')).toContainText('it opens other.test');
    expect(await app.listSystemCalls('openInBrowser')).toEqual([]);
  });
});
