import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FormSheet, SearchSheet, Sheet } from '@/ui';

import { setOnline } from '../support/interactions';
import { renderWithOverlays } from '../support/renderWithOverlays';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

describe('Sheet', () => {
  it('moves the screen reader’s focus to its title once it has opened', async () => {
    const { screenReader } = renderWithOverlays(<Sheet isOpen title="Filters" />);
    await screen.findByText('Filters');

    screen.UNSAFE_getByType(BottomSheetModal.type).props.onChange(0);

    expect(screenReader.moveFocus.mock.lastCall[0].props.children).toBe('Filters');
  });

  it('closes on VoiceOver’s escape gesture', async () => {
    const onClose = jest.fn();
    renderWithOverlays(<Sheet isOpen title="Filters" onClose={onClose} />);

    fireEvent(await screen.findByText('Filters'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('SearchSheet', () => {
  it('gives its input the typed text in the first commit after a keystroke', async () => {
    const handleCommit = jest.fn(() => null);
    renderWithOverlays(
      <Profiler id="sheet" onRender={handleCommit}>
        <SearchSheet isOpen title="Choose a city" placeholder="Search cities">
          {() => null}
        </SearchSheet>
      </Profiler>,
    );
    const input = await screen.findByLabelText('Search cities');
    handleCommit.mockReset().mockImplementation(() => input.props.value);

    fireEvent.changeText(input, 'Ch');

    expect(handleCommit).toHaveNthReturnedWith(1, 'Ch');
  });
});

describe('FormSheet', () => {
  it('disables its submit button with the reason while offline', async () => {
    const flow = { error: null, isSubmitting: false, submitStep: jest.fn() };
    const services = renderWithOverlays(
      <FormSheet isOpen title="Report listing" flow={flow} submitLabel="Send report" />,
    );

    await setOnline(services, false);

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});
