import { READING_FIELDS } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { createScenario, setUpServices } from '../../../test/scenario.js';

const READINGS = {
  hobbsOut: 1200,
  tachOut: 980,
  hobbsIn: 1201.5,
  tachIn: 981.2,
  fuelGal: 12.5,
  instructorTime: 1.8,
  groundTime: 0.3,
  dayLandingCount: 2,
  nightLandingCount: 1,
};

const services = setUpServices();
let school, admin, bookingId;

beforeEach(async () => {
  const scenario = await createScenario(services);
  ({ school, admin } = scenario);
  bookingId = await school.addBooking(scenario.pilot, {
    aircraftId: scenario.aircraftId,
    instructorId: scenario.instructor.id,
  });
  await school.checkOut(bookingId);
  school.now = school.getInstant('12:00');
});

async function readReadings() {
  return pick(await school.readRecord('bookings', bookingId), READING_FIELDS);
}

it('stores every reading of a check-in', async () => {
  await school.checkIn(bookingId, READINGS);

  expect(await readReadings()).toEqual(READINGS);
});

it('stores no fuel when none is entered', async () => {
  await school.checkIn(bookingId);

  expect(await readReadings()).toMatchObject({ fuelGal: null });
});

it('corrects the fuel and keeps the other readings', async () => {
  await school.checkIn(bookingId, READINGS);

  await school.callOperation(admin, 'correctReadings', { bookingId, ...READINGS, fuelGal: 21.5 });

  expect(await readReadings()).toEqual({ ...READINGS, fuelGal: 21.5 });
});
