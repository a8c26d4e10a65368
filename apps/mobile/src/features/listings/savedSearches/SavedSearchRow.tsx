import { MAX_BADGE_COUNT, type SavedSearch } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCappedInteger, hrefs } from '@/lib';
import { Badge, Cover, Text, TouchableCard } from '@/ui';

import { KINDS } from '../kinds';
import { describeSavedSearch } from './describeSavedSearch';
import { SavedSearchMenu } from './SavedSearchMenu';

function NewMatchBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return <Badge label="Nothing new" />;
  return <Badge tone="highlight" label={`${formatCappedInteger(count, MAX_BADGE_COUNT)} new`} />;
}

export function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactNode {
  const { id, search, newMatchCount, hasAlerts } = savedSearch;
  const { title, summary } = describeSavedSearch(savedSearch);
  return (
    <View>
      <TouchableCard
        onPress={() => router.navigate(hrefs.savedSearch(id))}
        className="flex-row items-center gap-3 p-3"
      >
        <Cover
          illustration={search.kind ? KINDS[search.kind].illustration : 'magnifier'}
          gradientKey={id}
          className="size-[76px] rounded-md"
        />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2} className="pr-8">
            {title}
          </Text>
          <Text variant="meta" color="secondary">
            {summary}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            <NewMatchBadge count={newMatchCount} />
            {hasAlerts ? null : <Badge icon="notifications-off" label="Alerts off" />}
          </View>
        </View>
      </TouchableCard>
      <View className="absolute right-1 top-1">
        <SavedSearchMenu key={id} savedSearch={savedSearch} />
      </View>
    </View>
  );
}
