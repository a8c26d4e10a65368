import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { useCurrentCity } from '@/features/cities';
import { HelpSection } from '@/features/legal';
import { ModerationRow } from '@/features/moderation';
import { ExportDataRow } from '@/features/privacy';
import { hrefs } from '@/lib';
import { Header, Row, RowGroup, Screen, ScrollContent, type IconName } from '@/ui';

import { AccountCard } from '../components/AccountCard';
import { AppearanceRow } from '../components/AppearanceRow';
import { BusinessSection } from '../components/BusinessSection';
import { GuestCard } from '../components/GuestCard';
import { SignOutRow } from '../components/SignOutRow';

interface LinkRowProps {
  icon: IconName;
  label: string;
  value?: string;
  href: string;
}

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactNode {
  return <Row {...rowProps} onPress={() => router.navigate(href)} />;
}

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  const city = useCurrentCity();

  return (
    <Screen header={<Header variant="tab" title="Profile" />}>
      <ScrollContent>
        {user ? <AccountCard user={user} /> : <GuestCard />}
        <ModerationRow />
        <BusinessSection />
        {user ? (
          <RowGroup title="Activity">
            <LinkRow icon="pricetags-outline" label="My listings" href={hrefs.myListings()} />
            <LinkRow icon="heart-outline" label="Favourites" href={hrefs.favourites} />
            <LinkRow icon="bookmark-outline" label="Saved searches" href={hrefs.savedSearches} />
            <LinkRow icon="calendar-outline" label="My events" href={hrefs.myEvents} />
          </RowGroup>
        ) : null}
        <RowGroup title="Settings">
          <LinkRow icon="location-outline" label="City" value={city.name} href={hrefs.cityPicker} />
          <AppearanceRow />
          {user ? (
            <LinkRow
              icon="notifications-outline"
              label="Notification settings"
              href={hrefs.notificationSettings}
            />
          ) : null}
          {user ? (
            <LinkRow icon="ban-outline" label="Blocked people" href={hrefs.blockedUsers} />
          ) : null}
        </RowGroup>
        <HelpSection />
        {user ? (
          <RowGroup title="Account">
            <ExportDataRow />
            <SignOutRow />
            <Row
              icon="trash-outline"
              label="Delete my data"
              isDestructive
              onPress={() => router.navigate(hrefs.deleteData)}
            />
          </RowGroup>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
