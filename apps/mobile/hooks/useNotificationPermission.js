import { useServices, useSessionStore, useStatusStore } from './useServices';

/**
 * Returns `permission` (granted, denied, unasked, or null while unknown) and the actions on it. Android reports a
 * permission that was never requested as denied, so the app remembers whether it has asked.
 */
export function useNotificationPermission() {
  const { device } = useServices();
  const hasPermission = useStatusStore((state) => state.hasNotificationPermission);
  const setNotificationPermission = useStatusStore((state) => state.setNotificationPermission);
  const hasAsked = useSessionStore((state) => state.hasAskedForNotifications);
  const markNotificationsAsked = useSessionStore((state) => state.markNotificationsAsked);

  async function requestPermission() {
    const isGranted = await device.notifications.requestPermission();
    setNotificationPermission(isGranted);
    markNotificationsAsked();
    // The system shows its dialog once. After that only its settings can grant the permission.
    if (!isGranted && hasAsked) {
      await device.links.openSettings();
    }
  }

  const missingPermission = hasAsked ? 'denied' : 'unasked';
  const knownPermission = hasPermission ? 'granted' : missingPermission;
  return {
    permission: hasPermission === null ? null : knownPermission,
    requestPermission,
    declinePermission: markNotificationsAsked,
  };
}
