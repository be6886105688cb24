import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// Feedback is optional: a device without a haptic engine rejects, and the action goes on.

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
