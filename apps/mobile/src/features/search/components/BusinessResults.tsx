import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessRow, BusinessRowsSkeleton } from '@/features/businesses';
import { getDisplayData, PagedList } from '@/ui';

import { useBusinessSearch, useFilterQuery } from '../hooks';
import { QuickFilters } from './QuickFilters';
import { NoResults } from './NoResults';
import { ResultNotes } from './ResultNotes';
import type { ResultsProps } from './resultsProps';
import { ViewToggle } from './ViewToggle';

const MAP_BUTTON_CLEARANCE = 52;

export function BusinessResults(props: ResultsProps & { onClearText: () => void }): ReactNode {
  const { text, filters, onFiltersChange, onViewChange, onOpenBusiness } = props;
  const query = useBusinessSearch(useFilterQuery(text, filters), filters.sort);
  const firstPage = getDisplayData(query)?.pages[0];
  const hasResults = firstPage !== undefined && firstPage.items.length > 0;
  const hasNotes = hasResults && (firstPage.isDistanceFromCityCenter || firstPage.correctedQuery);

  return (
    <View className="flex-1">
      <QuickFilters filters={filters} onFiltersChange={onFiltersChange} />
      <PagedList
        query={query}
        scrollResetKey={JSON.stringify([text, filters])}
        header={hasNotes ? <ResultNotes page={firstPage} /> : null}
        renderItem={(business) => <BusinessRow business={business} onOpen={onOpenBusiness} />}
        skeleton={<BusinessRowsSkeleton />}
        emptyState={<NoResults {...props} />}
        extraBottomPadding={MAP_BUTTON_CLEARANCE}
      />
      {hasResults || filters.area ? (
        <ViewToggle targetView="map" onViewChange={onViewChange} />
      ) : null}
    </View>
  );
}
