import { useState, type ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { FilterButton } from '@/ui';

import { countActiveFilters, type FilterProps } from './filters';
import { FilterSheet } from './FilterSheet';

/** Opens the sheet of all filters, whose changes apply together. */
export function ListingFilterButton(props: FilterProps): ReactNode {
  const city = useCurrentCity();
  const [openCount, setOpenCount] = useState(0);

  return (
    <>
      <FilterButton
        activeCount={countActiveFilters(props.filters, city.currency)}
        onPress={() => setOpenCount(openCount + 1)}
      />
      {openCount > 0 ? <FilterSheet key={openCount} {...props} name="all" /> : null}
    </>
  );
}
