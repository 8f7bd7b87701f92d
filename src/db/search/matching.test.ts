import * as fc from 'fast-check';

import { createTestHarness } from '@/testing/harness';
import { searchSubjects } from '@/testing/search';

const harness = createTestHarness();

beforeAll(async () => {
  const { server } = await harness.addAccount();
  const messages = [
    {
      subject: 'Café in Lisbon',
      sender: { name: 'Inês Carvalho', email: 'ines.c@porto-mail.test' },
      snippet: 'Meet near the old tram stop',
    },
    {
      subject: 'Launch plan',
      cc: [{ name: 'Søren Weiß', email: 'team.accounts@harbor.test' }],
      snippet: 'C++ is NOT ready, ask Ines 🎉',
    },
    { subject: '明日の会議について', snippet: 'iPhoneのガイド' },
    { subject: '请查收季度报告', snippet: '谢谢' },
    { subject: '내일 회의에서 만나요', snippet: '감사합니다' },
    { subject: 'Sacré-Cœur', snippet: 'مُحَمَّد שָׁלוֹם' },
    { subject: 'Отчёт за май', snippet: 'news\u00adletter' },
  ];
  for (const message of messages) server.addMessage('INBOX', message);
  await harness.sync();
});

describe('matching', () => {
  it.each([
    ['a word in another case', 'LISBON', 'Café in Lisbon'],
    ['a word without its accent', 'cafe', 'Café in Lisbon'],
    ['a word with an extra accent', 'lísbon', 'Café in Lisbon'],
    ['a prefix', 'ca', 'Café in Lisbon'],
    ['words from different fields, in any order', 'tram carvalho lisbon', 'Café in Lisbon'],
    ['a whole address', 'ines.c@porto-mail.test', 'Café in Lisbon'],
    ['a domain', '@porto-mail', 'Café in Lisbon'],
    ['a phrase', '"old tram"', 'Café in Lisbon'],
    ['only the sender with from:', 'from:ines', 'Café in Lisbon'],
    ['a whole address with from:', 'from:Ines.C@porto-mail.test', 'Café in Lisbon'],
    ['a whole address with to:', 'to:team.accounts@harbor.test', 'Launch plan'],
    ['a Cc recipient with to:', 'to:accounts', 'Launch plan'],
    ['letters that have no decomposition', 'soren weiss', 'Launch plan'],
    ['a word that ends in symbols', 'c++ ready', 'Launch plan'],
    ['an FTS keyword as a word', 'NOT ready', 'Launch plan'],
    ['a word among FTS syntax', '^(launch* - {plan}', 'Launch plan'],
    ['a prefix with a wildcard', 'laun*', 'Launch plan'],
    ['a pasted name and address', 'Inês Carvalho <ines.c@porto-mail.test>', 'Café in Lisbon'],
    ['an emoji', '🎉', 'Launch plan'],
    ['Japanese inside a sentence', '会議', '明日の会議について'],
    ['Latin letters next to kana', 'iphone', '明日の会議について'],
    ['half-width kana', 'ｶﾞｲﾄﾞ', '明日の会議について'],
    ['Chinese inside a sentence', '报告', '请查收季度报告'],
    ['a Korean word before its particle', '회의', '내일 회의에서 만나요'],
    ['a ligature by its letters', 'coeur', 'Sacré-Cœur'],
    ['Arabic without its vowel marks', 'محمد', 'Sacré-Cœur'],
    ['Hebrew without its vowel marks', 'שלום', 'Sacré-Cœur'],
    ['Cyrillic in another case', 'ОТЧЕТ', 'Отчёт за май'],
    ['a word with a soft hyphen', 'newsletter', 'Отчёт за май'],
  ])('finds %s', async (_description, input, expectedSubject) => {
    expect(await searchSubjects(harness, input)).toEqual([expectedSubject]);
  });

  it.each([
    ['a missing second word', 'lisbon launch'],
    ['a phrase in another order', '"tram old"'],
    ['a prefix in quotes', '"lisb"'],
    ['snippet text with subject:', 'subject:tram'],
    ['a sender with to:', 'to:carvalho'],
    ['the end of a longer address with from:', 'from:c@porto-mail.test'],
    ['the end of a longer address with to:', 'to:accounts@harbor.test'],
    ['Chinese characters in another order', '告报'],
    ['OR as an operator', 'lisbon OR launch'],
    ['an FTS column filter', 'sender:ines'],
    ['only punctuation', '* %'],
  ])('finds nothing for %s', async (_description, input) => {
    expect(await searchSubjects(harness, input)).toEqual([]);
  });

  it('accepts any input', async () => {
    const syntax = fc.constantFrom('"', '*', ':', '(', "'", '\0', ' ', 'NEAR', 'from:', '\ud800');
    const inputs = fc.string({ unit: fc.oneof(syntax, fc.string({ unit: 'binary' })) });

    await fc.assert(
      fc.asyncProperty(inputs, async (input) => {
        await expect(searchSubjects(harness, input)).resolves.toBeInstanceOf(Array);
      }),
      { seed: 1 },
    );
  });
});
