import type { ReportGroup } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TARGET_LABELS } from '@/features/reports';
import { formatCount, formatTimeAgo, hrefs } from '@/lib';
import { Badge, Card, Icon, IconCircle, Text, Touchable } from '@/ui';

import { formatByline, TARGET_ICONS } from '../targets';
import { CardHeading } from './CardHeading';
import { DecisionButtons } from './DecisionButtons';
import { SnapshotPreview } from './Snapshot';

function ReasonBadges({ group }: { group: ReportGroup }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {group.reasons.map(({ reason, count }) => (
        <Badge key={reason} tone="warning" label={count > 1 ? `${reason} × ${count}` : reason} />
      ))}
      {group.isEdited ? <Badge icon="create-outline" label="Edited since" /> : null}
      {group.currentSnapshot ? null : <Badge icon="trash-outline" label="Deleted since" />}
      {group.author?.suspendedAt ? <Badge tone="error" label="Author suspended" /> : null}
    </View>
  );
}

export function ReportCard({ group }: { group: ReportGroup }): ReactNode {
  return (
    <Card className="gap-4 p-4">
      <Touchable onPress={() => router.navigate(hrefs.report(group.id))} className="gap-3">
        <CardHeading
          leading={<IconCircle icon={TARGET_ICONS[group.targetType]} />}
          title={TARGET_LABELS[group.targetType]}
          subtitle={formatByline(group)}
        >
          <Icon name="chevron-forward" size={18} color="subtle" />
        </CardHeading>
        <SnapshotPreview snapshot={group.snapshot} />
        <View className="gap-2">
          <Text variant="detail" weight="semibold">
            {formatCount(group.reportCount, 'report')}
            <Text weight="regular" color="subtle">
              {' '}
              · {formatTimeAgo(group.createdAt)}
            </Text>
          </Text>
          <ReasonBadges group={group} />
        </View>
      </Touchable>
      <View className="flex-row gap-3">
        <DecisionButtons key={group.id} report={group} size="small" />
      </View>
    </Card>
  );
}
