import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function signalSuccess() {
  return notificationAsync(NotificationFeedbackType.Success);
}

export function signalSelection() {
  return selectionAsync();
}
