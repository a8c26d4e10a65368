import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';

import { Badge } from '../primitives/Badge';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

interface RowProps {
  label: string;
  description?: string;
  descriptionLineCount?: number;
  value?: string;
  /** Replaces the value. */
  badgeLabel?: string;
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
  const hasLargeText = useHasLargeText();
  if (isSelected) return <Icon name="checkmark-circle" size={22} color="primary" />;
  if (isSelected === false || !onPress || hasLargeText) return null;
  return <Icon name="chevron-forward" size={18} color="subtle" />;
}

function RowValue({ value, badgeLabel, className }: RowProps & { className: string }): ReactNode {
  if (badgeLabel) return <Badge tone="primary" label={badgeLabel} className={className} />;
  if (!value) return null;
  return (
    <Text variant="detail" color="subtle" numberOfLines={2} className={className}>
      {value}
    </Text>
  );
}

export function Row(props: RowProps): ReactNode {
  const { label, description, icon, leading, trailing, isSelected, isDestructive, onPress } = props;
  const hasLargeText = useHasLargeText();
  // Large text has no room between an icon and a switch.
  const showsIcon = !(hasLargeText && trailing);
  const content = (
    <>
      {icon && showsIcon ? (
        <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <Text
          weight={description || isSelected ? 'semibold' : 'regular'}
          color={isDestructive ? 'error' : 'main'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="meta" color="subtle" numberOfLines={props.descriptionLineCount}>
            {description}
          </Text>
        ) : null}
        {hasLargeText ? <RowValue {...props} className="mt-0.5" /> : null}
      </View>
      {hasLargeText ? null : <RowValue {...props} className="max-w-[45%] text-right" />}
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
