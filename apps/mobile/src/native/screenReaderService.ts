import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/device';

export const screenReaderService: ScreenReaderService = {
  announceText(text) {
    // Without the queue, VoiceOver speaks only the last of several announcements.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },
  moveFocus(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
