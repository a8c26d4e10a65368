import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib';
import { RADII, SHADOWS } from '@/theme';

import { useRefreshControl } from '../list/useRefreshControl';
import { PhotoCarousel, type PhotoCarouselProps } from '../media/PhotoCarousel';
import { IconButton, type IconButtonVariant } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Footer } from './Footer';
import { HeroStatusBar } from './HeroStatusBar';
import { OfflineBanner } from './OfflineBanner';
import { useHeroHeight } from './useHeroHeight';

const HEADER_HEIGHT = 52;

interface DetailScreenProps {
  /** Appears in the header once the hero has scrolled away. */
  title: string;
  hero: PhotoCarouselProps;
  renderActions?: (variant: IconButtonVariant) => ReactNode;
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
  /** Sections, which add their own horizontal padding. */
  children: ReactNode;
}

export function DetailScreen({
  title,
  hero,
  renderActions,
  footer,
  onRefresh,
  children,
}: DetailScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);

  const solidHeaderOffset = heroHeight - RADII.xl - insets.top - HEADER_HEIGHT;
  const buttonVariant = isHeaderSolid ? 'plain' : 'overlay';

  return (
    <View className="flex-1 bg-card">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        {isHeaderSolid ? (
          <View className="absolute inset-0 border-b border-divider bg-card" style={SHADOWS.card} />
        ) : (
          <HeroStatusBar hasPhoto={hero.urls.length > 0} />
        )}
        <View className="flex-row items-center px-3" style={{ height: HEADER_HEIGHT }}>
          <IconButton
            icon="chevron-back"
            label="Back"
            variant={buttonVariant}
            onPress={navigateBack}
          />
          <View className="flex-1 px-1">
            {isHeaderSolid ? (
              <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            ) : null}
          </View>
          {renderActions?.(buttonVariant)}
        </View>
      </View>

      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) =>
          setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        <PhotoCarousel key={hero.urls.join()} {...hero} height={heroHeight} />
        <View
          className="gap-5 rounded-t-xl bg-card pt-5"
          style={{ marginTop: -RADII.xl, paddingBottom: 24 + (footer ? 0 : insets.bottom) }}
        >
          {children}
        </View>
      </ScrollView>
      {/* Under the header, the banner would cover the hero. */}
      <OfflineBanner bottomInset={footer ? 0 : insets.bottom} />
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}
