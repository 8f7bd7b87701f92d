import { useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchScreen } from '@/features/search/SearchScreen';

export default function SearchRoute(): ReactElement {
  // useLocalSearchParams decodes each value a second time, which corrupts a query with "%".
  const params: { query?: unknown; accountId?: unknown } = useRoute().params ?? {};
  const [query, accountId] = [params.query, params.accountId].map((value) =>
    typeof value === 'string' ? value : undefined,
  );
  return <SearchScreen key={query} initialInput={query} initialAccountId={accountId} />;
}
