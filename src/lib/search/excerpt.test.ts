import { buildExcerpt, listHighlightTerms } from './excerpt';
import { parseSearchTerms } from './query';

describe('buildExcerpt', () => {
  it.each([
    ['keeps a short lead', 'We love Lisbon.', 'lisbon', 'We love Lisbon.'],
    [
      'cuts a long lead between words',
      'Porto was rainy and the train down to Lisbon was lovely.',
      'lisbon',
      '…the train down to Lisbon was lovely.',
    ],
    ['starts at the matching paragraph', 'Hello Sam,\n\nLisbon it is.', 'lisbon', 'Lisbon it is.'],
    [
      'finds a phrase across a wrapped line',
      'The launch\r\nplan',
      'launch plan',
      'The launch plan',
    ],
    ['skips a term inside a word', 'An airplane\n\nThe plan', 'plan', 'The plan'],
    ['cuts text without spaces', `${'あ'.repeat(30)}会議`, '会議', `…${'あ'.repeat(20)}会議`],
    [
      'stays aligned after letters that fold to several',
      `${'회의 '.repeat(500)}Lisbon`,
      'lisbon',
      `…${'회의 '.repeat(6)}Lisbon`,
    ],
    [
      'skips a term inside a word of the same line',
      `airplane ${'x'.repeat(30)} the plan`,
      'plan',
      '…the plan',
    ],
    ['splits no emoji', `${'🎉'.repeat(30)}-Lisbon`, 'lisbon', `…${'🎉'.repeat(19)}-Lisbon`],
    ['returns null without a match', 'Porto', 'lisbon', null],
  ])('%s', (_description, text, term, expected) => {
    expect(buildExcerpt(text, [term])).toBe(expected);
  });
});

describe('listHighlightTerms', () => {
  it('removes the punctuation around each term', () => {
    const terms = parseSearchTerms('(lisbon), * from:maya@harbor.test');

    expect(listHighlightTerms(terms)).toEqual(['lisbon', 'maya@harbor.test']);
  });

  it.each([
    ['don’t', ["don't", 'don’t']],
    ['ｶﾞｲﾄﾞ', ['ｶﾞｲﾄﾞ', 'ガイド']],
  ])('lists both spellings of %s', (input, expected) => {
    expect(listHighlightTerms(parseSearchTerms(input))).toEqual(expected);
  });
});
