import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import { selectByHash } from '@/lib';
import { COVER_GRADIENTS } from '@/theme';

import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';
import { Photo, type PhotoSize } from './Photo';

interface CoverProps {
  url?: string | null;
  /** Shown when there is no photo, or when it fails to load. */
  illustration: IllustrationName;
  /** Selects the gradient; pass the record's id. */
  gradientKey: string;
  size?: PhotoSize;
  /** Sets the dimensions and the radius. */
  className: string;
  children?: ReactNode;
}

export function Cover({
  url,
  illustration,
  gradientKey,
  size,
  className,
  children,
}: CoverProps): ReactNode {
  // A photo that failed offline loads again when the connection returns.
  const attemptKey = `${url}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  return (
    <View className={`overflow-hidden ${className}`}>
      <LinearGradient
        colors={selectByHash<(typeof COVER_GRADIENTS)[number]>(COVER_GRADIENTS, gradientKey)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {url && attemptKey !== failedAttemptKey ? (
        <>
          {/* A list has cached the thumbnail, so it shows at once, and offline too. */}
          <Photo url={url} onError={() => setFailedAttemptKey(attemptKey)} />
          {size === 'full' ? <Photo url={url} size="full" /> : null}
        </>
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <Illustration name={illustration} size="58%" />
        </View>
      )}
      {children}
    </View>
  );
}
