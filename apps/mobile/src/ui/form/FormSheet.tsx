import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isRetryableError, OFFLINE_MESSAGE, useIsOnline } from '@/api';

import { Sheet, type SheetProps } from '../overlay/Sheet';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';
import { FormError } from './FormError';
import type { FormFlow } from './useFormFlow';

interface FormSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'children'> {
  message: string;
  flow: FormFlow;
  submitLabel: string;
  isDestructive?: boolean;
}

/** A form of one or two fields, which needs no screen of its own. */
export function FormSheet({
  message,
  flow,
  submitLabel,
  isDestructive,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Sheet {...sheetProps}>
      <View className="gap-4 px-4">
        <Text variant="label" color="secondary">
          {message}
        </Text>
        {children}
        {isOnline ? (
          <FormError error={flow.error} />
        ) : (
          <Notice tone="warning" icon="cloud-offline-outline" message={OFFLINE_MESSAGE} />
        )}
        <Button
          label={isRetryableError(flow.error) ? 'Retry' : submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={flow.isSubmitting}
          // The button stays on screen while the sheet slides away.
          isDisabled={!sheetProps.isOpen || !isOnline}
          onPress={flow.submitStep}
        />
      </View>
    </Sheet>
  );
}
