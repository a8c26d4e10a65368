import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { ToastType } from '@/lib';
import { SHADOWS, type ColorName } from '@/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

// Below the header, so that a toast never covers Back.
const TOP_OFFSET = 60;

function ToastMessage({
  icon,
  color,
  message,
}: {
  icon: IconName;
  color: ColorName;
  message?: string;
}): ReactNode {
  return (
    <View
      className="mx-4 max-w-[92%] flex-row items-center gap-2.5 rounded-lg border border-divider bg-card px-4 py-3"
      style={SHADOWS.floating}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastMessage icon="checkmark-circle" color="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" color="error" message={text1} />,
  info: ({ text1 }) => <ToastMessage icon="information-circle" color="primary" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}
