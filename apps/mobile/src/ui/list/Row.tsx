import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

interface RowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

function RowIndicator({ isSelected, onPress }: RowProps): ReactNode {
  if (isSelected) return <Icon name="checkmark-circle" size={22} color="primary" />;
  if (isSelected === false || !onPress) return null;
  return <Icon name="chevron-forward" size={18} color="subtle" />;
}

export function Row(props: RowProps): ReactNode {
  const { label, description, value, icon, leading, trailing, isSelected, isDestructive, onPress } =
    props;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <View className="flex-1">
        <Text
          weight={description || isSelected ? 'semibold' : 'regular'}
          color={isDestructive ? 'error' : 'main'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="meta" color="subtle">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="detail" color="subtle" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? <RowIndicator {...props} /> : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
