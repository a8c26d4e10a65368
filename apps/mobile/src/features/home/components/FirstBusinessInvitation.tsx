import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { formatCount, hrefs } from '@/lib';
import { Button, Card, Illustration, Text } from '@/ui';

interface FirstBusinessInvitationProps {
  cityName: string;
  openRequestCount: number;
}

export function FirstBusinessInvitation({
  cityName,
  openRequestCount,
}: FirstBusinessInvitationProps): ReactNode {
  const guardWrite = useWriteGuard();
  return (
    <Card className="mx-4 items-center p-5">
      <Illustration name="store" size={88} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        Be the first business in {cityName}
      </Text>
      <Text variant="label" color="secondary" className="mt-1 text-center">
        Listing is free and takes two minutes.
      </Text>
      {openRequestCount > 0 ? (
        <Text variant="label" color="secondary" className="text-center">
          {formatCount(openRequestCount, 'quote request is', 'quote requests are')} waiting here.
        </Text>
      ) : null}
      <Button
        label="Register your business"
        onPress={() => guardWrite(() => router.navigate(hrefs.newBusiness))}
        className="mt-4 self-stretch"
      />
    </Card>
  );
}
