import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export const ConfirmationContext = createContext<((confirmation: Confirmation) => void) | null>(
  null,
);

/** Returns a function that asks in a sheet, and calls `onConfirm` if the user agrees. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation must be called inside <OverlayProvider>');
  return requestConfirmation;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
}: Confirmation): ReactNode {
  const [isOpen, setIsOpen] = useState(true);

  function handleConfirm(): void {
    // The button stays pressable while the sheet slides away.
    if (!isOpen) return;
    setIsOpen(false);
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
      <View className="gap-3 px-4">
        <Text color="secondary" className="mb-2">
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => setIsOpen(false)} />
      </View>
    </Sheet>
  );
}
