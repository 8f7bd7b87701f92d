import { listIdentities, selectIdentity, selectReplyIdentity, switchSignature } from './identities';

const work = { id: 'work', displayName: 'Sam', email: 'sam@work.test' };
const home = { id: 'home', displayName: 'Sam', email: 'sam@home.test' };
const createAlias = (id: string, isDefault = false) => ({
  id,
  accountId: 'work',
  name: id,
  email: `${id}@work.test`,
  isDefault,
});
const aliases = [createAlias('sales'), createAlias('press'), createAlias('team', true)];
const identities = [home, work].flatMap((account) => listIdentities(account, aliases));

function selectReplyEmail({
  to = [],
  cc = [],
  deliveredTo = [],
  from = 'maya@a.test',
}: Partial<{
  to: string[];
  cc: string[];
  deliveredTo: string[];
  from: string;
}>) {
  return selectReplyIdentity(identities, {
    accountId: 'work',
    sender: { email: from },
    to: to.map((email) => ({ email })),
    cc: cc.map((email) => ({ email })),
    deliveredTo,
  }).email;
}

describe('selectIdentity', () => {
  it("defaults to the account's own address", () => {
    expect(selectIdentity(identities, 'home').email).toBe('sam@home.test');
  });

  it('prefers a default alias', () => {
    expect(selectIdentity(identities, 'work').email).toBe('team@work.test');
  });
});

describe('selectReplyIdentity', () => {
  it('prefers To over Cc', () => {
    expect(selectReplyEmail({ to: ['PRESS@work.test'], cc: ['sales@work.test'] })).toBe(
      'press@work.test',
    );
  });

  it('prefers Cc over Delivered-To', () => {
    expect(selectReplyEmail({ cc: ['sales@work.test'], deliveredTo: ['sam@work.test'] })).toBe(
      'sales@work.test',
    );
  });

  it('uses Delivered-To for list mail', () => {
    expect(selectReplyEmail({ to: ['list@a.test'], deliveredTo: ['press@work.test'] })).toBe(
      'press@work.test',
    );
  });

  it("keeps the sender of the user's own message", () => {
    expect(selectReplyEmail({ from: 'sales@work.test' })).toBe('sales@work.test');
  });

  it('stays in the account that received the message', () => {
    expect(selectReplyEmail({ to: ['sam@home.test'] })).toBe('team@work.test');
  });
});

describe('switchSignature', () => {
  it("replaces the previous account's signature", () => {
    expect(switchSignature('Work', 'Work', 'Home')).toBe('Home');
  });

  it('keeps an edited signature', () => {
    expect(switchSignature('Work, edited', 'Work', 'Home')).toBe('Work, edited');
  });
});
