import { splitByMatches } from './textMatches';

function listMatches(text: string, terms: string[]) {
  return splitByMatches(text, terms)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe('splitByMatches', () => {
  it('keeps all of the text in order', () => {
    expect(splitByMatches('Check in for Lisbon now', ['lisbon'])).toEqual([
      { text: 'Check in for ', isMatch: false },
      { text: 'Lisbon', isMatch: true },
      { text: ' now', isMatch: false },
    ]);
  });

  it.each([
    ['ignores case and accents', 'Inês Carvalho', ['INES'], ['Inês']],
    ['matches decomposed accents', 'Ine\u0302s', ['inês'], ['Inês']],
    [
      'matches letters without a decomposition',
      'Søren Weiß',
      ['soren', 'weiss'],
      ['Søren', 'Weiß'],
    ],
    ['matches the start of a word', 'Launch plan', ['pla'], ['pla']],
    ['skips the middle of a word', 'airplane', ['plan'], []],
    ['matches anywhere in text without spaces', '明日の会議について', ['会議'], ['会議']],
    ['matches Hangul', '내일 회의', ['회의'], ['회의']],
    ['joins overlapping terms', 'Lisbon', ['lis', 'lisb'], ['Lisb']],
    ['stays aligned after an emoji', '🎉 Party', ['party'], ['Party']],
    ['treats pattern syntax as text', 'a (b) c', ['(b)', '.*'], ['(b)']],
    ['ignores an empty term', 'Lisbon', [''], []],
  ])('%s', (_description, text, terms, expected) => {
    expect(listMatches(text, terms)).toEqual(expected);
  });
});
