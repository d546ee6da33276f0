import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot vibrate must not fail the action that asked for it.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  select: (): void => play(selectionAsync()),
  tap: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: (): void => play(notificationAsync(NotificationFeedbackType.Warning)),
};
