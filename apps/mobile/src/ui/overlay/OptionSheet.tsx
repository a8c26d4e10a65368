import type { ReactNode } from 'react';

import { useDeviceServices } from '@/device';

import { Row } from '../list/Row';
import type { Option } from '../primitives/option';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a few options, and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const { haptics } = useDeviceServices();

  function selectOption(option: Option<Value>): void {
    haptics.playSelection();
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
