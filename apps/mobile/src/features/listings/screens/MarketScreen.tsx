import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { hrefs } from '@/lib';
import { Button, Header, IconButton, Screen } from '@/ui';

import { changeKind } from '../browse/filters';
import { KindTabs } from '../browse/KindTabs';
import { ListingFilterButton } from '../browse/ListingFilterButton';
import { QuickFilters } from '../browse/QuickFilters';
import { ResultsList } from '../browse/ResultsList';
import { useListingFilters } from '../browse/useListingFilters';
import { useOpenListingForm } from '../hooks';

export function MarketScreen(): ReactNode {
  const city = useCurrentCity();
  const openListingForm = useOpenListingForm();
  const [chosenFilters, setFilters] = useListingFilters();
  const kind = chosenFilters.kind ?? 'product';
  const filters = { ...chosenFilters, kind };

  return (
    <Screen
      header={
        <Header variant="tab" title="Market">
          <IconButton
            icon="search"
            variant="card"
            label="Search listings"
            onPress={() => router.navigate(hrefs.search({ tab: 'listings' }))}
          />
          <Button size="small" icon="add" label="Post" onPress={() => openListingForm({ kind })} />
        </Header>
      }
    >
      <KindTabs value={kind} onChange={(newKind) => setFilters(changeKind(filters, newKind))} />
      <QuickFilters key={kind} filters={filters} onFiltersChange={setFilters}>
        <ListingFilterButton filters={filters} onFiltersChange={setFilters} />
      </QuickFilters>
      <ResultsList
        key={`${city.id}:${kind}`}
        search={{ ...filters, cityId: city.id }}
        onSortChange={(sort) => setFilters({ ...filters, sort })}
        onClearFilters={() => setFilters({ kind, sort: filters.sort })}
      />
    </Screen>
  );
}
