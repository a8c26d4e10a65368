import {
  LISTING_EXPIRY_NOTICE_DAYS,
  NOTIFICATION_TOPICS,
  UNREAD_EMAIL_DELAY_MINUTES,
  type NotificationChannel,
  type NotificationSetting,
  type NotificationTopic,
} from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { Row, RowGroup, Switch, type IconName } from '@/ui';

import { useSaveSetting } from '../hooks';

const CHANNEL_TITLES: Record<NotificationChannel, string> = { push: 'Push', email: 'Email' };

const TOPIC_ROWS: Record<NotificationTopic, { icon: IconName; description: string }> = {
  quote_requests: { icon: 'flash-outline', description: 'Jobs that match your business' },
  offers: { icon: 'receipt-outline', description: 'New offers, and answers to yours' },
  messages: { icon: 'chatbubble-outline', description: 'When someone writes to you' },
  reviews: { icon: 'star-outline', description: 'New reviews and replies' },
  listings: {
    icon: 'hourglass-outline',
    description: `${LISTING_EXPIRY_NOTICE_DAYS} days before yours runs out`,
  },
  saved_searches: { icon: 'bookmark-outline', description: 'New matches, at most hourly' },
  events: { icon: 'calendar-outline', description: 'Reminders and cancellations' },
  moderation: { icon: 'shield-checkmark-outline', description: 'Your posts, reports and claims' },
};

function describeSetting({ topic, channel }: NotificationSetting): string {
  return topic === 'messages' && channel === 'email'
    ? `If unread after ${UNREAD_EMAIL_DELAY_MINUTES} minutes`
    : TOPIC_ROWS[topic].description;
}

interface ChannelSettingsProps {
  channel: NotificationChannel;
  settings: NotificationSetting[];
}

export function ChannelSettings({ channel, settings }: ChannelSettingsProps): ReactNode {
  const guardWrite = useWriteGuard();
  const { mutate: saveSetting } = useSaveSetting();

  function renderSetting(setting: NotificationSetting): ReactNode {
    const { label } = NOTIFICATION_TOPICS[setting.topic];
    return (
      <Row
        key={setting.topic}
        icon={TOPIC_ROWS[setting.topic].icon}
        label={label}
        description={describeSetting(setting)}
        trailing={
          <Switch
            label={`${label} by ${channel}`}
            value={setting.isEnabled}
            onChange={(isEnabled) => guardWrite(() => saveSetting({ ...setting, isEnabled }))}
          />
        }
      />
    );
  }

  return (
    <RowGroup title={CHANNEL_TITLES[channel]}>
      {settings.filter((setting) => setting.channel === channel).map(renderSetting)}
    </RowGroup>
  );
}
