import { DEFAULT_PREFERENCES } from '../records/notification.js';

/** `category` is that of a Notification, flightReminder or update; `channel` is Email or Device. Safety and account e-mails cannot be turned off. */
export function isChannelEnabled(preferences, category, channel) {
  return (
    ['safety', 'account'].includes(category) ||
    { ...DEFAULT_PREFERENCES, ...preferences }[`${category}${channel}`] === true
  );
}
