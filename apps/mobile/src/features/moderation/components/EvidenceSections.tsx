import type { ContentSnapshot, ReportDetail } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TARGET_LABELS } from '@/features/reports';
import { formatCount, formatTimeAgo } from '@/lib';
import { Button, Card, IconCircle, Notice, Row, RowGroup, Text } from '@/ui';

import { formatByline, getTargetHref, TARGET_ICONS } from '../targets';
import { CardHeading } from './CardHeading';
import { FullSnapshot } from './Snapshot';

interface Version {
  label: string;
  snapshot: ContentSnapshot;
}

/** Each distinct version that a report saw, then the current one if it differs from them all. */
function listVersions(detail: ReportDetail): Version[] {
  const versions = [...detail.reports, detail].map(({ createdAt, snapshot }) => ({
    label: `As reported ${formatTimeAgo(createdAt)}`,
    snapshot,
  }));
  if (detail.currentSnapshot) {
    versions.push({ label: 'As it is now', snapshot: detail.currentSnapshot });
  }
  const keys = versions.map(({ snapshot }) => JSON.stringify(snapshot));
  return versions.filter(({ snapshot }, index) => keys.indexOf(JSON.stringify(snapshot)) === index);
}

export function ContentSection({ detail }: { detail: ReportDetail }): ReactNode {
  const href = detail.currentSnapshot && getTargetHref(detail);
  return (
    <Card className="gap-3 p-4">
      <CardHeading
        leading={<IconCircle icon={TARGET_ICONS[detail.targetType]} />}
        title={TARGET_LABELS[detail.targetType]}
        subtitle={formatByline(detail)}
      />
      {listVersions(detail).map(({ label, snapshot }, index) => (
        <View key={index} className="gap-1.5">
          <Text variant="meta" weight="semibold" color="secondary">
            {label}
          </Text>
          <FullSnapshot snapshot={snapshot} />
        </View>
      ))}
      {detail.currentSnapshot ? null : (
        <Notice tone="neutral" icon="trash-outline" message="It has been deleted since." />
      )}
      {detail.targetType === 'message' ? (
        <Notice icon="lock-closed" message="The rest of this chat stays private." />
      ) : null}
      {href ? (
        <Button
          label="View in the app"
          variant="tinted"
          size="small"
          onPress={() => router.navigate(href)}
        />
      ) : null}
    </Card>
  );
}

export function ReportsSection({ detail }: { detail: ReportDetail }): ReactNode {
  if (detail.reports.length === 0) return null;
  return (
    <RowGroup title={formatCount(detail.reportCount, 'open report')}>
      {detail.reports.map(({ id, reporterId, reason, details, createdAt }) => (
        <Row
          key={id}
          icon={reporterId ? 'flag-outline' : 'scan-outline'}
          label={reason}
          description={reporterId ? (details ?? 'No details given') : 'Matched a watched term'}
          value={formatTimeAgo(createdAt)}
        />
      ))}
    </RowGroup>
  );
}
