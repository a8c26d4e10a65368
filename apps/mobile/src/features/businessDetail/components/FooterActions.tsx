import type { Business } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useIsBusinessOwner } from '@/features/businesses';
import { useOpenConversation } from '@/features/chat';
import { hrefs } from '@/lib';
import { Button } from '@/ui';

export function FooterActions({ business }: { business: Business }): ReactNode {
  const isOwner = useIsBusinessOwner(business);
  const guardWrite = useWriteGuard();
  const openConversation = useOpenConversation();
  const { id: businessId, categoryId, cityId } = business;
  const openForm = (href: string): void => guardWrite(() => router.navigate(href));

  if (isOwner) {
    return (
      <>
        <Button
          variant="secondary"
          icon="stats-chart-outline"
          label="Dashboard"
          onPress={() => router.navigate(hrefs.dashboard({ businessId }))}
        />
        <Button
          icon="create-outline"
          label="Edit"
          onPress={() => openForm(hrefs.editBusiness(businessId))}
          className="flex-1"
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label="Message"
        onPress={() => openConversation({ businessId })}
      />
      <Button
        label="Request quote"
        onPress={() => openForm(hrefs.newQuoteRequest({ categoryId, cityId }))}
        className="flex-1"
      />
    </>
  );
}
