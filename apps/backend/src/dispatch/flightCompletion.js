import { randomUUID } from 'node:crypto';
import { addFlownType } from '@ramplight/domain';
import { buildDelivery, readCharge } from '../billing/deliveries.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readCurrencyRecords, writeCurrencyChanges } from '../currency/currencyRecords.js';
import { buildLandingChanges, getFlownDate, writeFlownType } from '../currency/flightLandings.js';
import { createRecord, readRecord } from '../firestore/records.js';

/** Reads what writeFlightCompletion needs. It fails when the flight has no account to be billed to. */
export async function readCompletionRecords(transactionContext, { memberId, aircraftId, instructorId }) {
  const [member, aircraft, instructor, currencyRecords] = await Promise.all([
    readRecord(transactionContext, 'members', memberId),
    readRecord(transactionContext, 'aircraft', aircraftId),
    readRecord(transactionContext, 'memberProfiles', instructorId),
    readCurrencyRecords(transactionContext, memberId),
  ]);
  return {
    member,
    aircraft,
    instructor,
    currencyRecords,
    charge: await readCharge(transactionContext, member, aircraft),
  };
}

/** Returns the meter fields of an aircraft whose latest readings of `meters` are those of `flight`. */
export function getMeterFields(flight, meters) {
  return Object.fromEntries(
    meters.flatMap((meter) => [
      [meter, flight[`${meter}In`]],
      [`${meter}BookingId`, flight.id],
    ]),
  );
}

/** Completes `flight`, which has its readings, with its landings, its charge and its billing delivery. */
export async function writeFlightCompletion(
  transactionContext,
  { before, flight, slotHolders, eventKind },
  { aircraft, instructor, currencyRecords, charge },
) {
  const { organization, now } = transactionContext;
  const after = {
    ...flight,
    status: 'completed',
    completedAt: now,
    landingEntryId: randomUUID(),
    billingSyncState: organization.billingLinkEnabled ? 'pending' : 'none',
  };
  if (aircraft) {
    const flownType = { aircraftType: aircraft.type, date: getFlownDate(after, organization.timezone) };
    writeCurrencyChanges(transactionContext, currencyRecords, {
      ...buildLandingChanges(transactionContext, after, aircraft),
      flownTypes: addFlownType(currencyRecords.profile.currency.flownTypes, flownType),
    });
    writeFlownType(transactionContext, instructor, flownType);
  }
  createRecord(transactionContext, 'flightCharges', { id: after.id, ...charge });
  if (organization.billingLinkEnabled) {
    createRecord(transactionContext, 'billingDeliveries', buildDelivery(transactionContext, after, charge));
  }
  await writeBookingChange(transactionContext, { before, after, slotHolders, event: { kind: eventKind } });
}
