import * as Haptics from 'expo-haptics';

const FEEDBACK_TYPES = {
  save: Haptics.NotificationFeedbackType.Success,
  delete: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(event: keyof typeof FEEDBACK_TYPES): void {
  void Haptics.notificationAsync(FEEDBACK_TYPES[event]);
}
