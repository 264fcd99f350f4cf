import { screen } from '@testing-library/react-native';
import { openAircraftDetail, openGridForTomorrow, pressBookBlock } from '../../../test/navigation';
import {
  addInstructor,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';
import { saveOwnItem } from '../../../test/schoolData';

let school, aircraft, pilot, instructor;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
  instructor = await addInstructor(school);
});

function addStudent() {
  return school.addPilot({ role: 'student', fullName: 'Lee Kim', password: PASSWORD });
}

function endorseMember(member) {
  return school.callOperation(instructor, 'recordEndorsement', {
    memberId: member.id,
    aircraftType: aircraft.type,
    date: school.getDate(),
  });
}

async function openCurrency(member) {
  await renderApp(member);
  await pressText('Currency');
}

it('refuses a lesson with an instructor who is not current', async () => {
  await saveOwnItem(school, instructor, { kind: 'medical', medicalClass: 'third', expiresAt: school.getDate(-1) });
  await school.addPilot({ role: 'instructor', fullName: 'Kai Moore' });
  await renderApp(await addStudent());
  await openGridForTomorrow(school);
  await pressBookBlock();
  await pressLabel(/^Instructor:/);
  await pressText('Dana Ortiz');
  expect(await screen.findByLabelText('Choose another instructor')).toBeDisabled();
});

it('offers a current instructor instead', async () => {
  await saveOwnItem(school, instructor, { kind: 'medical', medicalClass: 'third', expiresAt: school.getDate(-1) });
  await school.addPilot({ role: 'instructor', fullName: 'Kai Moore' });
  await renderApp(await addStudent());
  await openGridForTomorrow(school);
  await pressBookBlock();
  await pressLabel(/^Instructor:/);
  await pressText('Dana Ortiz');

  await pressLabel('Switch to Kai Moore, free at this time');

  expect(await screen.findByLabelText('Book flight')).toBeEnabled();
});

it('lets an admin require recent experience in a type', async () => {
  await renderApp(school.admin);
  await openFromMore('Currency items');

  await pressLabel('Cessna 172: No rule');
  await fillField('Within (days)', '60');
  await pressLabel('Save');

  expect(await screen.findByLabelText('Cessna 172: Within 60 days')).toBeOnTheScreen();
});

it('lists the items that wait for verification', async () => {
  await renderApp(instructor);
  await openFromMore('Items to verify');

  await pressLabel('Verify Maya Chen: Medical');
  await pressLabel('Verify Maya Chen: Flight review');

  expect(await screen.findByText('Everything is verified')).toBeOnTheScreen();
});

it('asks before an expired medical replaces a valid one', async () => {
  await openCurrency(pilot);
  await pressLabel('Add an item');
  await pressText('Medical');

  await pressLabel(/^Valid through/);
  await pressLabel('Previous year');
  await pressLabel(/ 15, \d{4}$/);

  expect(await screen.findByLabelText('Confirm the replacement first')).toBeDisabled();
});

/** Opens the revocation of the endorsement of a student who has a solo booking. */
async function openRevocation() {
  const student = await addStudent();
  await endorseMember(student);
  await school.addBooking(student, { aircraftId: aircraft.id });
  await renderApp(instructor);
  await openFromMore('Students and pilots');
  await pressText('Lee Kim');
  await pressText('Cessna 172 endorsement');
  await pressLabel('Revoke');
}

it('lists the solo bookings before a revocation', async () => {
  await openRevocation();

  await pressLabel('Revoke endorsement');

  expect(await screen.findByText('This affects 1 booking')).toBeOnTheScreen();
});

it('keeps a revoked endorsement on the record', async () => {
  await openRevocation();

  await pressLabel('Revoke endorsement');
  await pressLabel('Keep them and revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByText('No solo endorsement yet')).toBeNull();
});

it("shows an endorsement's expiry", async () => {
  const student = await addStudent();
  await endorseMember(student);
  await openCurrency(student);

  await pressText('Cessna 172 endorsement');

  expect(await screen.findByText(/^Dated .* · Through /)).toBeOnTheScreen();
});

it('names a deactivated author as a former instructor', async () => {
  const student = await addStudent();
  await endorseMember(student);
  await school.callOperation(school.admin, 'updateMember', { ...instructor, memberId: instructor.id, active: false });
  await openCurrency(student);

  await pressText('Cessna 172 endorsement');

  expect(await screen.findAllByText('Recorded by a former instructor')).not.toEqual([]);
});

it('lists who loses an aircraft that gets the type of another', async () => {
  await endorseMember(await addStudent());
  await openAircraftDetail(school.admin);
  await school.addAircraft({ registration: 'N29RT', type: 'Cessna 182' });
  await pressLabel('Edit aircraft');

  await pressText('Cessna 182');

  expect(await screen.findByText('1 person will need a new endorsement for N172SP')).toBeOnTheScreen();
  expect(screen.getByText('Lee Kim')).toBeOnTheScreen();
});

it('offers no Edit once an item is staff-only', async () => {
  const definition = { label: 'Insurance', validity: 'date', entryRole: 'member', blocksSolo: false };
  const { definitionId } = await school.callOperation(school.admin, 'saveCurrencyDefinition', definition);
  await saveOwnItem(school, pilot, { kind: 'custom', definitionId, expiresAt: school.getDate(100) });
  await school.callOperation(school.admin, 'saveCurrencyDefinition', {
    ...definition,
    definitionId,
    entryRole: 'staff',
  });
  await openCurrency(pilot);

  await pressText('Insurance');

  await screen.findByText('The front desk records this item.');
  expect(screen.queryByLabelText('Edit')).toBeNull();
});

it('drops a reminder from Home once its item is renewed', async () => {
  const saveMedical = (dayOffset) =>
    saveOwnItem(school, pilot, { kind: 'medical', medicalClass: 'third', expiresAt: school.getDate(dayOffset) });
  await saveMedical(0);
  await school.runCurrencyJob();
  await renderApp(pilot);
  await screen.findByLabelText('Notifications, 1 unread');

  await saveMedical(400);

  expect(await screen.findByLabelText('Notifications, 0 unread')).toBeOnTheScreen();
});
