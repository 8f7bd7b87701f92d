import { isValidEmail } from './addresses';

describe('isValidEmail', () => {
  it.each(["o'neil+tag@mail.a.test", 'post@bücher.test', 'jörg@a.test'])('accepts %s', (email) => {
    expect(isValidEmail(email)).toBe(true);
  });

  it.each(['maya', 'maya@', 'maya@a', 'a b@a.test', 'a..b@a.test', 'a@-a.test', 'a@b@a.test'])(
    'rejects %s',
    (email) => {
      expect(isValidEmail(email)).toBe(false);
    },
  );
});
