import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import {
  Header,
  QueryBoundary,
  RowGroup,
  Screen,
  ScrollContent,
  SignInGate,
  Skeleton,
  SkeletonRow,
  Text,
} from '@/ui';

import { ChannelSettings } from '../components/ChannelSettings';
import { PushPermissionNotice } from '../components/PushPermissionNotice';
import { useNotificationSettings } from '../hooks';

export function NotificationSettingsScreen(): ReactNode {
  const email = useCurrentUser()?.email ?? 'your account’s address';
  const query = useNotificationSettings();
  return (
    <SignInGate>
      <Screen header={<Header title="Notification settings" />}>
        <ScrollContent onRefresh={query.refetch}>
          <PushPermissionNotice />
          <QueryBoundary
            query={query}
            skeleton={
              <RowGroup title="Push">
                <Skeleton count={8} className="px-4">
                  <SkeletonRow imageClassName="size-6 rounded-full" className="h-[63px] pr-16" />
                </Skeleton>
              </RowGroup>
            }
          >
            {(settings) => (
              <>
                <ChannelSettings channel="push" settings={settings} />
                <ChannelSettings channel="email" settings={settings} />
                <Text variant="meta" color="subtle" className="px-1">
                  Emails go to {email}. Whatever you choose, you’ll still see every update in the
                  app.
                </Text>
              </>
            )}
          </QueryBoundary>
        </ScrollContent>
      </Screen>
    </SignInGate>
  );
}
