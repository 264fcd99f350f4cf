import { LANDING_KINDS } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { classifyLandings } from '../classifyLandings.js';
import { refreshOrganizationCurrency } from '../refreshOrganizationCurrency.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

async function flyAircraft(id, readings, input) {
  const bookingId = await school.addBooking(pilot, { aircraftId: id, ...input });
  await school.completeFlight(bookingId, { dayLandingCount: 3, ...readings });
  return bookingId;
}

async function readSummary(member = pilot) {
  return (await school.readRecord('memberProfiles', member.id)).currency;
}

async function listLandings() {
  return (await school.listRecords('currencyItems')).filter(({ kind }) => LANDING_KINDS.includes(kind));
}

function addSimulator() {
  return school.addAircraft({ registration: 'SIM1', type: 'Redbird', aircraftClass: 'simulator' });
}

describe('landings from a check-in', () => {
  it("take the aircraft's class and tailwheel", async () => {
    await flyAircraft((await school.addAircraft({ registration: 'N7AC', hasTailwheel: true })).id);

    expect((await readSummary()).landingEntries).toMatchObject([{ aircraftClass: 'asel', hasTailwheel: true }]);
  });

  it('keep their class through a correction after the aircraft has changed class', async () => {
    const bookingId = await flyAircraft(aircraftId);
    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { aircraftClass: 'ases' } });

    await school.callOperation(admin, 'correctReadings', {
      ...(await school.readRecord('bookings', bookingId)),
      bookingId,
      dayLandingCount: 2,
    });

    expect(await listLandings()).toMatchObject([{ aircraftClass: 'asel', count: 2 }]);
  });

  it('name neither their flight, nor its aircraft, people or time of day', async () => {
    const bookingId = await flyAircraft(aircraftId, {}, { instructorId: instructor.id });

    const [entry] = await listLandings();

    expect(JSON.stringify([entry, await readSummary()])).not.toMatch(
      new RegExp([bookingId, aircraftId, instructor.id, admin.id].join('|')),
    );
    expect(entry.createdAt).toBe(school.getInstant('00:00'));
  });

  it('get the class that an admin sets afterwards, and do not count as tailwheel', async () => {
    const { id } = await school.addAircraft({ registration: 'N7AC', aircraftClass: null });
    await flyAircraft(id);
    const before = await school.readRecord('aircraft', id);
    await school.callOperation(admin, 'setAircraftClasses', {
      aircraft: [{ aircraftId: id, aircraftClass: 'asel', hasTailwheel: true }],
    });

    await classifyLandings(school.context, {
      orgId: school.id,
      before,
      after: await school.readRecord('aircraft', id),
    });

    expect((await readSummary()).landingEntries).toMatchObject([{ aircraftClass: 'asel', hasTailwheel: false }]);
  });
});

it('keeps the landings of one class behind many newer ones of another', async () => {
  const addLandings = (aircraftClass, dayOffset) =>
    school.callOperation(pilot, 'saveCurrencyItem', {
      memberId: pilot.id,
      kind: 'day_landings',
      lastDate: school.getDate(dayOffset),
      count: 3,
      aircraftClass,
    });
  await addLandings('amel', -90);
  for (const dayOffset of range(-6, 0)) {
    await addLandings('asel', dayOffset);
  }

  expect((await readSummary()).landingEntries).toContainEqual(expect.objectContaining({ aircraftClass: 'amel' }));
});

it('does not replace a class that another admin has just set', async () => {
  const result = await school.callOperation(admin, 'setAircraftClasses', {
    aircraft: [{ aircraftId, aircraftClass: 'amel' }],
  });

  expect([result.changedCount, (await school.readRecord('aircraft', aircraftId)).aircraftClass]).toEqual([0, 'asel']);
});

describe('a simulator', () => {
  it('is checked out and in by Hobbs alone, and records no landings', async () => {
    const bookingId = await flyAircraft((await addSimulator()).id, { tachOut: null, tachIn: null, fuelGal: 5 });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      hobbsIn: 1201.5,
      tachIn: null,
      fuelGal: null,
      dayLandingCount: 0,
    });
    expect(await listLandings()).toEqual([]);
  });

  describe('during a weather closure', () => {
    let simulatorId, bookingId;

    beforeEach(async () => {
      simulatorId = (await addSimulator()).id;
      bookingId = await school.addBooking(pilot, { aircraftId: simulatorId });
      await school.callOperation(admin, 'closeForWeather', {
        ...school.getInterval('07:00', '19:00'),
        scope: 'all_flights',
        shouldBlock: true,
      });
    });

    it('can be booked', async () => {
      expect(
        await getErrorCode(
          school.addBooking(pilot, { aircraftId: simulatorId, ...school.getInterval('14:00', '15:00') }),
        ),
      ).toBeNull();
    });

    it('keeps its booking, which can be checked out', async () => {
      school.now = school.getInstant('10:00');

      expect(await getErrorCode(school.checkOut(bookingId))).toBeNull();
    });
  });

  it('is reported apart', async () => {
    const simulator = await addSimulator();
    await flyAircraft(simulator.id);

    expect(
      await school.callOperation(admin, 'getReport', { firstDate: '2027-03-01', lastDate: '2027-03-31' }),
    ).toMatchObject({ flightCount: 0, hobbsTime: 0, simulatorHours: 1.5 });
  });
});

describe('recent experience', () => {
  const bookSolo = (member, dayOffset) =>
    getErrorCode(school.addBooking(member, { aircraftId, ...school.getInterval('10:00', '12:00', dayOffset) }));

  beforeEach(() =>
    school.callOperation(admin, 'saveRecentExperienceRule', { aircraftType: 'Cessna 172', dayCount: 30 }),
  );

  it('blocks solo until a lesson in the type, and again when the days have run out', async () => {
    const codeBeforeLesson = await bookSolo(pilot, 2);

    await flyAircraft(aircraftId, {}, { instructorId: instructor.id });

    expect([codeBeforeLesson, await bookSolo(pilot, 31), await bookSolo(pilot, 32)]).toEqual([
      'not_eligible',
      null,
      'not_eligible',
    ]);
  });

  it('counts a lesson for its instructor too', async () => {
    await flyAircraft(aircraftId, {}, { instructorId: instructor.id });

    expect((await readSummary(instructor)).flownTypes).toEqual([
      { aircraftType: 'Cessna 172', date: school.getDate(1) },
    ]);
  });

  it('has reminders', async () => {
    await flyAircraft(aircraftId, {}, { instructorId: instructor.id });
    school.now = school.getInstant('07:00', 24);

    await refreshOrganizationCurrency(await school.loadContext());

    expect(await listNotifications(school, pilot)).toContainEqual(
      expect.objectContaining({ title: 'Cessna 172 recent experience expires in 7 days' }),
    );
  });
});

it("refuses a simulator with an airplane's type", async () => {
  expect(await getErrorCode(school.addAircraft({ registration: 'SIM1', aircraftClass: 'simulator' }))).toBe(
    'simulator_type_shared',
  );
});

it('gives earlier landings the class that an admin corrects', async () => {
  await flyAircraft(aircraftId);
  const before = await school.readRecord('aircraft', aircraftId);
  await school.callOperation(admin, 'updateAircraft', {
    aircraftId,
    changes: { aircraftClass: 'amel' },
    isClassCorrection: true,
  });

  await classifyLandings(school.context, {
    orgId: school.id,
    before,
    after: await school.readRecord('aircraft', aircraftId),
  });

  expect((await readSummary()).landingEntries).toMatchObject([{ aircraftClass: 'amel' }]);
});

it('dates the landings of a trip on its first day', async () => {
  await flyAircraft(aircraftId, {}, { startAt: school.getInstant('22:00'), endAt: school.getInstant('02:00', 2) });

  expect(await listLandings()).toMatchObject([{ lastDate: school.getDate(1) }]);
});
