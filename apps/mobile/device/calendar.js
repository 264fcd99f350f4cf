// The package's root export of createEventInCalendarAsync throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Opens the system's new event dialog. Returns saved, canceled, denied, or done when Android does not report it. */
export async function addEvent({ title, location, startAt, endAt, timeZone }) {
  const requiresPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (requiresPermission && !(await requestCalendarPermissionsAsync()).granted) {
    return 'denied';
  }
  const { action } = await createEventInCalendarAsync({
    title,
    location,
    timeZone,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
  });
  return action;
}
