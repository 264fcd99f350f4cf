import { DAY_MS, getSlotStart, HOUR_MS } from '@ramplight/domain';
import { getOrganizationRef } from '../../apps/backend/src/firestore/records.js';
import { runAt } from './flyBooking.js';

/** Lets the demo pilot check out a flight at once, with a key and a squawk to read. */
export async function addSelfCheckOut(school, { pilots, dispatcher, aircraftByRegistration }) {
  const [maya] = pilots;
  const selfDispatchers = pilots.slice(0, 4);
  await school.callOperation(school.admin, 'setSelfDispatch', {
    members: selfDispatchers.map(({ id }) => ({ memberId: id, canSelfDispatch: true })),
  });
  for (const pilot of selfDispatchers) {
    await school.verifyItems(pilot);
  }
  for (const [index, registration] of ['N172SP', 'N734QD', 'N9021E'].entries()) {
    await school.callOperation(dispatcher, 'saveKeyInstructions', {
      aircraftId: aircraftByRegistration[registration].id,
      text: `Key box ${index + 1}, code ${4471 + index * 113}\nBy the hangar's side door`,
    });
  }
  const startAt = getSlotStart(Date.now(), school.organization.timezone) + HOUR_MS;
  await runAt(school, startAt - 2 * DAY_MS, () =>
    school.addBooking(maya, {
      aircraftId: aircraftByRegistration.N172SP.id,
      startAt,
      endAt: startAt + 2 * HOUR_MS,
      destination: 'Salida',
    }),
  );
}

export async function addDiscoveryFlight(school, { dispatcher, instructors, aircraftByRegistration }) {
  const guest = { fullName: 'Robin Ashby', phone: '303-555-0199', email: 'robin@example.com' };
  await school.addBooking(dispatcher, {
    ...(await school.callOperation(dispatcher, 'saveGuest', guest)),
    aircraftId: aircraftByRegistration.N9021E.id,
    instructorId: instructors[2].id,
    ...school.getInterval('16:00', '17:00'),
    purpose: 'discovery_flight',
  });
}

/** Books yesterday evening, after the flights of the schedule, and never checks it out. */
export function addLeftOpenBooking(school, { pilots, aircraftByRegistration }) {
  const interval = school.getInterval('19:00', '20:30', -1);
  return runAt(school, interval.startAt - DAY_MS, () =>
    school.addBooking(pilots[12], { aircraftId: aircraftByRegistration.N551AR.id, ...interval }),
  );
}

/** Runs after the schedule is booked and flown, which a hold, a limit or an unsafe squawk would stop. */
export async function addRestrictions(school, { pilots, dispatcher, aircraftByRegistration }) {
  await school.callOperation(dispatcher, 'setHold', {
    memberId: pilots[11].id,
    reason: 'The last two invoices are unpaid.',
  });
  await school.callOperation(pilots[1], 'reportSquawk', {
    aircraftId: aircraftByRegistration.N44PA.id,
    description: 'Left brake pedal goes to the floor.',
    isUnsafe: true,
  });
  await getOrganizationRef(school.context).update({ maxSoloBookings: 6, maxWeekendSoloBookings: 4 });
}
