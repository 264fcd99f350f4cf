import { HOUR_MS } from '@ramplight/domain';
import { importCsv } from '../../apps/backend/test/importCsv.js';
import { runAt } from './flyBooking.js';

/** Imports two members and their bookings in three weeks. */
export async function addImports(school) {
  await importCsv(
    school,
    'people',
    [
      'Name,Role,Account,Medical expires,Flight review',
      `Émile Laurent,Renter,10501,${school.getDate(500)},${school.getDate(-200)}`,
      `Ruth Okafor,Renter,10502,${school.getDate(300)},${school.getDate(-90)}`,
    ].join('\n'),
  );
  await importCsv(
    school,
    'bookings',
    [
      'Date,Start,End,Aircraft,Pilot',
      `${school.getDate(20)},6:00 AM,7:30 AM,N9021E,Émile Laurent`,
      `${school.getDate(21)},6:00 AM,7:30 AM,N9021E,Ruth Okafor`,
    ].join('\n'),
  );
}

export async function addDeletionRequest(school) {
  const { id: memberId } = await school.addMember({
    fullName: 'Walt Pruitt',
    userId: null,
    active: false,
    email: null,
  });
  await school.callOperation(school.admin, 'recordDeletionRequest', { memberId });
}

/** Has a pilot move a flight of three days ago at short notice, for the report. */
export async function addLateReschedule(school, { pilots: [, pilot], aircraftByRegistration }) {
  const aircraftId = aircraftByRegistration.N9021E.id;
  const interval = school.getInterval('05:00', '06:00', -3);
  const nextInterval = school.getInterval('06:00', '07:30', 22);
  const bookingId = await runAt(school, interval.startAt - 48 * HOUR_MS, () =>
    school.addBooking(pilot, { aircraftId, ...interval }),
  );
  await runAt(school, interval.startAt - 8 * HOUR_MS, () =>
    school.callOperation(pilot, 'rescheduleBooking', { bookingId, aircraftId, ...nextInterval }),
  );
}
