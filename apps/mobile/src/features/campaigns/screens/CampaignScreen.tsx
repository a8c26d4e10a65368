import { getPeriodStatus, type Campaign } from '@townlane/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser, useWriteGuard } from '@/auth';
import { useOpenConversation } from '@/features/chat';
import { FactRow, formatDayAndTime, formatTimeZoneNote, PublisherRow } from '@/features/promotions';
import { ShareButton } from '@/features/sharing';
import { hrefs, useCurrentTime } from '@/lib';
import {
  Badge,
  Button,
  DetailScreen,
  ExpandableText,
  HiddenNotice,
  NotFoundScreen,
  ScreenQueryBoundary,
  SectionHeader,
  Text,
} from '@/ui';

import { CampaignMenu } from '../components/CampaignMenu';
import { formatCampaignTiming, getCampaignStatusBadge } from '../formatCampaign';
import { useCampaign } from '../hooks';

function CampaignFooter({
  campaign,
  isOwner,
}: {
  campaign: Campaign;
  isOwner: boolean;
}): ReactNode {
  const guardWrite = useWriteGuard();
  const openConversation = useOpenConversation();
  if (isOwner) {
    return (
      <Button
        label="Edit campaign"
        icon="create-outline"
        onPress={() => guardWrite(() => router.navigate(hrefs.editCampaign(campaign.id)))}
        className="flex-1"
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label="Message"
        onPress={() => openConversation({ businessId: campaign.businessId })}
      />
      <Button
        label="View business"
        onPress={() => router.navigate(hrefs.business(campaign.businessId))}
        className="flex-1"
      />
    </>
  );
}

interface CampaignDetailProps {
  campaign: Campaign;
  onRefresh: () => Promise<unknown>;
}

function CampaignDetail({ campaign, onRefresh }: CampaignDetailProps): ReactNode {
  const now = useCurrentTime();
  const isOwner = useCurrentUser()?.id === campaign.business.ownerId;
  const { startsAt, endsAt, timeZone } = campaign;

  if (!isOwner && getPeriodStatus(campaign, now) === 'ended')
    return <NotFoundScreen message="This campaign has ended." />;
  return (
    <DetailScreen
      title={campaign.title}
      hero={{ urls: [campaign.imageUrl], illustration: 'tag', gradientKey: campaign.id }}
      renderActions={(variant) => (
        <>
          {campaign.hiddenReason === null && getPeriodStatus(campaign, now) === 'running' ? (
            <ShareButton
              resource="campaigns"
              id={campaign.id}
              title={campaign.title}
              variant={variant}
            />
          ) : null}
          <CampaignMenu campaign={campaign} isOwner={isOwner} now={now} variant={variant} />
        </>
      )}
      footer={<CampaignFooter campaign={campaign} isOwner={isOwner} />}
      onRefresh={onRefresh}
    >
      <View className="gap-4 px-4">
        <HiddenNotice reason={campaign.hiddenReason} />
        <View className="gap-2">
          <View className="flex-row flex-wrap gap-2">
            {campaign.badge ? (
              <Badge tone="highlight" icon="pricetag" label={campaign.badge} />
            ) : null}
            {isOwner ? <Badge {...getCampaignStatusBadge(campaign, now)} /> : null}
            <Badge icon="time-outline" label={formatCampaignTiming(campaign, now)} />
          </View>
          <Text role="heading" variant="title" weight="bold">
            {campaign.title}
          </Text>
          {campaign.body ? <ExpandableText text={campaign.body} /> : null}
        </View>
        <FactRow
          icon="calendar-outline"
          tone="highlight"
          title={`Until ${formatDayAndTime(endsAt, timeZone)}`}
          detail={`From ${formatDayAndTime(startsAt, timeZone)}${formatTimeZoneNote(startsAt, timeZone)}`}
        />
        <View>
          <SectionHeader title="Offered by" />
          <PublisherRow business={campaign.business} />
        </View>
      </View>
    </DetailScreen>
  );
}

export function CampaignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCampaign(id);
  return (
    <ScreenQueryBoundary
      query={query}
      layout="detail"
      notFoundMessage="This campaign has ended, or was removed."
    >
      {(campaign) => <CampaignDetail campaign={campaign} onRefresh={query.refetch} />}
    </ScreenQueryBoundary>
  );
}
