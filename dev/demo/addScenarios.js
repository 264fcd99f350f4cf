import { DAY_MS, getSlotStart, HOUR_MS, INSPECTION_PRESETS, SLOT_MS, sumHours } from '@ramplight/domain';
import { getOrganizationRef } from '../../apps/backend/src/firestore/records.js';
import { completeFlight, runAt } from './flyBooking.js';
import { FLEET } from './roster.js';

// The fixed records that make the demo school show each feature.

export async function addUnavailabilities(school, { instructors, dispatcher, aircraftByRegistration }) {
  const [dana, kai] = instructors;
  const saveUnavailability = (member, unavailability) =>
    school.callOperation(member, 'saveUnavailability', unavailability);
  await saveUnavailability(dana, {
    memberId: dana.id,
    ...school.getInterval('18:00', '21:00', -7),
    recurrence: { weekdays: [1, 3] },
  });
  await saveUnavailability(kai, { memberId: kai.id, ...school.getInterval('07:00', '12:00', 2) });
  await saveUnavailability(dispatcher, {
    aircraftId: aircraftByRegistration.N551AR.id,
    label: 'Oil change',
    ...school.getInterval('08:00', '11:30', 1),
  });
  await school.callOperation(dispatcher, 'closeForWeather', {
    ...school.getInterval('17:30', '20:00', 1),
    scope: 'solo_flights',
    shouldBlock: true,
  });
}

/** Books the demo logins' own flights, and one for a pilot whose flight review then turns out to have expired. */
export async function addPersonalBookings(
  school,
  { pilots, students, instructors, pilotsWithWarnings, dispatcher, aircraftByRegistration },
) {
  const { N172SP, N4521L, N9021E } = aircraftByRegistration;
  const [maya, ravi] = pilots;
  const lesson = { aircraftId: N172SP.id, instructorId: instructors[0].id };

  const pastInterval = school.getInterval('10:00', '12:00', -36);
  const pastBookingId = await runAt(school, pastInterval.startAt - DAY_MS, () =>
    school.addBooking(maya, { ...lesson, ...pastInterval }),
  );
  await completeFlight(school, dispatcher, pastBookingId, 2);
  await school.addBooking(maya, lesson);
  await school.addBooking(maya, {
    aircraftId: N4521L.id,
    ...school.getInterval('08:00', '11:00', 4),
    destination: 'Steamboat Springs',
  });
  await school.addBooking(pilots[6], {
    ...lesson,
    aircraftId: aircraftByRegistration.N734QD.id,
    ...school.getInterval('14:30', '17:30'),
    purpose: 'checkride',
    note: 'The examiner arrives at 2.',
  });
  await school.callOperation(students[0], 'createSeries', {
    ...lesson,
    ...school.getInterval('14:00', '16:00', 2),
    weekIndexes: [0, 1, 2, 3],
  });

  await school.addBooking(maya, {
    ...lesson,
    aircraftId: aircraftByRegistration.N6158M.id,
    ...school.getInterval('13:00', '15:00', 25),
  });

  const takenDraft = { aircraftId: N172SP.id, ...school.getInterval('09:00', '12:00', 5) };
  await school.addBooking(ravi, takenDraft);
  await school.callOperation(maya, 'joinStandby', takenDraft);

  await getOrganizationRef(school.context).update({ requiresApproval: true });
  await school.addBooking(maya, { ...lesson, ...school.getInterval('15:30', '17:30', 7) });
  await school.addBooking(pilots[7], { aircraftId: N9021E.id, ...school.getInterval('11:30', '13:30') });
  await getOrganizationRef(school.context).update({ approvalAboveHours: 48 });

  const [jo] = pilotsWithWarnings;
  await school.addBooking(jo, { aircraftId: N4521L.id });
  const review = (await school.listRecords('currencyItems')).find(
    ({ memberId, kind }) => memberId === jo.id && kind === 'flight_review',
  );
  await school.callOperation(dispatcher, 'saveCurrencyItem', {
    ...review,
    itemId: review.id,
    lastDate: school.getDate(-770),
  });
}

/** Flies two flights before the billing link is on. The second leaves at a tach reading below the first one's. */
export async function addUnsentFlights(school, { pilots, dispatcher, aircraftByRegistration }) {
  const aircraftId = aircraftByRegistration.N6158M.id;
  const bookFlight = (pilot, dayOffset) => {
    const interval = school.getInterval('09:00', '11:00', dayOffset);
    return runAt(school, interval.startAt - DAY_MS, () => school.addBooking(pilot, { aircraftId, ...interval }));
  };
  await completeFlight(school, dispatcher, await bookFlight(pilots[8], -39), 1);
  const { hobbs, tach } = await school.readRecord('aircraft', aircraftId);
  await school.completeFlight(await bookFlight(pilots[9], -38), {
    hobbsOut: hobbs,
    hobbsIn: sumHours([hobbs, 1.4]),
    tachOut: sumHours([tach, -10]),
    tachIn: sumHours([tach, -8.8]),
    isLowReadingConfirmed: true,
  });
}

/** Books two flights that are in progress and one that is overdue, with a booking behind it. Returns the flights' ids, to be checked out last. */
export async function addFlightsInProgress(school, { pilots, aircraftByRegistration }) {
  const { N734QD, N812DA, N29RT } = aircraftByRegistration;
  const slotStart = getSlotStart(Date.now(), school.organization.timezone);
  const flights = [
    [pilots[2], { aircraftId: N734QD.id, startAt: slotStart - HOUR_MS, endAt: slotStart + 3 * SLOT_MS }],
    [pilots[3], { aircraftId: N812DA.id, startAt: slotStart - 3 * SLOT_MS, endAt: slotStart, destination: 'Greeley' }],
    [
      pilots[5],
      {
        aircraftId: N29RT.id,
        startAt: slotStart - SLOT_MS,
        endAt: school.getInstant('15:00'),
        destination: 'Telluride',
      },
    ],
  ];
  const bookingIds = [];
  for (const [pilot, input] of flights) {
    bookingIds.push(await runAt(school, slotStart - 3 * DAY_MS, () => school.addBooking(pilot, input)));
  }
  const waitingFlight = { aircraftId: N812DA.id, startAt: slotStart + SLOT_MS, endAt: slotStart + 5 * SLOT_MS };
  await runAt(school, slotStart - 3 * DAY_MS, () => school.addBooking(pilots[10], waitingFlight));
  return bookingIds;
}

export async function addAirworthiness(school, { pilots, instructors, dispatcher, aircraftByRegistration }) {
  for (const { registration, hundredHourLeft, annualDays } of FLEET) {
    const { id: aircraftId, tach } = await school.readRecord('aircraft', aircraftByRegistration[registration].id);
    const saveInspection = (kind, fields) =>
      school.callOperation(dispatcher, 'saveInspection', {
        aircraftId,
        kind,
        ...INSPECTION_PRESETS[kind],
        isRequired: true,
        ...fields,
      });
    await saveInspection('annual', { lastDate: school.getDate(annualDays) });
    await saveInspection('hundred_hour', { lastInspectionHours: sumHours([tach, hundredHourLeft, -100]) });
    await saveInspection('transponder', { lastDate: school.getDate(annualDays - 150) });
  }

  const { N172SP, N734QD, N4521L, N6158M } = aircraftByRegistration;
  const vorCheck = { aircraftId: N734QD.id, kind: 'vor', ...INSPECTION_PRESETS.vor, isRequired: false };
  const { inspectionId } = await school.callOperation(dispatcher, 'saveInspection', {
    ...vorCheck,
    lastDate: school.getDate(-40),
  });
  await school.callOperation(dispatcher, 'saveInspection', {
    ...vorCheck,
    inspectionId,
    lastDate: school.getDate(-12),
    isNewSignOff: true,
  });
  const reportSquawk = (member, aircraft, fields) =>
    school.callOperation(member, 'reportSquawk', { aircraftId: aircraft.id, ...fields });
  await reportSquawk(pilots[1], N4521L, { description: 'COM 2 display flickers after about an hour.' });
  await reportSquawk(instructors[1], N6158M, {
    description: 'Left magneto drops 300 rpm on run-up.',
    isGrounding: true,
  });
  const { squawkId } = await reportSquawk(pilots[4], N172SP, { description: 'Right sun visor is loose.' });
  await school.callOperation(dispatcher, 'updateSquawk', { squawkId, state: 'deferred', note: 'Part is on order.' });
}
