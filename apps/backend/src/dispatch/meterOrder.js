import { DomainError, listMeters } from '@ramplight/domain';
import { readNextFlight, readPreviousFlight } from '../aircraft/aircraftFlights.js';
import { getCollection, queryRecords } from '../firestore/records.js';

/** Returns the function that tells whether `meter` was reset or edited between two instants. */
async function readMeterChanges(transactionContext, aircraftId, fromAt) {
  const query = getCollection(transactionContext, 'aircraftEvents')
    .where('aircraftId', '==', aircraftId)
    .where('at', '>=', fromAt)
    .orderBy('at', 'desc');
  const events = await queryRecords(transactionContext, query);
  const isChangeOf = (meter, { kind, details }) =>
    (kind === 'meter_reset' && details.meter === meter) ||
    (kind === 'meters_edited' && details.from[meter] !== details.to[meter]);
  return (meter, startAt, endAt) =>
    events.some((event) => isChangeOf(meter, event) && event.at >= startAt && event.at <= endAt);
}

/** Fails unless the readings lie between those of the flights before and after. Returns the meters for which this is the latest completed flight. */
export async function readValidLatestMeters(transactionContext, flight, aircraft) {
  const [previous, next] = await Promise.all([
    readPreviousFlight(transactionContext, flight),
    readNextFlight(transactionContext, flight),
  ]);
  const wasChanged = await readMeterChanges(transactionContext, aircraft.id, previous?.startAt ?? flight.startAt);
  for (const meter of listMeters(aircraft)) {
    const minimum = previous && !wasChanged(meter, previous.startAt, flight.endAt) ? previous[`${meter}In`] : null;
    const maximum = next && !wasChanged(meter, flight.startAt, next.endAt) ? next[`${meter}Out`] : null;
    if (flight[`${meter}Out`] < (minimum ?? 0) || flight[`${meter}In`] > (maximum ?? Infinity)) {
      throw new DomainError('meter_out_of_order', 'Readings are not between the neighbouring flights', {
        meter,
        minimum,
        maximum,
      });
    }
  }
  const isLatest = (meter) =>
    next?.status !== 'completed' &&
    flight[`${meter}In`] >= aircraft[meter] &&
    !wasChanged(meter, flight.endAt, Infinity);
  return listMeters(aircraft).filter(isLatest);
}
