import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { AdjustableView } from '../primitives/AdjustableView';
import { Badge } from '../primitives/Badge';
import { IconButton } from '../primitives/IconButton';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  urls: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** A full-screen gallery, open while mounted. */
export function PhotoViewer({ urls, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  // Read outside the Modal, which has no safe-area provider.
  const insets = useSafeAreaInsets();
  const { variables } = useTheme();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const carouselRef = useRef<CarouselRef>(null);

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View
          style={variables}
          className="flex-1 bg-black"
          collapsable={false}
          onAccessibilityEscape={onClose}
        >
          <Carousel
            ref={carouselRef}
            data={urls}
            defaultIndex={initialIndex}
            loop={false}
            renderWindowSize={3}
            scrollEnabled={!isZoomed && urls.length > 1}
            style={{ width, height }}
            // A second finger belongs to the pinch.
            onConfigurePanGesture={(gesture) => gesture.maxPointers(1)}
            onSnapToItem={setCurrentIndex}
            renderItem={({ item, index }) => (
              <ZoomablePhoto
                url={item}
                label={`Photo ${index + 1} of ${urls.length}`}
                width={width}
                height={height}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              />
            )}
          />
          <View
            className="absolute inset-x-3 flex-row items-center justify-between"
            style={{ top: insets.top + 4 }}
          >
            <IconButton icon="close" label="Close photos" variant="overlay" onPress={onClose} />
            {urls.length > 1 ? (
              <AdjustableView
                label="Photo"
                valueText={`${currentIndex + 1} of ${urls.length}`}
                index={currentIndex}
                count={urls.length}
                onIndexChange={(index) => carouselRef.current?.scrollTo({ index })}
              >
                <Badge tone="overlay" label={`${currentIndex + 1} / ${urls.length}`} />
              </AdjustableView>
            ) : null}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
