import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 320;

export function ExpandableText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View>
      <Text
        variant="label"
        color="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          containerClassName="-mb-2 self-start"
          className="min-h-11 justify-center"
        >
          <Text variant="label" weight="semibold" color="primary">
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
