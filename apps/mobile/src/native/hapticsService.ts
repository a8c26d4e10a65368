import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '@/device';

/** Feedback is optional, so a failure must not surface as an unhandled rejection. */
function ignoreFailure(): void {}

export const hapticsService: HapticsService = {
  playSelection() {
    selectionAsync().catch(ignoreFailure);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
};
