import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme';
import { Photo } from '@/ui';

const BACKDROP_BLUR_RADIUS = 40;

interface StoryImageProps {
  url: string;
  isLoading: boolean;
  onLoad: () => void;
  onError: () => void;
}

/** The whole image, over a blurred copy that fills the rest of the frame. */
export function StoryImage({ url, isLoading, onLoad, onError }: StoryImageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="absolute inset-0 items-center justify-center bg-black">
      <View className="absolute -inset-20">
        <Photo url={url} blurRadius={BACKDROP_BLUR_RADIUS} />
      </View>
      <Photo url={url} size="full" contentFit="contain" onLoad={onLoad} onError={onError} />
      {isLoading ? (
        <ActivityIndicator aria-label="Loading story" size="large" color={colors.white} />
      ) : null}
    </View>
  );
}
