import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

import { Badge } from '../primitives/Badge';
import { Cover } from './Cover';
import type { IllustrationName } from './illustrations';
import { PhotoViewer } from './PhotoViewer';

export interface PhotoCarouselProps {
  urls: string[];
  illustration: IllustrationName;
  gradientKey: string;
}

/** The paged hero of a detail screen. A tap opens the full-screen gallery. */
export function PhotoCarousel({
  urls,
  height,
  ...coverProps
}: PhotoCarouselProps & { height: number }): ReactNode {
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // A photo moves with the finger, so the end of a swipe can also count as a press on it.
  const hasSwipedRef = useRef(false);

  function handlePress(index: number): void {
    if (!hasSwipedRef.current) setViewerIndex(index);
  }

  if (urls.length === 0) {
    return (
      <View style={{ height }}>
        <Cover {...coverProps} className="flex-1" />
      </View>
    );
  }

  return (
    <View>
      <Carousel
        data={urls}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={urls.length > 1}
        style={{ width, height }}
        // Vertical drags belong to the screen's scroll view.
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
        onScrollStart={() => (hasSwipedRef.current = true)}
        onSnapToItem={setCurrentIndex}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            // On a phone, this Pressable ignores aria-label.
            accessibilityLabel={`Open photo ${index + 1} of ${urls.length}`}
            onPressIn={() => (hasSwipedRef.current = false)}
            onPress={() => handlePress(index)}
            style={{ width, height }}
          >
            <Cover {...coverProps} url={item} size="full" className="flex-1" />
          </Pressable>
        )}
      />
      {urls.length > 1 ? (
        <Badge
          tone="overlay"
          label={`${currentIndex + 1} / ${urls.length}`}
          className="absolute bottom-10 right-4"
        />
      ) : null}
      {viewerIndex === null ? null : (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}
