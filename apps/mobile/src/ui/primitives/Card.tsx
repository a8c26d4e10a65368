import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({
  className = '',
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={`rounded-lg bg-card ${className}`} style={SHADOWS.card}>
      {children}
    </View>
  );
}

export function TouchableCard({ className = '', ...touchableProps }: TouchableProps): ReactNode {
  return (
    <Touchable
      fillsHeight
      {...touchableProps}
      className={`rounded-lg bg-card ${className}`}
      style={SHADOWS.card}
    />
  );
}
