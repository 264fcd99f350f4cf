import {
  DATA_FORMAT_VERSION,
  getHobbsTime,
  getLandingClassKey,
  getStudentTotals,
  indexById,
  isHoldingSlots,
  LANDING_KINDS,
  listRosterProfiles,
  sumHours,
} from '@ramplight/domain';
import { noop, uniq } from 'es-toolkit';
import { expectDaySummariesToMatch } from '../../../test/bookingInvariants.js';
import { loadFormat1School } from '../../../test/loadDocuments.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { setUpServices } from '../../../test/scenario.js';
import { getCollection, getOrganizationRef } from '../../firestore/records.js';
import { migrateOrganizations } from '../migrateOrganizations.js';

const services = setUpServices();
let school;

beforeEach(async () => {
  ({ school } = await loadFormat1School(services));
});

const runMigration = () => migrateOrganizations(school.context, noop);

async function findStoppedDelivery() {
  return (await school.listRecords('billingDeliveries')).find(({ state }) => state === 'stopped');
}

it('raises the format version', async () => {
  await runMigration();

  expect((await school.loadContext()).organization.formatVersion).toBe(DATA_FORMAT_VERSION);
});

it('changes nothing when its steps run again after an interruption', async () => {
  await runMigration();
  const documents = await readAllDocuments(school);
  await getOrganizationRef(school.context).update({ formatVersion: 1 });

  await runMigration();

  expect(await readAllDocuments(school)).toEqual(documents);
});

it("copies an open flight's due time to its aircraft", async () => {
  await runMigration();

  expect(await school.listRecords('aircraft')).toContainEqual(
    expect.objectContaining({ openFlightDueAt: school.getInstant('10:00', 0) }),
  );
});

it.each([
  [1, false],
  [2, true],
])('marks a refused delivery with %i attempts as possibly charged: %s', async (attemptCount, expected) => {
  await getCollection(school.context, 'billingDeliveries')
    .doc((await findStoppedDelivery()).id)
    .update({ attemptCount });

  await runMigration();

  expect(await findStoppedDelivery()).toMatchObject({ hasUnansweredAttempt: expected });
});

it('puts the active members on the roster', async () => {
  await runMigration();

  const activeProfiles = (await school.listRecords('memberProfiles')).filter(({ active }) => active);
  expect(indexById(listRosterProfiles(await school.listRecords('roster')))).toEqual(indexById(activeProfiles));
});

it('summarizes the stored bookings', async () => {
  await runMigration();

  await expectDaySummariesToMatch(school, (await school.listRecords('bookings')).filter(isHoldingSlots));
});

it('dates the deliveries that are not sent', async () => {
  await runMigration();

  expect((await findStoppedDelivery()).flightDate).toMatch(/^2027-03-/);
});

describe('stored landings', () => {
  async function listLandings() {
    return (await school.listRecords('currencyItems')).filter(({ kind }) => LANDING_KINDS.includes(kind));
  }

  it('all remain', async () => {
    const describeLandings = async () =>
      (await listLandings())
        .map(({ memberId, kind, lastDate, count }) => [memberId, kind, lastDate, count].join())
        .sort();
    const landings = await describeLandings();

    await runMigration();

    expect(await describeLandings()).toEqual(landings);
  });

  it('no longer name a booking', async () => {
    await runMigration();

    const bookingIds = (await school.listRecords('bookings')).map(({ id }) => id);
    expect(JSON.stringify(await school.listRecords('currencyItems'))).not.toMatch(
      new RegExp(['bookingId', ...bookingIds].join('|')),
    );
  });

  it('take the class that their aircraft got before the migration, and never count as tailwheel', async () => {
    const aircraft = (await school.listRecords('aircraft')).map(({ id }) => ({
      aircraftId: id,
      aircraftClass: 'amel',
      hasTailwheel: true,
    }));
    await school.callOperation(school.admin, 'setAircraftClasses', { aircraft });

    await runMigration();

    const flownLandings = (await listLandings()).filter(({ isFromFlight }) => isFromFlight);
    expect(uniq(flownLandings.map(getLandingClassKey))).toEqual(['amel']);
  });
});

it('counts stored flights as recent experience', async () => {
  await runMigration();

  const { currency } = (await school.listRecords('memberProfiles')).find(({ role }) => role === 'student');
  expect(currency.flownTypes).toEqual([{ aircraftType: 'Cessna 172', date: '2027-03-08' }]);
});

it("fills the students' totals from their stored flights", async () => {
  const flights = (await school.listRecords('bookings')).filter(({ status }) => status === 'completed');

  await runMigration();

  const totals = (await school.listRecords('studentRecords')).map((record) => getStudentTotals(record, new Map()));
  expect(flights).not.toEqual([]);
  expect(sumHours(totals.flatMap(({ dualHours, soloHours }) => [dualHours, soloHours]))).toBe(
    sumHours(flights.map(getHobbsTime)),
  );
});
