import type { User } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hrefs } from '@/lib';
import { Avatar, Icon, Text, TouchableCard } from '@/ui';

export function AccountCard({ user }: { user: User }): ReactNode {
  return (
    <TouchableCard
      onPress={() => router.navigate(hrefs.editProfile)}
      className="flex-row items-center gap-3.5 p-4"
    >
      <Avatar user={user} size={64} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="detail" color="subtle" numberOfLines={1}>
          {user.email}
        </Text>
        <Text variant="detail" weight="semibold" color="primary">
          Edit profile
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="subtle" />
    </TouchableCard>
  );
}
