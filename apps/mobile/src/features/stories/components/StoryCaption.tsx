import type { Story } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hrefs, useCurrentTime } from '@/lib';
import { LightThemeScope } from '@/theme';
import { HiddenNotice, Icon, IconCircle, Text, TouchableCard } from '@/ui';

// Touches beside the campaign link go to the gesture area underneath.
const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  caption: { pointerEvents: 'none' },
});

/** The caption and the campaign link at the foot of a story. */
export function StoryCaption({ story }: { story: Story }): ReactNode {
  const now = useCurrentTime();
  const { campaignId, campaignEndsAt } = story;
  const isCampaignRunning = campaignEndsAt !== null && new Date(campaignEndsAt) > now;

  return (
    <View className="absolute inset-x-3 bottom-3 gap-2" style={styles.overlay}>
      <HiddenNotice reason={story.hiddenReason} />
      {story.caption ? (
        <View className="self-center rounded-md bg-scrim px-4 py-2.5" style={styles.caption}>
          <Text
            weight="medium"
            color="white"
            numberOfLines={10}
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {story.caption}
          </Text>
        </View>
      ) : null}
      {campaignId && isCampaignRunning ? (
        <LightThemeScope>
          <TouchableCard
            onPress={() => router.navigate(hrefs.campaign(campaignId))}
            className="flex-row items-center gap-3 p-3"
          >
            <IconCircle icon="pricetag" tone="highlight" />
            <View className="flex-1">
              <Text variant="caption" weight="semibold" color="highlight">
                See the campaign
              </Text>
              <Text variant="label" weight="semibold" numberOfLines={1}>
                {story.campaignTitle}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} color="subtle" />
          </TouchableCard>
        </LightThemeScope>
      ) : null}
    </View>
  );
}
