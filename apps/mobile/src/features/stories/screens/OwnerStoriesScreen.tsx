import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { OwnedBusinessGate } from '@/features/promotions';
import { hrefs, useCurrentTime } from '@/lib';
import {
  Button,
  Card,
  EmptyState,
  Header,
  QueryBoundary,
  RowsSkeleton,
  Screen,
  ScrollContent,
  useRefetchOnFocus,
} from '@/ui';

import { OwnerStoryRow } from '../components/OwnerStoryRow';
import { StoryQuota } from '../components/StoryQuota';
import { useStoryGroup } from '../hooks';

function OwnerStories({ businessId }: { businessId: string }): ReactNode {
  const query = useStoryGroup(businessId);
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();
  const openComposer = (): void => guardWrite(() => router.navigate(hrefs.newStory(businessId)));
  useRefetchOnFocus(query);

  return (
    <Screen header={<Header title="My stories" />}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          skeleton={<RowsSkeleton imageClassName="h-24 w-16 rounded-sm" count={4} />}
        >
          {({ stories }) =>
            stories.length === 0 ? (
              <EmptyState
                illustration="camera"
                title="Show what’s new today"
                message="A story sits at the top of Home for 24 hours, for everyone in your city."
                action={{ label: 'Add story', onPress: openComposer }}
              />
            ) : (
              <View className="gap-3">
                <Card className="gap-4 p-4">
                  <StoryQuota count={stories.length} />
                  <View className="flex-row flex-wrap gap-2">
                    <Button
                      size="small"
                      variant="secondary"
                      icon="play"
                      label="Watch"
                      onPress={() => router.navigate(hrefs.storyViewer(businessId))}
                      className="grow"
                    />
                    <Button
                      size="small"
                      icon="add"
                      label="Add story"
                      onPress={openComposer}
                      className="grow"
                    />
                  </View>
                </Card>
                {[...stories].reverse().map((story) => (
                  <OwnerStoryRow key={story.id} story={story} now={now} />
                ))}
              </View>
            )
          }
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

export function OwnerStoriesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnedBusinessGate businessId={id} layout="cards">
      {() => <OwnerStories businessId={id} />}
    </OwnedBusinessGate>
  );
}
