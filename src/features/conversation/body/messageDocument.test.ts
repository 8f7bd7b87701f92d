import { themes } from '@/theme/tokens';

import { buildMessageDocument, prepareContent } from './messageDocument';

const OPTIONS = { theme: themes.dark, fontSize: 17, fontFaces: '', allowsRemoteContent: false };
const REPLY_HTML = '<p>Yes.</p><blockquote>Lunch?</blockquote>';
const NEWSLETTER_HTML = '<table width="600"><tr><td bgcolor="#eee">Sale</td></tr></table>';

function prepareHtml(bodyHtml: string, subject = 'Lunch') {
  return prepareContent({ bodyHtml, bodyText: null }, subject)!;
}

function getPolicy(allowsRemoteContent: boolean): string | undefined {
  const html = buildMessageDocument(prepareHtml('Hi'), { ...OPTIONS, allowsRemoteContent });
  return /<head>\s*<meta http-equiv="Content-Security-Policy" content="([^"]*)"/.exec(html)?.[1];
}

it('starts with a policy that allows no remote source', () => {
  expect(getPolicy(false)).toBe(
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; form-action 'none'; base-uri 'none'",
  );
});

it('still allows no script after images are loaded', () => {
  expect(getPolicy(true)).toMatch(/^default-src 'none'(?!.*script-src)/);
});

it.each([
  ['a newsletter', NEWSLETTER_HTML, true],
  ['a note with a highlight', '<p><span style="background:yellow">Hi</span></p>', false],
  ['a note with a signature table', '<p>Hi</p><table><tr><td>Ann</td></tr></table>', false],
  ['a reply that quotes a newsletter', `Look<blockquote>${NEWSLETTER_HTML}</blockquote>`, false],
])('decides whether %s is designed', (_name, html, expected) => {
  expect(prepareHtml(html).isDesigned).toBe(expected);
});

it('does not fold the quote in a forward', () => {
  expect(prepareHtml(REPLY_HTML, 'Fwd: Lunch').html).toBe(REPLY_HTML);
});

it('removes a height that would follow the growing web view', () => {
  expect(prepareHtml('<p style="min-height: 100vh">Hi</p>').html).toContain('min-height: auto');
});

it('has no content for a blank body', () => {
  expect(prepareContent({ bodyHtml: null, bodyText: ' \n' }, '')).toBeNull();
});
