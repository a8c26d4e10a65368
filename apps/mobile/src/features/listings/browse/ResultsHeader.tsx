import type { ListingSearch, ListingSort } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SaveSearchButton } from '@/features/savedSearches';
import { formatCappedCount, useDisclosure } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { CityCenterNote, Icon, OptionSheet, Text, Touchable, useDevicePosition } from '@/ui';

import { listOptions } from '../attributes';
import { getSortLabels } from './filters';

interface ResultsHeaderProps {
  search: ListingSearch;
  count: number | undefined;
  onSortChange: (sort: ListingSort) => void;
}

export function ResultsHeader({ search, count, onSortChange }: ResultsHeaderProps): ReactNode {
  const position = useDevicePosition();
  const sortSheet = useDisclosure();
  const { kind, sort = 'newest' } = search;
  const sortLabels = getSortLabels(kind);

  return (
    <View className="-mb-3 -mt-1.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text
          variant="detail"
          color="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="mr-auto"
        >
          {count === undefined ? 'Listings' : formatCappedCount(count, 'listing')}
        </Text>
        <SaveSearchButton search={search} variant="compact" />
        <Touchable
          aria-label={`Sort: ${sortLabels[sort]}`}
          onPress={sortSheet.onOpen}
          className="min-h-11 flex-row items-center gap-1"
        >
          <Icon name="swap-vertical" size={16} color="primary" />
          <Text
            variant="detail"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {sortLabels[sort]}
          </Text>
        </Touchable>
      </View>
      {sort === 'distance' && !position ? <CityCenterNote className="-mt-2" /> : null}
      <OptionSheet
        {...sortSheet}
        title="Sort by"
        options={listOptions(sortLabels)}
        value={sort}
        onChange={onSortChange}
      />
    </View>
  );
}
