import { useQueryClient } from '@tanstack/react-query';
import type { Business } from '@townlane/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { useMyBusinesses } from '@/features/businesses';
import { hrefs } from '@/lib';
import {
  Button,
  Header,
  IconButton,
  QueryBoundary,
  Screen,
  ScrollContent,
  SignInGate,
  Skeleton,
  SkeletonBlock,
  useRefetchOnFocus,
} from '@/ui';

import { BusinessOverview } from '../components/BusinessOverview';
import { BusinessSwitcher } from '../components/BusinessSwitcher';
import { OwnerInvitation } from '../components/OwnerInvitation';

function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-4">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="size-[52px] rounded-md" />
          <SkeletonBlock className="h-5 w-1/2 rounded-xs" />
        </View>
        <SkeletonBlock className="h-[70px] rounded-lg" />
        <SkeletonBlock className="h-72 rounded-lg" />
        <SkeletonBlock className="h-52 rounded-lg" />
      </View>
    </Skeleton>
  );
}

export function DashboardScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId?: string }>();
  const queryClient = useQueryClient();
  const guardWrite = useWriteGuard();
  const query = useMyBusinesses();
  useRefetchOnFocus(query);

  function openRegistration(): void {
    guardWrite(() => router.navigate(hrefs.newBusiness));
  }

  function refreshDashboard(): Promise<unknown> {
    return Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: ['dashboard'] }),
    ]);
  }

  function renderContent(businesses: Business[]): ReactNode {
    const business = businesses.find(({ id }) => id === businessId) ?? businesses[0];
    if (!business) return <OwnerInvitation onRegister={openRegistration} />;

    const openEditor = (): void =>
      guardWrite(() => router.navigate(hrefs.editBusiness(business.id)));
    return (
      <>
        <View className="flex-row items-center gap-2">
          <BusinessSwitcher
            businesses={businesses}
            selectedBusiness={business}
            onSelect={(id) => router.setParams({ businessId: id })}
            onRegister={openRegistration}
          />
          <Button size="small" variant="secondary" label="Edit" onPress={openEditor} />
        </View>
        <BusinessOverview key={business.id} business={business} onEdit={openEditor} />
      </>
    );
  }

  return (
    <SignInGate>
      <Screen
        header={
          <Header title="My businesses">
            {query.data?.length ? (
              <IconButton
                icon="add"
                label="Register business"
                color="primary"
                onPress={openRegistration}
              />
            ) : null}
          </Header>
        }
      >
        <ScrollContent onRefresh={refreshDashboard}>
          <QueryBoundary query={query} skeleton={<DashboardSkeleton />}>
            {renderContent}
          </QueryBoundary>
        </ScrollContent>
      </Screen>
    </SignInGate>
  );
}
