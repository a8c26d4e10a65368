import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

/** A card of rows with inset dividers. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text
          role="heading"
          variant="detail"
          weight="semibold"
          color="secondary"
          className="px-1 pt-1"
        >
          {title}
        </Text>
      ) : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View className="ml-[50px] h-px bg-divider" /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
