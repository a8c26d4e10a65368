import type { AddressSuggestion } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/ui';

interface AddressSuggestionsProps {
  suggestions: AddressSuggestion[];
  onSelect: (address: string) => void;
}

/** One line, which is all the room that the keyboard leaves under the field. */
export function AddressSuggestions({ suggestions, onSelect }: AddressSuggestionsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Suggestions" className="-mx-4">
      <ChipRow>
        {suggestions.map(({ address }) => (
          <Chip
            key={address}
            role="radio"
            icon="location-outline"
            label={address}
            onPress={() => onSelect(address)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
