import { getRouteForSystemUrl } from './systemLinks';

it('opens Compose for a mailto: link', () => {
  expect(getRouteForSystemUrl('MAILTO:a@a.test?subject=A%26B')).toBe(
    '/compose?mailto=MAILTO%3Aa%40a.test%3Fsubject%3DA%2526B',
  );
});

it.each(['app.braid.mail:/oauthredirect?code=1', 'msauth.app.braid.mail://auth?code=1'])(
  'ignores the OAuth redirect %s',
  (url) => {
    expect(getRouteForSystemUrl(url)).toBeNull();
  },
);

it("leaves the app's own links to the router", () => {
  expect(getRouteForSystemUrl('braid://settings')).toBe('braid://settings');
});
