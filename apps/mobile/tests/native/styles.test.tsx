import { View } from 'react-native';
import { render, screen, setupAllComponents } from 'react-native-css-interop/test';

import { LightThemeScope, SHADOWS, ThemeProvider } from '@/theme';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

// What Tailwind generates for the card's classes. NativeWind's phone runtime resolves it.
const RENDER_OPTIONS = {
  css: `
    .bg-card { background-color: var(--color-card) }
    .border-scrim { border-color: var(--color-scrim) }
    .rounded-lg { border-radius: 20px }
  `,
};

setupAllComponents();

function createThemedCard(appearance, Wrapper = View) {
  return (
    <ThemeProvider appearance={appearance}>
      <Wrapper>
        <View testID="card" className="rounded-lg border-scrim bg-card" style={SHADOWS.card} />
      </Wrapper>
    </ThemeProvider>
  );
}

it('merges theme classes with an inline shadow', () => {
  render(createThemedCard('light'), RENDER_OPTIONS);

  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.card,
    borderColor: LIGHT_COLORS.scrim,
    borderRadius: 20,
    ...SHADOWS.card,
  });
});

it('recolours a view when the appearance changes', () => {
  render(createThemedCard('light'), RENDER_OPTIONS);

  screen.rerender(createThemedCard('dark'));

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: DARK_COLORS.card });
});

it('keeps a LightThemeScope light in the dark theme', () => {
  render(createThemedCard('dark', LightThemeScope), RENDER_OPTIONS);

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: LIGHT_COLORS.card });
});
