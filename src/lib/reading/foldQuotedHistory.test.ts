import { foldQuotedHistory } from './foldQuotedHistory';
import { convertPlainTextToHtml } from './plainText';

function getVisibleText(html: string): string {
  return foldQuotedHistory(html)
    .replace(/<details.*<\/details>/s, ' … ')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

it.each([
  [
    'Gmail',
    '<div>Yes.</div><div class="gmail_quote"><div>On Mon, Ann wrote:<br></div><blockquote>Lunch?</blockquote></div>',
  ],
  [
    'Apple Mail',
    'Yes.<div><br><blockquote type="cite"><div>On 4 Jan, Ann wrote:</div>Lunch?</blockquote></div>',
  ],
  ['Thunderbird', '<p>Yes.</p><div>Am 04.01. schrieb Ann:</div><blockquote>Lunch?</blockquote>'],
  [
    'Outlook',
    '<div><p>Yes.</p><div><p><b>From:</b> Ann<br><b>Sent:</b> Monday</p></div><p>Lunch?</p></div>',
  ],
  ['Hotmail', '<div>Yes.<br><br>&gt; From: Ann<br>&gt; <br>&gt; Lunch?<br></div>'],
  ['Yahoo', '<div>Yes.</div><div class="yahoo_quoted"><div>On Monday</div>Lunch?</div>'],
])('folds the history of %s', (_mailer, html) => {
  expect(getVisibleText(html)).toBe('Yes. …');
});

it.each([
  ['a trailing quote', 'Yes.\n\nOn Monday, Ann wrote:\n> Lunch?\n>> Hi', 'Yes. …'],
  ['a wrapped attribution', 'Yes.\nOn Jan 4 at 9:00, Ann\n<a@x.test> wrote:\n> Lunch?', 'Yes. …'],
  ['an original message', 'Yes.\n-----Original Message-----\nLunch?', 'Yes. …'],
  ['a header block', 'Ja.\n__________\nVon: Ann\nGesendet: Montag\n\nEssen?', 'Ja. …'],
  ['a quote before a signature', 'Yes.\n> Lunch?\n-- \nBob', 'Yes. … -- Bob'],
  ['only the last quote of an inline reply', '> When?\nNoon.\n> Bye', 'When? Noon. …'],
  ['no sentence that introduces a quote', 'I love this:\n> A poem', 'I love this: …'],
])('folds %s in plain text', (_name, text, expected) => {
  expect(getVisibleText(convertPlainTextToHtml(text))).toBe(expected);
});

it.each([
  ['an inline reply', 'See below.\nAnn wrote:\n> Lunch?\nYes.'],
  ['a reply below the quote', 'On Monday, Ann wrote:\n> Lunch?\n\nYes.'],
  ['a message that is only a quote', 'On Monday, Ann wrote:\n> Lunch?'],
  ['announced replies in a history', 'Answers inline.\nFrom: Ann\nSent: Monday\nLunch? Yes.'],
  ['announced replies in a quote', 'My comments are below.\n> Lunch? Yes.'],
  ['a forward', 'Look.\n---------- Forwarded message ---------\nFrom: Ann\nDate: Monday\nHi'],
  ['replies between quotes after a header block', 'Hi.\nFrom: Ann\nSent: Monday\n> Lunch?\nYes.'],
])('leaves %s as it is', (_name, text) => {
  const html = convertPlainTextToHtml(text);

  expect(foldQuotedHistory(html)).toBe(html);
});

describe('an Outlook history whose parent message is known', () => {
  const PARENT_HTML =
    '<p>Is Q&amp;A on <a href="https://a.test/">Friday</a>?</p><p>Who speaks?</p>';

  function isFolded(history: string): boolean {
    const text = `Hi.\n__________\nFrom: Ann\nSent: Monday\nSubject: Plan\n\n${history}`;
    return foldQuotedHistory(convertPlainTextToHtml(text), () => PARENT_HTML).includes('<details');
  }

  it('folds when it only repeats the parent', () => {
    expect(isFolded('Is Q&A on\nFriday<https://a.test/>? Who speaks?')).toBe(true);
  });

  it.each([
    ['after a question', 'Is Q&A on Friday? Yes\nWho speaks?'],
    ['on its own line', 'Is Q&A on Friday?\nBob: yes\nWho speaks?'],
  ])('stays visible with a reply %s', (_name, history) => {
    expect(isFolded(history)).toBe(false);
  });
});

it('keeps a quote visible when an image answers it', () => {
  const html = 'Here.<blockquote>Photo?</blockquote><img src="data:image/png,x">';

  expect(foldQuotedHistory(html)).toBe(html);
});

it('changes nothing but the fold', () => {
  const html = '<p>A &amp; B</p><blockquote>Lunch?</blockquote><br>';

  expect(foldQuotedHistory(html).replace(/<details.*<\/summary>|<\/details>/g, '')).toBe(html);
});
