import { listServerTerms, parseSearchTerms } from './query';

const word = (text: string, field = 'text') => ({ field, text, isExact: false });
const phrase = (text: string, field = 'text') => ({ field, text, isExact: true });

describe('parseSearchTerms', () => {
  it.each([
    ['splits words', '  launch \n plan ', [word('launch'), word('plan')]],
    ['reads a quoted phrase', '"launch plan" q3', [phrase('launch plan'), word('q3')]],
    ['reads the smart quotes of iOS', '“launch plan”', [phrase('launch plan')]],
    ['straightens a smart apostrophe', 'don’t', [word("don't")]],
    ['keeps an unclosed phrase as a prefix', '"launch pl', [word('launch pl')]],
    ['reads from:', 'from:maya@harbor.test', [word('maya@harbor.test', 'sender')]],
    ['reads to:', 'to:jonas', [word('jonas', 'recipient')]],
    ['reads an operator with a phrase', 'subject:"q3 plan"', [phrase('q3 plan', 'subject')]],
    ['accepts a capital and a space', 'From: Maya', [word('Maya', 'sender')]],
    [
      'accepts a full-width colon and space',
      'from：田中　会議',
      [word('田中', 'sender'), word('会議')],
    ],
    ['ignores an operator without a value', 'plan from:', [word('plan')]],
    ['keeps an unknown operator as text', 'mailto:maya', [word('mailto:maya')]],
    ['keeps an operator inside a phrase as text', '"from:maya"', [phrase('from:maya')]],
    ['splits at a control character', 'a\0b', [word('a'), word('b')]],
    ['removes punctuation around a word', '(lisbon), porto?', [word('lisbon'), word('porto')]],
    ['removes a wildcard', 'invo*', [word('invo')]],
    ['removes an ideographic full stop', '会議。', [word('会議')]],
    ['removes the brackets of an address', 'from:<maya@x.test>', [word('maya@x.test', 'sender')]],
    ['keeps the signs of a word', 'c# $5', [word('c#'), word('$5')]],
    ['keeps punctuation inside a phrase', '"(a), b."', [phrase('(a), b.')]],
    ['ignores punctuation between words', 'lisbon – porto', [word('lisbon'), word('porto')]],
    ['keeps a query of only punctuation', ':)', [word(':)')]],
    ['removes pasted direction marks', '\u202amaya@x.test\u202c', [word('maya@x.test')]],
    ['removes half of a truncated emoji', 'party\ud83c', [word('party')]],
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
