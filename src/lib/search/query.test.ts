import { parseSearchTerms } from './query';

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
    ['ignores an empty phrase', '"" " "', []],
  ])('%s', (_description, input, expected) => {
    expect(parseSearchTerms(input)).toEqual(expected);
  });
});
