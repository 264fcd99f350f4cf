import { DAY_MS, HOUR_MS } from '@ramplight/domain';
import { planReminders } from '../planReminders';

const now = Date.parse('2027-03-01T12:00Z');
const MEDICAL = { key: 'medical', kind: 'medical', label: 'Medical', expiresAt: '2027-04-10' };

function buildInput(fields) {
  return {
    now,
    preferences: null,
    bookings: [],
    currencyStatuses: [],
    aircraftById: new Map(),
    organization: { id: 'o1', timezone: 'America/New_York' },
    ...fields,
  };
}

function buildBooking(dayOffset, status = 'confirmed') {
  return { id: `b${dayOffset}`, status, startAt: now + dayOffset * DAY_MS, endAt: now + dayOffset * DAY_MS + HOUR_MS };
}

it('reminds at 09:00 local time 30 days before, 7 days before and on the expiry date', () => {
  const reminders = planReminders(buildInput({ currencyStatuses: [MEDICAL] }));

  expect(reminders.map(({ at }) => at)).toEqual(
    ['2027-03-11T14:00Z', '2027-04-03T13:00Z', '2027-04-10T13:00Z'].map(Date.parse),
  );
});

it('has no reminder for a cancelled booking', () => {
  expect(planReminders(buildInput({ bookings: [buildBooking(1, 'cancelled')] }))).toEqual([]);
});

it('leaves out the kind that the preferences turn off', () => {
  const reminders = planReminders(
    buildInput({ bookings: [buildBooking(1)], currencyStatuses: [MEDICAL], preferences: { currencyDevice: false } }),
  );

  expect(reminders.map(({ id }) => id)).toEqual(['booking:b1']);
});

it('names the time of day, which stays true when the reminder is late', () => {
  const booking = { ...buildBooking(1), aircraftId: 'a1', briefingMinutes: 30, debriefingMinutes: 0 };

  expect(planReminders(buildInput({ bookings: [booking] }))).toMatchObject([{ title: 'Your briefing is at 6:30 AM' }]);
});
