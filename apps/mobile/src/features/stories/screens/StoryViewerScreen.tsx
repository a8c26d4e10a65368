import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNotFoundError } from '@/api';
import { hrefs, navigateBack } from '@/lib';
import { usePreference } from '@/runtime';
import { useTheme } from '@/theme';
import {
  EmptyState,
  Header,
  IconButton,
  Photo,
  QueryBoundary,
  Screen,
  ScreenStatusBar,
  ScrollContent,
} from '@/ui';

import type { Step } from '../components/StoryGestureArea';
import { StoryPlayer } from '../components/StoryPlayer';
import { useStoryGroup } from '../hooks';
import { findUnseenStory } from '../storyGroups';

/** Loads the stories and the first image of the business that plays next. */
function StoryGroupPreloader({ businessId }: { businessId: string }): ReactNode {
  const { data: group } = useStoryGroup(businessId);
  const seenStoryExpiries = usePreference('seenStoryExpiries');
  const story = group && (findUnseenStory(group, seenStoryExpiries) ?? group.stories[0]);
  if (!story) return null;
  return (
    <View aria-hidden className="absolute inset-0 opacity-0">
      <Photo url={story.mediaUrl} size="full" contentFit="contain" />
    </View>
  );
}

export function StoryViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ businessId: string; playlist?: string }>();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [businessId, setBusinessId] = useState(params.businessId);
  const [isPaused, setIsPaused] = useState(false);
  const query = useStoryGroup(businessId);

  const playlist = params.playlist?.split(',') ?? [];
  const playlistIndex = playlist.indexOf(businessId);
  const nextBusinessId = playlist[playlistIndex + 1];
  const group = query.data?.stories.length && !isNotFoundError(query.error) ? query.data : null;

  function closeViewer(): void {
    // A tap and the timer can both end the last story.
    if (navigation.isFocused()) navigateBack();
  }

  function stepBusiness(step: Step): void {
    const targetId = playlist[playlistIndex + step];
    if (targetId) setBusinessId(targetId);
    else if (step === 1) closeViewer();
  }

  if (!group && !query.isLoading) {
    const action = nextBusinessId
      ? { label: 'Watch the next one', onPress: () => stepBusiness(1) }
      : { label: 'View business', onPress: () => router.replace(hrefs.business(businessId)) };
    return (
      <Screen header={<Header variant="modal" />}>
        <ScrollContent>
          <QueryBoundary query={query} skeleton={null}>
            {() => (
              <EmptyState
                illustration="hourglass"
                title="This story is gone"
                message="Stories last for 24 hours at most."
                action={action}
              />
            )}
          </QueryBoundary>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <View
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScreenStatusBar style="light" />
      {nextBusinessId ? <StoryGroupPreloader businessId={nextBusinessId} /> : null}
      {group ? (
        <StoryPlayer
          key={businessId}
          group={group}
          isPaused={isPaused}
          onPausedChange={setIsPaused}
          onBusinessStep={stepBusiness}
          onClose={closeViewer}
        />
      ) : (
        <View className="flex-1 justify-center">
          <ActivityIndicator aria-label="Loading" size="large" color={colors.white} />
          <IconButton
            icon="close"
            label="Close stories"
            color="white"
            onPress={closeViewer}
            className="absolute right-1 top-5"
          />
        </View>
      )}
    </View>
  );
}
