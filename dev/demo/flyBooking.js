import { METERS, MINUTE_MS, sumHours } from '@ramplight/domain';

/** Runs `runOperations` with the school's clock at `instant`. */
export async function runAt(school, instant, runOperations) {
  school.now = instant;
  try {
    return await runOperations();
  } finally {
    school.now = null;
  }
}

/** `gapHours` is time on the meters that no flight accounts for. */
export async function checkOutAtStart(school, dispatcher, bookingId, gapHours = 0) {
  const booking = await school.readRecord('bookings', bookingId);
  const aircraft = await school.readRecord('aircraft', booking.aircraftId);
  const [hobbs, tach] = METERS.map((meter) => sumHours([aircraft[meter], gapHours]));
  await runAt(school, booking.startAt, () =>
    school.callOperation(dispatcher, 'checkOutBooking', { bookingId, hobbsOut: hobbs, tachOut: tach }),
  );
  return { booking, hobbs, tach };
}

/** Checks a past booking out and in at its own times. `variation` is any integer, and varies the readings. */
export async function completeFlight(school, dispatcher, bookingId, variation) {
  const { booking, hobbs, tach } = await checkOutAtStart(school, dispatcher, bookingId);
  const hobbsTime = 1.1 + (variation % 6) / 10;
  const readings = {
    hobbsIn: sumHours([hobbs, hobbsTime]),
    tachIn: sumHours([tach, hobbsTime, -0.2]),
    groundTime: 0.3 + (variation % 2) / 5,
    fuelGal: 9 + (variation % 5),
    dayLandingCount: 1 + (variation % 4),
  };
  await runAt(school, booking.endAt - 10 * MINUTE_MS, () =>
    school.callOperation(dispatcher, 'checkInBooking', { bookingId, ...readings }),
  );
}
