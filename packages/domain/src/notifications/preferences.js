import { DEFAULT_PREFERENCES } from '../records/notification.js';

/** `category` is bookingChange, currency, flightReminder, standby or organization; `channel` is Email or Device. */
export function isChannelEnabled(preferences, category, channel) {
  return { ...DEFAULT_PREFERENCES, ...preferences }[`${category}${channel}`] === true;
}
