import * as fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { getColorSeed, getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['Tunde Okafor', 'TO'],
    ['Fernbank', 'F'],
    ['maya lindqvist', 'ML'],
    ['Ana Maria de Souza', 'AS'],
    ['Carvalho, Inês', 'IC'],
    ['van der Berg, Anna', 'AB'],
    ['Dr. Hana Sato', 'HS'],
    ['Prof. Dr. med. Hans Müller', 'HM'],
    ['Sato, Dr. Hana', 'HS'],
    ['Hana Sato, PhD', 'HS'],
    ['Hana Sato, Head of Design', 'HS'],
    ['Martin King Jr.', 'MK'],
    ['Fernbank, Inc.', 'F'],
    ['"Jonas Weber"', 'JW'],
    ["'Jonas Weber'", 'JW'],
    ['«Élise Ørsted»', 'ÉØ'],
    ['E\u0301lise Martin', 'E\u0301M'],
    ['[EXT] Jonas Weber', 'JW'],
    ['Jonas Weber (Harbor)', 'JW'],
    ['[Stackyard]', 'S'],
    ['Maya via Design List', 'M'],
    ["'Maya Lindqvist' via Design List", 'ML'],
    ['Maya Lindqvist | Harbor', 'ML'],
    ['Crumb & Co', 'CC'],
    ['🎉 Paper Lantern 🎉', 'PL'],
    ['🌸Hana', 'H'],
    ['👩‍👩‍👧 ✨', '👩‍👩‍👧'],
    ['🇵🇹', '🇵🇹'],
    ['佐藤 花', '佐'],
    ['𠮷田', '𠮷'],
    ['김민준', '김'],
    ['محمد علي', 'م'],
    ['प्रिया शर्मा', 'प्रि'],
    ['Иван Петров', 'ИП'],
    ['Studio 54', 'S'],
    ['Dr.', 'D'],
  ])('reads the name %s as %s', (name, expected) => {
    expect(getInitials({ name, email: 'someone@example.test' })).toBe(expected);
  });

  it.each([
    ['tunde.okafor@example.test', 'TO'],
    ['tunde_okafor+news@example.test', 'TO'],
    ['tunde.1984@example.test', 'T'],
    ['no-reply@mail.fernbank.co.uk', 'F'],
    ['billing-noreply@fernbank.test', 'F'],
    ['support@kiln-coffee.test', 'KC'],
    ['', '?'],
  ])('reads the bare address "%s" as %s', (email, expected) => {
    expect(getInitials({ name: null, email })).toBe(expected);
  });

  it.each([
    'No Reply',
    'Do Not Reply - Fernbank',
    'noreply (Fernbank)',
    'no-reply@fernbank.test',
    '""',
    '  ',
  ])('uses the address when the name is %j', (name) => {
    expect(getInitials({ name, email: 'no-reply@fernbank.test' })).toBe('F');
  });

  it('reads a name that repeats the local part as an address', () => {
    const address = { name: 'maya.lindqvist', email: 'maya.lindqvist@harbor.test' };

    expect(getInitials(address)).toBe('ML');
  });

  it('inverts a name with two surnames when the address confirms the given name', () => {
    const address = { name: 'García López, María', email: 'maria.garcia@harbor.test' };

    expect(getInitials(address)).toBe('ML');
  });

  it('reads only the start of a very long name', () => {
    const name = `Maya ${'L'.repeat(100_000)} Zed`;

    expect(getInitials({ name, email: 'a@example.test' })).toBe('ML');
  });

  it('returns one or two graphemes for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect([1, 2]).toContain(countGraphemes(getInitials({ name, email: 'a@example.test' })));
      }),
      { seed: 1 },
    );
  });

  it('follows the display name of each author behind one address', () => {
    const email = 'notifications@stackyard.test';

    const initials = ['Maya Lindqvist', 'Jonas Weber'].map((name) => getInitials({ name, email }));

    expect(initials).toEqual(['ML', 'JW']);
  });
});

describe('getColorSeed', () => {
  it.each([
    { name: 'Inês Carvalho', email: 'ines@work.test' },
    { name: 'Carvalho, Inês', email: 'ines@carvalho.test' },
    { name: "'Ines Carvalho' via Design List", email: 'design@lists.test' },
    { name: null, email: 'ines.carvalho@work.test' },
  ])('is the same for one person written as $name <$email>', (address) => {
    const expected = getColorSeed({ name: 'Inês Carvalho', email: 'ines@carvalho.test' });

    expect(getColorSeed(address)).toBe(expected);
  });

  it('differs between authors behind one address', () => {
    const email = 'notifications@stackyard.test';

    expect(getColorSeed({ name: 'Maya Lindqvist', email })).not.toBe(
      getColorSeed({ name: 'Jonas Weber', email }),
    );
  });
});
