import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ThemeProvider } from '@/theme';
import { Text } from '@/ui';

it.each([
  { width: 320, fontScale: 1, numberOfLines: 2, expected: 2 },
  { width: 390, fontScale: 1.3, numberOfLines: 2, expected: 2 },
  { width: 320, fontScale: 1.3, numberOfLines: 2, expected: 4 },
  { width: 390, fontScale: 2, numberOfLines: 2, expected: 4 },
  { width: 390, fontScale: 2, numberOfLines: 1, expected: 1 },
])(
  'turns a limit of $numberOfLines lines into $expected at width $width and font scale $fontScale',
  ({ width, fontScale, numberOfLines, expected }) => {
    Dimensions.set({ window: { width, fontScale, height: 844, scale: 3 } });

    render(
      <ThemeProvider appearance="light">
        <Text numberOfLines={numberOfLines}>Tan leather sofa</Text>
      </ThemeProvider>,
    );

    expect(screen.getByText('Tan leather sofa')).toHaveProp('numberOfLines', expected);
  },
);
