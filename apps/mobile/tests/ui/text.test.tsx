import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui';

it.each(['$35 / day', '/ day'])(
  'sets no line height on "%s" in text that shrinks to fit',
  (text) => {
    render(
      <Text adjustsFontSizeToFit>
        $35 <Text variant="meta">/ day</Text>
      </Text>,
    );

    expect(StyleSheet.flatten(screen.getByText(text).props.style).lineHeight).toBeUndefined();
  },
);
