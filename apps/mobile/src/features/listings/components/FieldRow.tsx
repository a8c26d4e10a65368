import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Form fields side by side, at equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
