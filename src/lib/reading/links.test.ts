import { classifyLink } from './links';

it.each([
  ['https://a.test/', 'web'],
  ['HTTP://a.test/', 'web'],
  ['mailto:ann@a.test', 'mail'],
  ['tel:+15550100', 'phone'],
  ['javascript:alert(1)', 'unsupported'],
  ['braid://settings', 'unsupported'],
  ['file:///photo.png', 'unsupported'],
])('classifies %s as %s', (url, kind) => {
  expect(classifyLink(url, '').kind).toBe(kind);
});

it.each([
  ['bank.test', 'https://other.test/'],
  ['Sign in at https://bank.test/login', 'https://other.test/'],
  ['www.bank.test', 'https://bank.test.other.test/'],
  ['bank.test', 'https://bank.test@other.test/'],
  ['bank.test', 'https://other.test\\@bank.test/'],
  ['ba\u200bnk.test', 'https://other.test/'],
])('reports that "%s" does not lead to %s', (text, url) => {
  expect(classifyLink(url, text)).toMatchObject({ claimedHost: 'bank.test' });
});

it.each([
  ['Read more', 'https://other.test/'],
  ['report.pdf', 'https://other.test/'],
  ['Bank.test', 'https://login.bank.test/'],
  ['https://bank.test/?next=other.test', 'https://bank.test/'],
])('accepts "%s" for %s', (text, url) => {
  expect(classifyLink(url, text)).toMatchObject({ claimedHost: null });
});
