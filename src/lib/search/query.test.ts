import { listServerTerms, parseSearchTerms } from './query';

const buildWord = (text: string, field = 'text') => ({ field, text, isExact: false });
const buildPhrase = (text: string, field = 'text') => ({ field, text, isExact: true });

describe('parseSearchTerms', () => {
  it.each([
    ['splits words', '  launch \n plan ', [buildWord('launch'), buildWord('plan')]],
    ['reads a quoted phrase', '"launch plan" q3', [buildPhrase('launch plan'), buildWord('q3')]],
    ['reads the smart quotes of iOS', '“launch plan”', [buildPhrase('launch plan')]],
    ['straightens a smart apostrophe', 'don’t', [buildWord("don't")]],
    ['keeps an unclosed phrase as a prefix', '"launch pl', [buildWord('launch pl')]],
    ['reads from:', 'from:maya@harbor.test', [buildWord('maya@harbor.test', 'sender')]],
    ['reads to:', 'to:jonas', [buildWord('jonas', 'recipient')]],
    ['reads an operator with a phrase', 'subject:"q3 plan"', [buildPhrase('q3 plan', 'subject')]],
    ['accepts a capital and a space', 'From: Maya', [buildWord('Maya', 'sender')]],
    [
      'accepts a full-width colon and space',
      'from：田中　会議',
      [buildWord('田中', 'sender'), buildWord('会議')],
    ],
    ['ignores an operator without a value', 'plan from:', [buildWord('plan')]],
    ['keeps an unknown operator as text', 'mailto:maya', [buildWord('mailto:maya')]],
    ['keeps an operator inside a phrase as text', '"from:maya"', [buildPhrase('from:maya')]],
    ['splits at a control character', 'a\0b', [buildWord('a'), buildWord('b')]],
    [
      'removes punctuation around a word',
      '(lisbon), porto?',
      [buildWord('lisbon'), buildWord('porto')],
    ],
    ['removes a wildcard', 'invo*', [buildWord('invo')]],
    ['removes an ideographic full stop', '会議。', [buildWord('会議')]],
    [
      'removes the brackets of an address',
      'from:<maya@x.test>',
      [buildWord('maya@x.test', 'sender')],
    ],
    ['keeps the signs of a word', 'c# $5', [buildWord('c#'), buildWord('$5')]],
    ['keeps punctuation inside a phrase', '"(a), b."', [buildPhrase('(a), b.')]],
    [
      'ignores punctuation between words',
      'lisbon – porto',
      [buildWord('lisbon'), buildWord('porto')],
    ],
    ['keeps a query of only punctuation', ':)', [buildWord(':)')]],
    ['removes pasted direction marks', '\u202amaya@x.test\u202c', [buildWord('maya@x.test')]],
    ['removes half of a truncated emoji', 'party\ud83c', [buildWord('party')]],
    ['ignores an empty phrase', '"" " "', []],
  ])('%s', (_description, input, expected) => {
    expect(parseSearchTerms(input)).toEqual(expected);
  });
});

describe('listServerTerms', () => {
  it('splits a term at an apostrophe', () => {
    const terms = parseSearchTerms('"Maya’s party"');

    expect(listServerTerms(terms, 'text')).toEqual(['Maya', 's party']);
  });
});
