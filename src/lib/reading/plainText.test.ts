import { convertPlainTextToHtml } from './plainText';

const WRAPPED_LINE = 'This sentence was wrapped by a mailer at about seventy columns, so it';

it('keeps markup as text', () => {
  expect(convertPlainTextToHtml('<b>"A" & B</b>')).toContain(
    '&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;',
  );
});

it.each([
  ['See https://a.test/x?a=1&b=2.', 'https://a.test/x?a=1&amp;b=2'],
  ['(www.example.com)', 'https://www.example.com'],
  ['Write to <ann@example.com>', 'mailto:ann@example.com'],
])('links the address in %s', (text, href) => {
  expect(convertPlainTextToHtml(text)).toContain(`<a href="${href}">`);
});

it('nests a block quote for each quote level', () => {
  const html = convertPlainTextToHtml('> A\n> > B\nC');

  expect(html.replace(/<\/?div[^>]*>/g, '')).toBe(
    '<blockquote>A<blockquote>B</blockquote></blockquote>C',
  );
});

it('joins a sentence that was wrapped for a wider screen', () => {
  expect(convertPlainTextToHtml(`${WRAPPED_LINE}\ngoes on.`)).toContain('so it goes on.');
});

it.each([
  ['a list item', `${WRAPPED_LINE}\n- item`],
  ['a short line', 'milk\neggs'],
  ['a table row', 'first column          second column          third column here\nnext row'],
])('keeps the line break at %s', (_name, text) => {
  expect(convertPlainTextToHtml(text).match(/<div dir/g)).toHaveLength(2);
});
