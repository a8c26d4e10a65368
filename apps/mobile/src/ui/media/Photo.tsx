import { getThumbnailUrl } from '@townlane/contract';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isMediaUrl } from '@/api';
import { useSessionToken } from '@/auth';
import { useDeviceServices } from '@/device';

export type PhotoSize = 'thumbnail' | 'full';

/** Sends the session token, because the server decides for each viewer who may read an image. */
function usePhotoSource(url: string, size: PhotoSize): ImageSource {
  const { apiUrl } = useDeviceServices();
  const token = useSessionToken();
  return useMemo(() => {
    if (!isMediaUrl(url)) return { uri: url };
    return {
      uri: apiUrl + (size === 'thumbnail' ? getThumbnailUrl(url) : url),
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    };
  }, [apiUrl, size, token, url]);
}

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'blurRadius' | 'onLoad' | 'onError'> {
  /** A media URL, or the URI of a local file. */
  url: string;
  size?: PhotoSize;
  label?: string;
}

/** Fills its parent. */
export function Photo({
  url,
  size = 'thumbnail',
  label = '',
  ...imageProps
}: PhotoProps): ReactNode {
  const source = usePhotoSource(url, size);
  return (
    <Image
      source={source}
      recyclingKey={url}
      // By default a recycled row would read and decode its thumbnail again.
      cachePolicy={size === 'thumbnail' ? 'memory-disk' : 'disk'}
      accessibilityLabel={label}
      transition={120}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
