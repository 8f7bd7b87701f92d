import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { VIEW_APPEARANCE } from '@/components/mailViews';
import { Screen, ScreenHeader } from '@/components/Screen';
import { getDiscardView, isAccountSearched, type SearchOrigin } from '@/db/search/searchScope';
import { useGoBack } from '@/hooks/useGoBack';
import { useListSelection } from '@/hooks/useListSelection';
import { hasFilters, NO_FILTERS, parseSearchTerms } from '@/lib/search/query';

import { FilterChips } from './FilterChips';
import { MAX_INPUT_LENGTH, SearchField } from './SearchField';
import { SearchResultsView } from './SearchResultsView';
import { SearchSuggestions } from './SearchSuggestions';
import { useRecentSearchCommands } from './useRecentSearches';

interface SearchScreenProps {
  /** With a query, as from the sender card, the list's folder does not narrow the search. */
  initialInput?: string;
  initialAccountId?: string;
}

const DEFAULT_ORIGIN: SearchOrigin = { view: 'inbox' };

export function SearchScreen({ initialInput, initialAccountId }: SearchScreenProps): ReactElement {
  const goBack = useGoBack();
  const { accounts, selector } = useListSelection();
  const recentCommands = useRecentSearchCommands();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(initialInput?.slice(0, MAX_INPUT_LENGTH) ?? '');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenAccountId, setChosenAccountId] = useState(initialAccountId ?? null);

  const accountId = accounts.some(({ id }) => id === chosenAccountId) ? chosenAccountId : null;
  const origin = initialInput === undefined ? selector : DEFAULT_ORIGIN;
  const scope = useMemo(() => ({ accountId, origin }), [accountId, origin]);
  // A new query object discards the server's results, which a trailing space must not do.
  const trimmedInput = input.trim();
  const query = useMemo(
    () => ({ terms: parseSearchTerms(trimmedInput), filters }),
    [trimmedInput, filters],
  );
  const discardView = getDiscardView(scope);

  function runSuggestedSearch(suggestion: string): void {
    Keyboard.dismiss();
    setInput(suggestion);
    recentCommands.add(suggestion);
  }

  function prefillInput(text: string): void {
    setInput(text);
    inputRef.current?.focus();
  }

  return (
    <Screen>
      <ScreenHeader onBack={goBack}>
        <SearchField
          ref={inputRef}
          value={input}
          placeholder={`Search ${discardView ? VIEW_APPEARANCE[discardView].title : 'mail'}`}
          autoFocus={initialInput === undefined}
          onChangeText={setInput}
          onSubmitEditing={() => recentCommands.add(input)}
          onClear={() => prefillInput('')}
        />
      </ScreenHeader>
      <FilterChips
        accounts={accounts}
        accountId={accountId}
        filters={filters}
        onAccountChange={setChosenAccountId}
        onFiltersChange={setFilters}
      />
      {query.terms.length > 0 || hasFilters(filters) ? (
        <SearchResultsView
          query={query}
          scope={scope}
          accounts={accounts.filter((account) => isAccountSearched(account, scope))}
          onCommit={() => recentCommands.add(input)}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      ) : (
        <SearchSuggestions onSearch={runSuggestedSearch} onPrefill={prefillInput} />
      )}
    </Screen>
  );
}
