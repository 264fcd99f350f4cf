import { CANCEL_REASONS, canFly, DAY_MS, HOUR_MS } from '@ramplight/domain';
import { completeFlight, runAt } from './flyBooking.js';

const PAST_DAY_OFFSETS = [-33, -26, -19, -12, -6, -4, -2, -1];
const COMING_DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];
const START_TIMES = ['08:00', '10:30', '13:00', '15:30'];
const CONFLICT_CODES = [
  'slot_taken',
  'pilot_busy',
  'resource_unavailable',
  'briefing_not_free',
  'outside_working_hours',
  'type_not_taught',
];

/** Returns the drafts of one day. Strides through the fleet and roster vary them without random numbers. */
function listDrafts(school, { fleet, pilots, students, instructors }, dayOffset) {
  const dayNumber = dayOffset + 40;
  const bookedTenths = dayOffset < 0 ? 2 : Math.max(3, 7 - 2 * dayOffset);
  return START_TIMES.flatMap((startTime, timeIndex) =>
    fleet.map((aircraft, aircraftIndex) => {
      const variation = dayNumber * 5 + aircraftIndex * 3 + timeIndex * 7;
      const startAt = school.getInstant(startTime, dayOffset) + ((aircraftIndex % 3) * HOUR_MS) / 2;
      const isLesson =
        aircraft.requiresEndorsement || !canFly(aircraft) || (aircraftIndex + timeIndex + dayNumber) % 3 !== 0;
      const members = isLesson ? students : pilots;
      return {
        variation,
        isBooked: (variation + dayNumber * 2) % 10 < bookedTenths,
        member: members[variation % members.length],
        input: {
          aircraftId: aircraft.id,
          instructorId: isLesson ? instructors[(aircraftIndex + dayNumber) % instructors.length].id : null,
          startAt,
          endAt: startAt + 2 * HOUR_MS,
        },
      };
    }),
  ).filter(({ isBooked }) => isBooked);
}

/** Books a draft a few days ahead of its time. Returns null when its time or its instructor does not allow it. */
async function bookIfFree(school, { member, input, variation }) {
  try {
    const bookedAt = Math.min(Date.now(), input.startAt) - (2 + (variation % 4)) * DAY_MS;
    return await runAt(school, bookedAt, () => school.addBooking(member, input));
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

async function endBooking(school, dispatcher, bookingId, { member, input, variation }) {
  if (variation % 7 === 0) {
    const reason = CANCEL_REASONS[variation % 4];
    const cancelledAt = input.startAt - (variation % 3 === 0 ? 3 : 30) * HOUR_MS;
    await runAt(school, cancelledAt, () => school.callOperation(member, 'cancelBooking', { bookingId, reason }));
  } else if (variation % 23 === 0) {
    await runAt(school, input.startAt + HOUR_MS, () => school.callOperation(dispatcher, 'markNoShow', { bookingId }));
  } else {
    await completeFlight(school, dispatcher, bookingId, variation);
  }
}

/** Fills the past month, today and the coming week. Bookings that have ended are flown, cancelled or no-shows. */
export async function addSchedule(school, resources) {
  const drafts = [...PAST_DAY_OFFSETS, ...COMING_DAY_OFFSETS].flatMap((dayOffset) =>
    listDrafts(school, resources, dayOffset),
  );
  for (const draft of drafts) {
    const bookingId = await bookIfFree(school, draft);
    if (bookingId && draft.input.endAt <= Date.now()) {
      await endBooking(school, resources.dispatcher, bookingId, draft);
    }
  }
}
