import {
  addRecipients,
  getForwardSubject,
  getReplyAllAdditions,
  getReplyRecipients,
  getReplySubject,
  getThreadingHeaders,
  removeRecipients,
} from './reply';

const createRecipient = (localPart: string) => ({ name: null, email: `${localPart}@a.test` });
const sam = createRecipient('sam');
const alias = createRecipient('hello');
const maya = createRecipient('maya');
const jonas = createRecipient('jonas');
const hana = createRecipient('hana');
const leo = createRecipient('leo');
const ownAddresses = [sam, alias];
const original = { sender: maya, replyTo: [], to: [sam, jonas], cc: [hana, alias] };

describe('getReplyRecipients', () => {
  it('replies to the sender', () => {
    expect(getReplyRecipients(original, ownAddresses).reply.to).toEqual([maya]);
  });

  it('honours Reply-To', () => {
    const { reply } = getReplyRecipients({ ...original, replyTo: [leo] }, ownAddresses);

    expect(reply.to).toEqual([leo]);
  });

  it("leaves the user's addresses out of reply-all", () => {
    const { replyAll } = getReplyRecipients(original, [{ email: 'SAM@a.test' }, alias]);

    expect(replyAll).toEqual({ to: [maya, jonas], cc: [hana], bcc: [] });
  });

  it("continues the user's own message to its recipients", () => {
    const { reply } = getReplyRecipients({ ...original, sender: sam }, ownAddresses);

    expect(reply.to).toEqual([jonas]);
  });

  it('replies to a note that the user sent to themselves', () => {
    const note = { sender: sam, replyTo: [], to: [sam], cc: [] };

    expect(getReplyRecipients(note, ownAddresses).reply.to).toEqual([sam]);
  });
});

describe('switching between reply and reply-all', () => {
  const { reply, replyAll } = getReplyRecipients(original, ownAddresses);

  it('keeps an added recipient when switching to reply-all', () => {
    const current = { to: [maya, leo], cc: [], bcc: [] };

    const switched = addRecipients(current, getReplyAllAdditions(current, replyAll));

    expect(switched).toEqual({ to: [maya, leo, jonas], cc: [hana], bcc: [] });
  });

  it('keeps an added recipient when switching to reply', () => {
    const current = { to: [maya, jonas], cc: [hana, leo], bcc: [] };

    const switched = removeRecipients(current, getReplyAllAdditions(reply, replyAll));

    expect(switched).toEqual({ to: [maya], cc: [leo], bcc: [] });
  });

  it('does not reveal a recipient who was moved to Bcc', () => {
    expect(getReplyAllAdditions({ to: [maya], cc: [], bcc: [hana] }, replyAll).cc).toEqual([]);
  });
});

describe('subjects', () => {
  it.each([
    ['Plan', 'Re: Plan'],
    ['RE: Plan', 'RE: Plan'],
    ['AW: Plan', 'AW: Plan'],
    ['Fwd: Plan', 'Re: Fwd: Plan'],
  ])('replies to %j with %j', (subject, expected) => {
    expect(getReplySubject(subject)).toBe(expected);
  });

  it.each([
    ['Plan', 'Fwd: Plan'],
    ['FW: Plan', 'FW: Plan'],
  ])('forwards %j as %j', (subject, expected) => {
    expect(getForwardSubject(subject)).toBe(expected);
  });
});

describe('getThreadingHeaders', () => {
  it("appends the original's id to its references", () => {
    const headers = getThreadingHeaders({
      messageIdHeader: 'c',
      inReplyTo: 'b',
      references: ['a', 'b'],
    });

    expect(headers).toEqual({ inReplyTo: 'c', references: ['a', 'b', 'c'] });
  });

  it('uses In-Reply-To when the original has no References', () => {
    const headers = getThreadingHeaders({ messageIdHeader: 'c', inReplyTo: 'b', references: [] });

    expect(headers.references).toEqual(['b', 'c']);
  });

  it('keeps the root and the end of a long chain', () => {
    const ids = Array.from({ length: 50 }, (_, index) => `${index}`);

    const { references } = getThreadingHeaders({
      messageIdHeader: 'z',
      inReplyTo: null,
      references: ids,
    });

    expect(references).toEqual(['0', ...ids.slice(32), 'z']);
  });
});
