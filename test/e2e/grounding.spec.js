import { range } from 'es-toolkit';
import { expect, test, waitForEmail } from './fixtures.js';

test('after a grounding squawk and the return date, one tap moves 6 bookings and notifies their pilots', async ({
  app,
  school,
  aircraft,
  dispatcher,
}) => {
  const spareAircraft = await school.addAircraft({ registration: 'N734QD' });
  const pilots = [];
  for (const dayOffset of range(1, 7)) {
    const pilot = await school.addPilot({ fullName: `Pilot ${dayOffset}` });
    await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '12:00', dayOffset) });
    pilots.push(pilot);
  }
  await app.signIn(dispatcher);
  await app.tapTab('Aircraft');
  await app.tapButton(/^N172SP/);
  await app.tapButton('Report a squawk');
  await app.fillField('What is wrong?', 'Nose strut is flat');
  await app.toggleSwitch(/^Ground the aircraft/);
  await app.tapButton('Save squawk');

  await app.tapButton(/^In a week/);
  await app.tapButton('Move 6 bookings');

  await expect(app.getText('6 bookings moved')).toBeVisible();
  expect((await school.listRecords('bookings')).map(({ aircraftId }) => aircraftId)).toEqual(
    Array(6).fill(spareAircraft.id),
  );
  for (const pilot of pilots) {
    expect((await waitForEmail(pilot.email, /^Aircraft changed$/)).text).toContain('N734QD');
  }
});
