import type { Route } from '@playwright/test';

import { scene } from '../support/scenes';
import { SearchPage } from './SearchPage';

const SEARCH_URL = '**/mail/search';

scene('search', async ({ page, demo: _demo, capture }) => {
  const search = new SearchPage(page);
  await page.getByRole('button', { name: 'Use contact photos' }).tap();
  await search.open('invoice');
  await search.field.press('Enter');
  await search.field.fill('lisbon');
  await search.field.press('Enter');
  await search.rows.first().waitFor();
  await capture('search-results');

  await search.serverButton.tap();
  await page.getByText('On this phone and the server').waitFor();
  await capture('search-server-results');

  await search.field.fill('th');
  await capture('search-many-results');

  await search.field.fill('');
  await capture('search-suggestions');
});

scene('search states', async ({ page, app, demo, capture }) => {
  const search = new SearchPage(page);
  await search.open('zanzibar');
  await capture('search-no-results');

  const heldRoutes: Route[] = [];
  await page.route(SEARCH_URL, (route) => void heldRoutes.push(route));
  await search.serverButton.tap();
  await capture('search-searching', { isLoading: true });
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await page.unroute(SEARCH_URL);

  await demo.personal.changePassword('changed elsewhere');
  await search.field.fill('launch');
  await search.serverButton.tap();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await capture('search-account-failing');

  await search.field.fill('from:maya');
  await app.setOnline(false);
  await capture('search-offline');
  await app.setOnline(true);

  await page.getByRole('button', { name: 'Search in All accounts' }).tap();
  await capture('search-scope');
  await page.getByRole('radio', { name: /^Studio/ }).tap();
  await search.field.fill('invoice');
  await capture('search-pop');
});
