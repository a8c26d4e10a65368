import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '@/device';

type PickerOptions = Pick<DateTimePickerProps, 'mode' | 'value' | 'minDate' | 'maxDate'>;

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function clampDate({ value, minDate, maxDate }: PickerOptions): string {
  if (minDate && value < minDate) return minDate;
  if (maxDate && value > maxDate) return maxDate;
  return value;
}

/** Converts wall-clock text to the device-local dates that the platform's picker takes. */
export function getPickerDates(options: PickerOptions): PickerDates {
  const { mode, value, minDate, maxDate } = options;
  // A day without a daylight-saving change, on which every time exists.
  if (mode === 'time') return { value: parseISO(`${new Date().getFullYear()}-01-05T${value}`) };
  return {
    value: parseISO(`${clampDate(options)}T12:00`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
  };
}

export function formatPickedDate(date: Date, mode: PickerOptions['mode']): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
