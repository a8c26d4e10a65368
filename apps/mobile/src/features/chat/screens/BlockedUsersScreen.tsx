import type { BlockedUser } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimeAgo } from '@/lib';
import { useHasLargeText } from '@/theme';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Header,
  PagedList,
  RowsSkeleton,
  Screen,
  SignInGate,
  Text,
} from '@/ui';

import { useBlockedUsers, useSetUserBlocked } from '../hooks';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const setUserBlocked = useSetUserBlocked();
  const hasLargeText = useHasLargeText();
  const name = user.businessName ?? user.displayName;
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-3">
      <Avatar user={{ ...user, displayName: name }} size={48} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="meta" color="subtle">
          Blocked {formatTimeAgo(user.blockedAt)}
        </Text>
      </View>
      <Button
        label="Unblock"
        variant="tinted"
        size="small"
        onPress={() => setUserBlocked({ userId: user.id, name, isBlocked: false })}
        className={hasLargeText ? 'w-full' : undefined}
      />
    </Card>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const query = useBlockedUsers();
  return (
    <SignInGate>
      <Screen header={<Header title="Blocked people" />}>
        <PagedList
          query={query}
          renderItem={(user) => <BlockedUserRow user={user} />}
          skeleton={<RowsSkeleton count={3} />}
          emptyState={
            <EmptyState
              illustration="shield"
              title="You haven’t blocked anyone"
              message="Block someone from a chat’s menu to stop their messages, quote requests and offers."
            />
          }
        />
      </Screen>
    </SignInGate>
  );
}
