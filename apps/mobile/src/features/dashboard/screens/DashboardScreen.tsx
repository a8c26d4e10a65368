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
  useRefetchOnFocus,
} from '@/ui';

import { BusinessOverview } from '../components/BusinessOverview';
import { BusinessSwitcher } from '../components/BusinessSwitcher';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { OwnerInvitation } from '../components/OwnerInvitation';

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
    <SignInGate message="List your business for free, and post stories, campaigns and events.">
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
