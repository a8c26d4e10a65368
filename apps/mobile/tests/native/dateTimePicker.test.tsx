import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/native/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/native/dateTimePicker/IosDateTimePicker';
import { formatPickedDate, getPickerDates } from '@/native/dateTimePicker/pickerValues';

import { pressControl } from '../support/interactions';
import { renderWithOverlays } from '../support/renderWithOverlays';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

const LATE_ON_MARCH_20 = new Date(2027, 2, 20, 23, 30);
const props = {
  title: 'Needed by',
  mode: 'date',
  value: '2027-03-14',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('picker values', () => {
  it.each([
    ['date', '2027-03-14'],
    ['date', '2027-12-31'],
    ['time', '00:00'],
    ['time', '02:30'],
    ['time', '23:59'],
  ])('returns an unchanged %s of %s', (mode, value) => {
    expect(formatPickedDate(getPickerDates({ mode, value }).value, mode)).toBe(value);
  });

  it.each([
    ['2027-01-01', '2027-03-01'],
    ['2027-12-01', '2027-03-31'],
  ])('moves the out-of-range date %s to %s', (value, expectedDate) => {
    const dates = getPickerDates({
      mode: 'date',
      value,
      minDate: '2027-03-01',
      maxDate: '2027-03-31',
    });

    expect(formatPickedDate(dates.value, 'date')).toBe(expectedDate);
  });
});

describe('AndroidDateTimePicker', () => {
  beforeEach(() => void render(<AndroidDateTimePicker {...props} />));

  it('confirms the local date that the user picked', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_ON_MARCH_20);

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-20');
  });

  it('cancels when the dialog is dismissed', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker', () => {
  beforeEach(async () => {
    renderWithOverlays(<IosDateTimePicker {...props} />);
    await screen.findByText('Needed by');
  });

  it('confirms the picked date on Done', async () => {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, LATE_ON_MARCH_20);

    await pressControl('Done');

    expect(props.onConfirm.mock.calls).toEqual([['2027-03-20']]);
  });

  it('cancels when the sheet is closed', async () => {
    await pressControl('Close sheet');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
