import { STAR_VALUES } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/lib';
import { Chip, ChipRow } from '@/ui';

const FILTER_VALUES = [...STAR_VALUES, undefined].reverse();

interface StarFilterProps {
  /** Undefined shows all reviews. */
  value: number | undefined;
  onChange: (stars: number | undefined) => void;
}

export function StarFilter({ value, onChange }: StarFilterProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Filter by stars" className="-mx-4 -mb-2">
      <ChipRow>
        {FILTER_VALUES.map((stars) => (
          <Chip
            key={stars ?? 'all'}
            role="radio"
            label={stars ? formatCount(stars, 'star') : 'All'}
            isSelected={stars === value}
            onPress={() => onChange(stars)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
