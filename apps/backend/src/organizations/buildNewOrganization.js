/** The version of the stored data. A release that changes a document's shape raises it and migrates. */
const DATA_FORMAT_VERSION = 1;

export function buildNewOrganization({ name, timezone }) {
  return {
    name,
    timezone,
    cancelNoticeHours: 24,
    maxBookingHours: 8,
    maxDaysAhead: 60,
    requiresApproval: false,
    openingMinute: 7 * 60,
    closingMinute: 19 * 60,
    billingLinkEnabled: false,
    areRulesReviewed: false,
    isBillingReviewed: false,
    formatVersion: DATA_FORMAT_VERSION,
  };
}
