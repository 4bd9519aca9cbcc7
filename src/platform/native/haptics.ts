import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../haptics';

/** Feedback is optional: a phone without a vibration motor rejects. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const nativeHaptics: HapticsService = {
  playSelection: () => ignoreRejection(selectionAsync()),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};
