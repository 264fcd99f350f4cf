import { DEFAULT_PREFERENCES } from '../records/notification.js';

/** `category` is that of a Notification, flightReminder or update; `channel` is Email or Device. Safety e-mails cannot be turned off. */
export function isChannelEnabled(preferences, category, channel) {
  return category === 'safety' || { ...DEFAULT_PREFERENCES, ...preferences }[`${category}${channel}`] === true;
}
