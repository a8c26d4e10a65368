import { useState, type ReactNode } from 'react';

import { formatCappedCount, useDisclosure } from '@/lib';
import { Button, FilterButton, getDisplayData, Sheet } from '@/ui';

import {
  countActiveFilters,
  DEFAULT_FILTERS,
  type BusinessFilters,
  type FilterProps,
} from '../filters';
import { useBusinessCount, useFilterQuery } from '../hooks';
import { FilterFields } from './FilterFields';

interface ApplyButtonProps {
  text: string;
  filters: BusinessFilters;
  onPress: () => void;
}

function ApplyButton({ text, filters, onPress }: ApplyButtonProps): ReactNode {
  const result = getDisplayData(useBusinessCount(useFilterQuery(text, filters)));
  const countText = result ? formatCappedCount(result.count, 'result') : 'results';
  return <Button label={`Show ${countText}`} onPress={onPress} className="flex-1" />;
}

/** Opens the sheet of all filters, whose changes apply together. */
export function BusinessFilterButton({
  text,
  filters,
  onFiltersChange,
}: FilterProps & { text: string }): ReactNode {
  const sheet = useDisclosure();
  const [draft, setDraft] = useState(filters);

  function openSheet(): void {
    setDraft(filters);
    sheet.onOpen();
  }

  function applyDraft(): void {
    sheet.onClose();
    onFiltersChange(draft);
  }

  return (
    <>
      <FilterButton activeCount={countActiveFilters(filters)} onPress={openSheet} />
      <Sheet
        {...sheet}
        size="full"
        title="Filters"
        footer={
          <>
            <Button
              variant="secondary"
              label="Reset"
              onPress={() => setDraft(DEFAULT_FILTERS)}
              className="min-w-24"
            />
            <ApplyButton text={text} filters={draft} onPress={applyDraft} />
          </>
        }
      >
        <FilterFields
          filters={draft}
          onFiltersChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      </Sheet>
    </>
  );
}
