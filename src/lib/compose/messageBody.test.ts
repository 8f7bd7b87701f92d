import { buildBodyHtml, buildBodyText, buildForwardQuote, buildReplyQuote } from './messageBody';

const original = {
  sender: { name: 'Maya <b>', email: 'maya@a.test' },
  to: [{ name: null, email: 'sam@a.test' }],
  cc: [],
  subject: 'Plan',
  date: new Date(2026, 2, 2, 9, 32).getTime(),
  bodyText: 'Hi\r\n\r\n> Earlier\r\n',
  bodyHtml: '<p><em>Hi</em></p>',
  hasRemoteContent: false,
};

it('attributes and quotes each line of a reply', () => {
  expect(buildReplyQuote(original).text).toBe(
    'On Mon, Mar 2, 2026 at 09:32, Maya <b> <maya@a.test> wrote:\n> Hi\n>\n>> Earlier',
  );
});

it("lists the original's fields in a forward", () => {
  expect(buildForwardQuote(original).text).toContain('Subject: Plan\nTo: sam@a.test\n\nHi');
});

it('puts the signature between the body and the quote', () => {
  const quote = { text: '> Hi', html: null, hasRemoteContent: false };

  expect(buildBodyText({ body: 'Yes\n', signature: 'Sam', quote })).toBe('Yes\n\nSam\n\n> Hi');
});

it("keeps a forward's formatting", () => {
  const quote = buildForwardQuote(original);

  expect(buildBodyHtml({ body: '', signature: '', quote })).toContain('<p><em>Hi</em></p>');
});

it("escapes the user's text and the original's fields in HTML", () => {
  const quote = buildForwardQuote(original);

  expect(buildBodyHtml({ body: '<b>', signature: '<b>', quote })).not.toContain('<b>');
});

it('has no HTML for the forward of a plain message', () => {
  const quote = buildForwardQuote({ ...original, bodyHtml: null });

  expect(buildBodyHtml({ body: 'FYI', signature: '', quote })).toBeNull();
});
