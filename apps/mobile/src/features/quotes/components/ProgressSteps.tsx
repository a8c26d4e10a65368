import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/ui';

export interface ProgressStep {
  title: string;
  description: string;
  state: 'done' | 'current' | 'upcoming';
}

const MARKER_CLASS_NAMES = {
  done: 'bg-primary',
  current: 'border-2 border-primary',
  upcoming: 'border-2 border-outline',
};

export function ProgressSteps({ steps }: { steps: ProgressStep[] }): ReactNode {
  return (
    <View role="list">
      {steps.map(({ title, description, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} accessible role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={`size-6 items-center justify-center rounded-full ${MARKER_CLASS_NAMES[state]}`}
              >
                {state === 'done' ? <Icon name="checkmark" size={16} color="onPrimary" /> : null}
                {state === 'current' ? <View className="size-2.5 rounded-full bg-primary" /> : null}
              </View>
              {isLast ? null : (
                <View
                  className={`absolute bottom-0 top-6 w-0.5 ${state === 'done' ? 'bg-primary' : 'bg-divider'}`}
                />
              )}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <Text
                variant="label"
                weight="semibold"
                color={state === 'upcoming' ? 'subtle' : 'main'}
              >
                {title}
              </Text>
              <Text variant="meta" color="subtle">
                {description}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
