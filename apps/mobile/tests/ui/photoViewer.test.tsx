import { fireEvent, screen } from '@testing-library/react-native';

import { PhotoViewer } from '@/ui';

import { renderWithOverlays } from '../support/renderWithOverlays';

it('shows the next photo when a screen reader increments the counter', async () => {
  renderWithOverlays(<PhotoViewer urls={['file:///first.jpg', 'file:///second.jpg']} />);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
});
