import type { StoryGroup } from '@townlane/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '@/lib';
import { usePreference } from '@/runtime';
import { SCRIM_GRADIENT } from '@/theme';
import { Button, Photo, Text, useIsSheetOpen } from '@/ui';

import { useMarkStorySeen } from '../hooks';
import { findUnseenStory } from '../storyGroups';
import { StoryActions } from './StoryActions';
import { StoryCaption } from './StoryCaption';
import { StoryGestureArea, type Step } from './StoryGestureArea';
import { StoryHeader } from './StoryHeader';
import { StoryImage } from './StoryImage';
import { StoryProgress } from './StoryProgress';

const SCRIM_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 240 } as const;

interface Playback {
  storyId: string | undefined;
  imageStatus: 'loading' | 'loaded' | 'failed';
  /** The key of the image and the timer, so that both start again with each play. */
  playCount: number;
}

interface StoryPlayerProps {
  group: StoryGroup;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onBusinessStep: (step: Step) => void;
  onClose: () => void;
}

/** Plays one business's stories, from the first unseen one. */
export function StoryPlayer({
  group,
  isPaused,
  onPausedChange,
  onBusinessStep,
  onClose,
}: StoryPlayerProps): ReactNode {
  const { business, stories } = group;
  const seenStoryExpiries = usePreference('seenStoryExpiries');
  const markStorySeen = useMarkStorySeen();
  const isSheetOpen = useIsSheetOpen();
  const isViewerActive = useIsScreenActive() && !isSheetOpen;
  const [isHeld, setIsHeld] = useState(false);
  const [{ storyId, imageStatus, playCount }, setPlayback] = useState<Playback>({
    storyId: findUnseenStory(group, seenStoryExpiries)?.id,
    imageStatus: 'loading',
    playCount: 0,
  });

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset.get() },
      { scale: interpolate(dragOffset.get(), [0, 600], [1, 0.85]) },
    ],
  }));

  // The oldest story plays when all have been seen, or when the current one has been removed.
  const index = Math.max(
    0,
    stories.findIndex((candidate) => candidate.id === storyId),
  );
  const story = stories[index];
  const nextStory = stories[index + 1];
  if (!story) return null;

  function playStory(id: string): void {
    setPlayback({ storyId: id, imageStatus: 'loading', playCount: playCount + 1 });
  }

  function stepStory(step: Step): void {
    const targetStory = stories[index + step];
    if (targetStory) playStory(targetStory.id);
    else onBusinessStep(step);
  }

  function setImageStatus(status: Playback['imageStatus']): void {
    setPlayback((playback) => ({ ...playback, imageStatus: status }));
  }

  return (
    <Animated.View style={[{ flex: 1 }, dragStyle]}>
      <View className="flex-1 justify-center overflow-hidden rounded-lg">
        {/* Loads behind the current image, so that it is cached when its turn comes. */}
        {nextStory ? <Photo url={nextStory.mediaUrl} size="full" contentFit="contain" /> : null}
        <StoryImage
          key={`${story.id}:${playCount}`}
          url={story.mediaUrl}
          isLoading={imageStatus === 'loading'}
          onLoad={() => {
            setImageStatus('loaded');
            markStorySeen(story);
          }}
          onError={() => setImageStatus('failed')}
        />
        <LinearGradient colors={SCRIM_GRADIENT} style={SCRIM_STYLE} />
        <StoryGestureArea
          dragOffset={dragOffset}
          onStoryStep={stepStory}
          onBusinessStep={onBusinessStep}
          onHoldChange={setIsHeld}
          onClose={onClose}
        />
        {imageStatus === 'failed' ? (
          <View className="items-center gap-3 self-center rounded-lg bg-scrim p-5">
            <Text color="white">This story didn’t load.</Text>
            <Button size="small" icon="refresh" label="Retry" onPress={() => playStory(story.id)} />
          </View>
        ) : null}
        <View className="absolute inset-x-0 top-0">
          <StoryProgress
            key={`${story.id}:${playCount}`}
            index={index}
            count={stories.length}
            isRunning={imageStatus === 'loaded' && isViewerActive && !isPaused && !isHeld}
            onComplete={() => stepStory(1)}
          />
          <StoryHeader
            business={business}
            story={story}
            isPaused={isPaused}
            onPausedChange={onPausedChange}
            onClose={onClose}
          />
        </View>
        <StoryCaption story={story} />
      </View>
      <StoryActions business={business} story={story} />
    </Animated.View>
  );
}
