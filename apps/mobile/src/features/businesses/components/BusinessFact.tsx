import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/ui';

const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-3 py-1';

interface BusinessFactProps {
  icon: IconName;
  text: string;
  /** Makes the fact a link. */
  onPress?: () => void;
}

export function BusinessFact({ icon, text, onPress }: BusinessFactProps): ReactNode {
  const content = (
    <>
      <Icon name={icon} color={onPress ? 'primary' : 'secondary'} />
      <Text
        variant="label"
        weight={onPress ? 'medium' : 'regular'}
        color={onPress ? 'primary' : 'main'}
        className="flex-1"
      >
        {text}
      </Text>
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
