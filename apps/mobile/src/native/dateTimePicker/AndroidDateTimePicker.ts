import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { DateTimePickerProps } from '@/device';

import { formatPickedDate, getPickerDates } from './pickerValues';

/** Opens the dialog once. The library's component resets it whenever a callback prop changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, onConfirm, onCancel } = props;
  const getInitialDates = useEffectEvent(() => getPickerDates(props));
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode,
      onValueChange: (_event, date) => handleConfirm(formatPickedDate(date, mode)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
