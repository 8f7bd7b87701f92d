import { resolveAvatar, type AvatarSources } from './resolveAvatar';

const sender = { name: 'Fernbank', email: 'hello@fernbank.test', dmarc: 'pass' } as const;
const chosenPhotos = new Map([[sender.email, 'chosen.jpg']]);
const contactPhotos = new Map([[sender.email, 'contact.jpg']]);
const logos = new Map([['fernbank.test', 'logo.png']]);

function createSources(sources: Partial<AvatarSources>): AvatarSources {
  return {
    chosenPhotos: new Map(),
    contactPhotos: new Map(),
    logos: new Map(),
    brokenUris: new Set(),
    ...sources,
  };
}

describe('resolveAvatar', () => {
  it.each([
    ['chosenPhoto', { chosenPhotos, contactPhotos, logos }],
    ['contactPhoto', { contactPhotos, logos }],
    ['logo', { logos }],
    ['initials', {}],
  ])('picks %s when no earlier source has a picture', (expected, sources) => {
    expect(resolveAvatar(sender, createSources(sources)).kind).toBe(expected);
  });

  it('shows no cached photo or logo for a message that fails DMARC', () => {
    const sources = createSources({ chosenPhotos, contactPhotos, logos });

    expect(resolveAvatar({ ...sender, dmarc: 'fail' }, sources)).toEqual({
      kind: 'forged',
      uri: null,
    });
  });

  it.each(['none', undefined] as const)('shows no cached logo when dmarc is %s', (dmarc) => {
    expect(resolveAvatar({ ...sender, dmarc }, createSources({ logos })).kind).toBe('initials');
  });

  it('shows no cached logo in Spam', () => {
    expect(resolveAvatar({ ...sender, isSpam: true }, createSources({ logos })).kind).toBe(
      'initials',
    );
  });

  it('picks the logo that the BIMI selector of the message names', () => {
    const sources = createSources({
      logos: new Map([...logos, ['travel._bimi.fernbank.test', 'travel.png']]),
    });

    expect(resolveAvatar({ ...sender, bimiSelector: 'travel' }, sources).uri).toBe('travel.png');
  });

  it('matches a photo in any letter case', () => {
    const person = { email: 'Hello@Fernbank.TEST' };

    expect(resolveAvatar(person, createSources({ contactPhotos })).uri).toBe('contact.jpg');
  });

  it.each(['hello@fernbank.test.example', 'hello2@fernbank.test', 'hello@other.test'])(
    'does not give the photo to %s under the same name',
    (email) => {
      const sources = createSources({ contactPhotos });

      expect(resolveAvatar({ ...sender, email }, sources).kind).toBe('initials');
    },
  );

  it('falls back to the next source when an image is broken', () => {
    const brokenUris = new Set(['chosen.jpg']);
    const sources = createSources({ chosenPhotos, contactPhotos, brokenUris });

    expect(resolveAvatar(sender, sources).uri).toBe('contact.jpg');
  });
});
