import type { ReactNode } from 'react';

import { useDeviceServices } from '@/device';
import { formatDate, useDisclosure } from '@/lib';
import { Chip, ChipRow } from '@/ui';

import type { DateFilter } from '../dateFilter';

const PRESETS = [
  { kind: 'any', label: 'All' },
  { kind: 'today', label: 'Today' },
  { kind: 'weekend', label: 'This weekend' },
] as const;

interface DateFilterChipsProps {
  filter: DateFilter;
  today: string;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterChips({ filter, today, onChange }: DateFilterChipsProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const picker = useDisclosure();
  const chosenDate = filter.kind === 'date' ? filter.date : null;

  function chooseDate(date: string): void {
    picker.onClose();
    onChange({ kind: 'date', date });
  }

  return (
    <>
      <ChipRow>
        {PRESETS.map(({ kind, label }) => (
          <Chip
            key={kind}
            role="radio"
            label={label}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
        <Chip
          label={chosenDate ? formatDate(chosenDate) : 'Date'}
          isSelected={chosenDate !== null}
          onPress={picker.onOpen}
        />
      </ChipRow>
      {picker.isOpen ? (
        <DateTimePicker
          title="Choose a date"
          mode="date"
          value={chosenDate ?? today}
          minDate={today}
          onConfirm={chooseDate}
          onCancel={picker.onClose}
        />
      ) : null}
    </>
  );
}
