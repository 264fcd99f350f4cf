import { DEFAULT_PREFERENCES } from '@ramplight/domain';
import { listEmails } from '@ramplight/fakes/clients';
import { mapValues } from 'es-toolkit';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { getCollection } from '../../firestore/records.js';
import { sendNotificationEmail } from '../../notifications/sendNotificationEmail.js';
import { alertOverdueFlights } from '../alertOverdueFlights.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

describe('an overdue flight', () => {
  let bookingId;

  async function runJobAt(wallTime) {
    school.now = school.getInstant(wallTime, 0);
    await alertOverdueFlights(school.context);
  }

  async function countAlerts(member) {
    return (await listNotifications(school, member)).filter(({ title }) => title === 'N172SP is overdue').length;
  }

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, {
      aircraftId,
      instructorId: instructor.id,
      destination: 'Sedona',
      ...school.getInterval('09:00', '11:00', 0),
    });
    await school.checkOut(bookingId);
  });

  it('alerts nobody before 30 minutes', async () => {
    await runJobAt('11:29');

    expect(await countAlerts(admin)).toBe(0);
  });

  it('alerts the pilot, the instructor and staff once, even after missed runs', async () => {
    await runJobAt('14:00');
    await runJobAt('14:05');

    expect(await Promise.all([pilot, instructor, admin].map(countAlerts))).toEqual([1, 1, 1]);
  });

  it('alerts again when it is overdue after an extension', async () => {
    await runJobAt('11:30');
    await school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant('12:00', 0) });

    await runJobAt('12:30');

    expect(await countAlerts(admin)).toBe(2);
  });

  it('is e-mailed with its destination, whatever the preferences', async () => {
    await getCollection(school.context, 'preferences')
      .doc(admin.id)
      .set(mapValues(DEFAULT_PREFERENCES, () => false));
    await runJobAt('11:30');

    await sendNotificationEmail(school.context, {
      orgId: school.id,
      notificationId: (await listNotifications(school, admin))[0].id,
    });

    expect((await listEmails(admin.email))[0].text).toContain('Destination: Sedona.');
  });

  it('can be extended through a weather closure', async () => {
    await school.callOperation(admin, 'closeForWeather', {
      ...school.getInterval('10:00', '19:00', 0),
      scope: 'all_flights',
      shouldBlock: true,
    });

    expect(
      await getErrorCode(
        school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant('15:00', 0) }),
      ),
    ).toBeNull();
  });
});
