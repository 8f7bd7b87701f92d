import { millisecondsInDay } from 'date-fns/constants';

import {
  getContactScore,
  type RankableContact,
  rankContacts,
  suggestContacts,
} from './contactRanking';

const NOW = 100 * millisecondsInDay;

function createContact(overrides: Partial<RankableContact>): RankableContact {
  return {
    name: null,
    email: 'a@a.test',
    sendCount: 0,
    receiveCount: 0,
    lastUsedAt: 0,
    ...overrides,
  };
}

function suggestEmails(contacts: RankableContact[], query: string) {
  return suggestContacts(rankContacts(contacts, NOW), query, []).map(({ email }) => email);
}

describe('getContactScore', () => {
  it('counts a sent message three times', () => {
    expect(getContactScore(createContact({ sendCount: 2, receiveCount: 5 }), NOW)).toBe(11);
  });

  it.each([
    [7, 10],
    [8, 0],
  ])('gives a contact used %i days ago a bonus of %i', (dayCount, expected) => {
    const contact = createContact({ lastUsedAt: NOW - dayCount * millisecondsInDay });

    expect(getContactScore(contact, NOW)).toBe(expected);
  });
});

describe('suggestContacts', () => {
  const contact = createContact({ name: 'Inês Møller-Carvalho', email: 'imc@studio.test' });

  it.each(['ines', 'INÊS', 'moll', 'carv', 'carv in', ' imc@stu'])('matches %j', (query) => {
    expect(suggestEmails([contact], query)).toEqual([contact.email]);
  });

  it.each(['valho', 'studio', '', ','])('does not match %j', (query) => {
    expect(suggestEmails([contact], query)).toEqual([]);
  });

  it('puts the highest score first', () => {
    const contacts = [
      createContact({ email: 'm1@a.test', receiveCount: 5 }),
      createContact({ email: 'm2@a.test', sendCount: 2 }),
    ];

    expect(suggestEmails(contacts, 'm')).toEqual(['m2@a.test', 'm1@a.test']);
  });

  it('returns at most eight', () => {
    const contacts = Array.from({ length: 9 }, (_, index) =>
      createContact({ email: `m${index}@a.test` }),
    );

    expect(suggestEmails(contacts, 'm')).toHaveLength(8);
  });

  it('leaves out current recipients', () => {
    expect(suggestContacts(rankContacts([contact], NOW), 'ines', [contact])).toEqual([]);
  });
});
