import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui';

import { useAddressSuggestions } from '../hooks';

interface AddressSuggestionsProps {
  cityId: number;
  text: string;
  onSelect: (address: string) => void;
}

export function AddressSuggestions({ cityId, text, onSelect }: AddressSuggestionsProps): ReactNode {
  const suggestions = useAddressSuggestions(cityId, text);
  if (suggestions.length === 0) return null;

  return (
    <View className="rounded-md border border-divider">
      {suggestions.map(({ address }) => (
        <Row
          key={address}
          icon="location-outline"
          label={address}
          trailing={null}
          onPress={() => onSelect(address)}
        />
      ))}
    </View>
  );
}
