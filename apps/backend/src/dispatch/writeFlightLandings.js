import { buildCurrencyItemFields, getFlightDate } from '@ramplight/domain';
import { writeCurrencyChanges } from '../currency/currencyRecords.js';

/** Makes the pilot's landing entries for a completed booking equal its landing counts. */
export function writeFlightLandings(transactionContext, currencyRecords, booking) {
  // A flight that is checked in the next morning still counts for the day on which it was flown.
  const lastDate = getFlightDate(
    { endAt: Math.min(booking.completedAt, booking.endAt) },
    transactionContext.organization.timezone,
  );
  const counts = { day_landings: booking.dayLandingCount, night_landings: booking.nightLandingCount };
  const items = Object.entries(counts).map(([kind, count]) => ({
    ...buildCurrencyItemFields({ kind, lastDate, count }),
    id: `${booking.id}_${kind}`,
    memberId: booking.memberId,
    bookingId: booking.id,
    enteredBy: transactionContext.member.id,
    verified: transactionContext.member.id !== booking.memberId,
    createdAt: transactionContext.now,
  }));
  writeCurrencyChanges(transactionContext, currencyRecords, {
    savedItems: items.filter(({ count }) => count > 0),
    deletedItemIds: items.filter(({ count }) => count === 0).map(({ id }) => id),
  });
}
