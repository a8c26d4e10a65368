import type { ContentSnapshot } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StarRow } from '@/features/reviews';
import { formatPrice } from '@/lib';
import { useHasLargeText } from '@/theme';
import { Photo, PhotoGrid, Text } from '@/ui';

interface SnapshotProps {
  snapshot: ContentSnapshot;
}

function SnapshotText({
  snapshot,
  maxLineCount,
}: SnapshotProps & { maxLineCount?: number }): ReactNode {
  const { title, text, stars, price, currency } = snapshot;
  const facts =
    price && currency ? [formatPrice(price, currency), ...snapshot.facts] : snapshot.facts;
  return (
    <>
      {stars ? <StarRow rating={stars} /> : null}
      {title ? (
        <Text variant="label" weight="semibold" numberOfLines={maxLineCount}>
          {title}
        </Text>
      ) : null}
      {facts.length > 0 ? (
        <Text variant="meta" color="subtle" numberOfLines={maxLineCount}>
          {facts.join(' · ')}
        </Text>
      ) : null}
      {text ? (
        <Text variant="detail" color={title ? 'secondary' : 'main'} numberOfLines={maxLineCount}>
          {text}
        </Text>
      ) : null}
      {title || text ? null : (
        <Text variant="detail" color="subtle">
          No text
        </Text>
      )}
    </>
  );
}

/** The first photo and the first lines of the content. */
export function SnapshotPreview({ snapshot }: SnapshotProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const [imageUrl] = snapshot.imageUrls;
  return (
    <View className={`gap-3 rounded-md bg-page p-3 ${hasLargeText ? '' : 'flex-row'}`}>
      {imageUrl ? (
        <View className="size-16 overflow-hidden rounded-sm bg-primaryTint">
          <Photo url={imageUrl} />
        </View>
      ) : null}
      <View className={`gap-1 ${hasLargeText ? '' : 'flex-1'}`}>
        <SnapshotText snapshot={snapshot} maxLineCount={3} />
      </View>
    </View>
  );
}

export function FullSnapshot({ snapshot }: SnapshotProps): ReactNode {
  return (
    <View className="gap-3 rounded-md bg-page p-3">
      <View className="gap-1">
        <SnapshotText snapshot={snapshot} />
      </View>
      {snapshot.imageUrls.length > 0 ? <PhotoGrid urls={snapshot.imageUrls} /> : null}
    </View>
  );
}
