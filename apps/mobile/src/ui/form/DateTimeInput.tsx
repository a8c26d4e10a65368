import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import { useDeviceServices, type DateTimePickerProps } from '@/device';
import { formatDate, formatTimeOfDay, useDisclosure } from '@/lib';

import { PickerInput } from './PickerInput';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    formatValue: (date: string) => formatDate(date, 'weekdayMonthDay'),
    getInitialValue: () => lightFormat(new Date(), 'yyyy-MM-dd'),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    formatValue: formatTimeOfDay,
    getInitialValue: () => '12:00',
  },
} as const;

export type DateTimeOptions = Pick<DateTimePickerProps, 'mode' | 'minDate' | 'maxDate'>;

interface DateTimeInputProps extends DateTimeOptions {
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  hasError?: boolean;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export function DateTimeInput({
  label,
  value,
  hasError,
  onChange,
  onClear,
  ...options
}: DateTimeInputProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const picker = useDisclosure();
  const { icon, placeholder, formatValue, getInitialValue } = MODES[options.mode];

  function handleConfirm(pickedValue: string): void {
    picker.onClose();
    onChange(pickedValue);
  }

  return (
    <>
      <PickerInput
        label={label}
        valueLabel={value ? formatValue(value) : undefined}
        placeholder={placeholder}
        icon={icon}
        hasError={hasError}
        onPress={picker.onOpen}
        onClear={onClear}
      />
      {picker.isOpen ? (
        <DateTimePicker
          {...options}
          title={label}
          value={value || options.minDate || getInitialValue()}
          onConfirm={handleConfirm}
          onCancel={picker.onClose}
        />
      ) : null}
    </>
  );
}
