import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';
import { Button, Card, Illustration, Text } from '@/ui';

export function GuestCard(): ReactNode {
  return (
    <Card className="items-center p-5">
      <Illustration name="wavingHand" size={72} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        Make Townlane yours
      </Text>
      <Text variant="label" color="secondary" className="mt-1 text-center">
        Save favourites, post listings, write reviews and promote your business.
      </Text>
      <Button
        label="Sign in"
        onPress={() => router.navigate(hrefs.signIn)}
        className="mt-4 self-stretch"
      />
    </Card>
  );
}
