/** Per category, the channels that a member can turn off. The in-app list is always on. */
export const DEFAULT_PREFERENCES = {
  bookingChangeEmail: true,
  currencyEmail: true,
  currencyDevice: true,
  flightReminderDevice: true,
  standbyEmail: true,
  organizationEmail: true,
};

/** `category` is bookingChange, currency, flightReminder, standby or organization; `channel` is Email or Device. */
export function isChannelEnabled(preferences, category, channel) {
  return { ...DEFAULT_PREFERENCES, ...preferences }[`${category}${channel}`] === true;
}
