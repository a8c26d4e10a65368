import { memo, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListingFilterButton, ListingResults, useListingFilters } from '@/features/listings';
import { navigateBack, useDebouncedValue } from '@/lib';
import { IconButton, Screen, SearchBar, SegmentedControl, type Option } from '@/ui';

import { BusinessFilterButton } from '../components/BusinessFilterButton';
import { BusinessResults } from '../components/BusinessResults';
import { Suggestions } from '../components/Suggestions';
import { MapResults } from '../map/MapResults';
import { useRecentSearches } from '../useRecentSearches';
import { useSearchState, type SearchTab } from '../useSearchState';

const TAB_OPTIONS: Option<SearchTab>[] = [
  { value: 'businesses', label: 'Businesses' },
  { value: 'listings', label: 'Listings' },
];

// With stable props, the lists render for the debounced text and not for each keystroke.
const MemoizedBusinessResults = memo(BusinessResults);
const MemoizedListingResults = memo(ListingResults);

export function SearchScreen(): ReactNode {
  const { tab, view, filters, setTab, setView, updateFilters } = useSearchState();
  const [listingFilters, setListingFilters] = useListingFilters();
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());
  const recentSearches = useRecentSearches();
  const { addText } = recentSearches;
  const clearText = useCallback(() => setTypedText(''), []);
  const saveText = useCallback(() => addText(text), [addText, text]);

  const filterProps = { text, filters, onFiltersChange: updateFilters };
  const resultsProps = { ...filterProps, onViewChange: setView, onOpenBusiness: saveText };
  const listingProps = {
    filters: listingFilters,
    searchText: text || undefined,
    onFiltersChange: setListingFilters,
  };

  const header = (
    <View className="min-h-14 flex-row items-center pr-4">
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <SearchBar
        placeholder={`Search ${tab}`}
        value={typedText}
        autoFocus={view === 'suggestions'}
        onChangeText={setTypedText}
        onSubmitEditing={() => addText(typedText.trim())}
        className="mr-2 flex-1"
      />
      {tab === 'businesses' ? (
        <BusinessFilterButton {...filterProps} />
      ) : (
        <ListingFilterButton {...listingProps} />
      )}
    </View>
  );

  function renderContent(): ReactNode {
    if (tab === 'listings') {
      return <MemoizedListingResults {...listingProps} onClearSearchText={clearText} />;
    }
    if (text || view === 'list') {
      return <MemoizedBusinessResults {...resultsProps} onClearText={clearText} />;
    }
    return (
      <Suggestions
        recentSearches={recentSearches}
        onTextSelect={setTypedText}
        onCategorySelect={(categoryId) => updateFilters({ categoryId })}
      />
    );
  }

  if (view === 'map') return <MapResults {...resultsProps} header={header} />;
  return (
    <Screen header={header} offlineMessage="You’re offline. Search needs a connection.">
      <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} className="mx-4 my-1" />
      {renderContent()}
    </Screen>
  );
}
