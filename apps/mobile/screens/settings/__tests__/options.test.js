import { getWeekdayIndex } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { openGridForTomorrow } from '../../../test/navigation';
import {
  addInstructor,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

let school, pilot;

beforeEach(async () => {
  ({ school, pilot } = await createSchoolWithPilot());
});

it('has no row for requests while bookings need no approval', async () => {
  await renderApp(school.admin);

  await pressText('More');

  await screen.findByText('Announcements');
  expect(screen.queryByText('Requests to approve')).toBeNull();
});

it('shows the error of the approval length after approval is turned off', async () => {
  await renderApp(school.admin);
  await openFromMore('Rules');
  await pressText('Approve bookings');
  await fillField('Only those longer than (hours)', '0');
  await pressText('Approve bookings');

  await pressLabel('Save rules');

  expect(await screen.findByLabelText(/^Only those longer than/)).toBeOnTheScreen();
});

it("offers no aircraft on the chosen instructor's day off", async () => {
  const instructor = await addInstructor(school);
  const workingHours = [{ weekday: getWeekdayIndex(school.getDate(2)), startMinute: 480, endMinute: 1020 }];
  await school.callOperation(instructor, 'saveWorkingHours', { memberId: instructor.id, workingHours });
  await renderApp(pilot);
  await openGridForTomorrow(school);

  await pressLabel(/^Instructor:/);
  await pressText('Dana Ortiz');

  expect(await screen.findByText('None free at 10:00')).toBeOnTheScreen();
});

it('marks a member without a medical among those who could check out alone', async () => {
  await school.addMember({ fullName: 'Hugh Mercer' });
  await renderApp(school.admin);
  await openFromMore('Rules');

  await pressText('Self check-out');

  expect(await screen.findByText('Not current')).toBeOnTheScreen();
});

it('says that the chosen instructor is busy at the searched time', async () => {
  const instructor = await addInstructor(school);
  await school.addBooking(await school.addPilot(), { aircraftId: null, instructorId: instructor.id });
  await renderApp(pilot);
  await openGridForTomorrow(school);

  await pressLabel(/^Instructor:/);
  await pressText('Dana Ortiz');

  expect(await screen.findByText('Dana is busy then')).toBeOnTheScreen();
});

it('says beside the button that a field further down is invalid', async () => {
  await renderApp(school.admin);
  await openFromMore('Rules');
  await fillField('Most of those on a weekend', '0');

  await pressLabel('Save rules');

  expect(await screen.findByText('Correct the field that is marked in red.')).toBeOnTheScreen();
});

it('lists first those who may already check out alone', async () => {
  const renter = await school.addMember({ fullName: 'Zoe Young' });
  await school.callOperation(school.admin, 'setSelfDispatch', {
    members: [{ memberId: renter.id, canSelfDispatch: true }],
  });
  await renderApp(school.admin);
  await openFromMore('Rules');

  await pressText('Self check-out');

  expect((await screen.findAllByText(/^(Maya Chen|Zoe Young)$/))[0]).toHaveTextContent('Zoe Young');
});
