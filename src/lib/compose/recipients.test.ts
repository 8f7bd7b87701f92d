import { formatRecipient, isRecipientInputComplete, parseRecipients } from './recipients';

const parseEmails = (text: string) => parseRecipients(text).map(({ email }) => email);

describe('parseRecipients', () => {
  it.each([
    'maya@a.test, jonas@b.test',
    'maya@a.test;jonas@b.test;',
    'maya@a.test\r\njonas@b.test\n',
    '  maya@a.test   jonas@b.test ',
    'maya@a.test，jonas@b.test.',
    'mailto:maya@a.test?subject=Hi, MAILTO:jonas@b.test',
    'maya @ a.test,,\u00a0\u200bjonas@b.test',
    "'maya@a.test'; <jonas@b.test>",
    'Maya <maya@a.test> Jonas <jonas@b.test>',
    'maya@a.test Jonas <jonas@b.test>',
    'Maya Lindqvist\tmaya@a.test\nJonas Weber\tjonas@b.test',
    'maya@a.test <maya@a.test>, Jonas [mailto:jonas@b.test]',
    'maya@a.test, jonas@b.test, MAYA@a.test',
  ])('reads both addresses of %j', (text) => {
    expect(parseEmails(text)).toEqual(['maya@a.test', 'jonas@b.test']);
  });

  it.each([
    ['Inês Carvalho <a@a.test>', 'Inês Carvalho'],
    ['"Carvalho, Inês" <a@a.test>', 'Carvalho, Inês'],
    ['Carvalho, Inês <a@a.test>', 'Carvalho, Inês'],
    ['Dr. Sato <a@a.test>', 'Dr. Sato'],
    ['Hana Sato (a@a.test)', 'Hana Sato'],
    ['Hana Sato <a@a.test', 'Hana Sato'],
  ])('reads the name in %j', (text, name) => {
    expect(parseRecipients(text)).toEqual([{ name, email: 'a@a.test' }]);
  });

  it("reads Outlook's list of surnames and given names", () => {
    const recipients = parseRecipients('Sato, Hana <h@a.test>; Weber, Jonas <j@a.test>');

    expect(recipients.map(({ name }) => name)).toEqual(['Sato, Hana', 'Weber, Jonas']);
  });

  it('keeps text that is no address', () => {
    expect(parseEmails('jonas, Maya <maya@a.test>')).toEqual(['jonas', 'maya@a.test']);
  });

  it('does not turn an address with a space into a different address', () => {
    expect(parseEmails('sam rivera@a.test')).toEqual(['sam rivera@a.test']);
  });

  it('returns nothing for separators alone', () => {
    expect(parseRecipients(' ,;\n')).toEqual([]);
  });

  it('reads the output of formatRecipient', () => {
    const recipient = { name: 'Sato, Hana', email: 'hana@a.test' };

    expect(parseRecipients(formatRecipient(recipient))).toEqual([recipient]);
  });
});

describe('isRecipientInputComplete', () => {
  it.each(['maya@a.test,', 'maya@a.test ', 'maya@a;', 'M <m@a.test>', 'a@a.test\nb@a.test'])(
    'is true for %j',
    (text) => {
      expect(isRecipientInputComplete(text)).toBe(true);
    },
  );

  it.each(['maya@a.te', 'Maya ', 'Sato,', 'maya@ '])('is false for %j', (text) => {
    expect(isRecipientInputComplete(text)).toBe(false);
  });
});
