import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';

/** Form fields side by side, at equal widths. Large text stacks them. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (field) => (
        <View className={hasLargeText ? 'w-full' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}
