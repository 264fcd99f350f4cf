import { indexById, listRosterProfiles } from '@ramplight/domain';
import { importCsv } from '../../../test/importCsv.js';
import { createScenario, setUpServices } from '../../../test/scenario.js';
import { getCollection } from '../../firestore/records.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

async function expectRosterToMatchProfiles() {
  const activeProfiles = (await school.listRecords('memberProfiles')).filter(({ active }) => active);
  expect(indexById(listRosterProfiles(await school.listRecords('roster')))).toEqual(indexById(activeProfiles));
}

it.each([
  [
    'a new name',
    () => school.callOperation(admin, 'updateMember', { ...pilot, memberId: pilot.id, fullName: 'Maya Lund' }),
  ],
  [
    'a deactivation',
    () => school.callOperation(admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false }),
  ],
  ['a hold', () => school.callOperation(admin, 'setHold', { memberId: pilot.id, reason: 'Unpaid' })],
  [
    'a lesson',
    async () =>
      school.completeFlight(await school.addBooking(pilot, { aircraftId, instructorId: instructor.id }), {
        dayLandingCount: 3,
      }),
  ],
  ['an import', () => importCsv(school, 'people', 'Name,E-mail\nOmar Farouk,omar@example.com')],
  [
    'a renamed type',
    async () => {
      await school.callOperation(admin, 'saveTeachingTypes', {
        memberId: instructor.id,
        teachingTypes: ['Cessna 172'],
      });
      await school.completeFlight(await school.addBooking(pilot, { aircraftId, instructorId: instructor.id }));
      await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { type: 'Skyhawk' } });
    },
  ],
])("equals the active members' profiles after %s", async (_, applyChange) => {
  await applyChange();

  await expectRosterToMatchProfiles();
});

it('gets its missing entries from the daily job', async () => {
  await school.services.firestore.recursiveDelete(getCollection(school.context, 'roster'));

  await school.runCurrencyJob();

  await expectRosterToMatchProfiles();
});
