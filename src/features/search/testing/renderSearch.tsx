import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { updateSearchIndex } from '@/db/search/searchIndex';
import type { TestHarness } from '@/testing/harness';
import { actAndFlush, renderListRoute } from '@/testing/mailList';

import { SearchScreen } from '../SearchScreen';

/** Syncs and indexes the harness's accounts, and opens Search. */
export async function renderSearch(
  harness: TestHarness,
  props: ComponentProps<typeof SearchScreen> = {},
): Promise<void> {
  await harness.sync();
  await updateSearchIndex(harness.context.db);
  await renderListRoute(() => <SearchScreen {...props} />, harness);
}

export function getSearchField(): ReturnType<typeof screen.getByRole> {
  return screen.getByLabelText('Search mail');
}

export function typeQuery(input: string): Promise<void> {
  return actAndFlush(() => fireEvent.changeText(getSearchField(), input));
}
