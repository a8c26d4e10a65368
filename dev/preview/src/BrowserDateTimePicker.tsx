import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '@/device';
import { FONT_FAMILIES, GUTTER, RADII, useTheme } from '@/theme';
import { Button, Sheet } from '@/ui';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet
      isOpen
      onClose={onCancel}
      title={title}
      footer={
        <Button
          label="Done"
          isDisabled={!pickedValue}
          onPress={() => onConfirm(pickedValue)}
          className="flex-1"
        />
      }
    >
      <input
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        type={mode}
        defaultValue={value}
        min={minDate}
        max={maxDate}
        onChange={(event) => setPickedValue(event.target.value)}
        style={{
          marginInline: GUTTER,
          padding: GUTTER,
          borderRadius: RADII.md,
          fontFamily: FONT_FAMILIES.regular,
          color: colors.main,
          background: colors.field,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}
