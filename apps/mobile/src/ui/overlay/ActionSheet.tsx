import type { ReactNode } from 'react';

import { Row } from '../list/Row';
import type { IconName } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'header'> {
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    // The rows stay pressable while the sheet slides away.
    if (!sheetProps.isOpen) return;
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {actions.map((action) => (
        <Row key={action.label} {...action} trailing={null} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}
