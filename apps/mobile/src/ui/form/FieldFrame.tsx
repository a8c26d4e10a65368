import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { InvalidFieldsContext } from './FormScrollView';
import { useAnnouncement } from './useAnnouncement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  errorMessage?: string;
  counter?: string;
  children: ReactNode;
}

/** The classes of a filled input's surface. */
export function getInputClassName(hasError: boolean, isFocused = false): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-field';
  return `min-h-[52px] flex-row items-center gap-2.5 rounded-md border-[1.5px] bg-field px-3.5 ${hasError ? 'border-error' : idleBorder}`;
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  errorMessage,
  counter,
  children,
}: FieldFrameProps): ReactNode {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  const note = errorMessage ?? hint;

  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  useEffect(() => {
    const view = viewRef.current;
    if (!errorMessage || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [errorMessage, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      <Text variant="detail" weight="semibold">
        {label}
        {isOptional ? (
          <Text weight="regular" color="subtle">
            {' '}
            (optional)
          </Text>
        ) : null}
      </Text>
      {children}
      {note || counter ? (
        <View className="flex-row gap-3">
          <Text
            role={errorMessage ? 'alert' : undefined}
            variant="meta"
            color={errorMessage ? 'error' : 'subtle'}
            className="flex-1"
          >
            {note}
          </Text>
          {counter ? (
            <Text variant="meta" color="subtle">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
