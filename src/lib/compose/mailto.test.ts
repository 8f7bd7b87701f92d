import { parseMailtoUrl } from './mailto';

it('reads every field, whatever the case of its name', () => {
  const url = 'MAILTO:a@a.test?CC=c@a.test&bcc=d@a.test&Subject=Gr%C3%BC%C3%9Fe&body=One%0D%0ATwo';

  expect(parseMailtoUrl(url)).toEqual({
    to: [{ name: null, email: 'a@a.test' }],
    cc: [{ name: null, email: 'c@a.test' }],
    bcc: [{ name: null, email: 'd@a.test' }],
    subject: 'Grüße',
    body: 'One\nTwo',
  });
});

it('merges the addresses of the path and of the to field', () => {
  const { to } = parseMailtoUrl('mailto:a@a.test,b@a.test?to=c@a.test');

  expect(to.map(({ email }) => email)).toEqual(['a@a.test', 'b@a.test', 'c@a.test']);
});

it('keeps a plus sign', () => {
  expect(parseMailtoUrl('mailto:sam+news@a.test').to[0]?.email).toBe('sam+news@a.test');
});

it('keeps unescaped percent signs and question marks', () => {
  expect(parseMailtoUrl('mailto:?subject=100%%20off?%FF').subject).toBe('100% off?%FF');
});

it('puts the subject on one line', () => {
  expect(parseMailtoUrl('mailto:?subject=Hi%0D%0ABcc:x').subject).toBe('Hi Bcc:x');
});
