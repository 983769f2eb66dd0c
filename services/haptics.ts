import * as Haptics from 'expo-haptics';

// A device without a motor refuses, and no action should fail for want of a buzz.
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
  select: () => play(Haptics.selectionAsync()),
  impact: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
