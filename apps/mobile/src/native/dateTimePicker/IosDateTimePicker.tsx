import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '@/device';
import { useTheme } from '@/theme';
import { Button, Sheet } from '@/ui';

import { formatPickedDate, getPickerDates } from './pickerValues';

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const { value: initialDate, minimumDate, maximumDate } = getPickerDates(props);
  const [pickedDate, setPickedDate] = useState(initialDate);

  return (
    <Sheet
      isOpen
      onClose={onCancel}
      title={title}
      footer={
        <Button
          label="Done"
          onPress={() => onConfirm(formatPickedDate(pickedDate, mode))}
          className="flex-1"
        />
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setPickedDate(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
