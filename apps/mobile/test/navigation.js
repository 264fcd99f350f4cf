import { formatDate } from '@ramplight/domain';
import { screen } from '@testing-library/react-native';
import { pressLabel, pressText, renderApp } from './renderApp';

export async function openGridForTomorrow(school) {
  await pressText('Book');
  await pressLabel(formatDate(school.getDate(1), 'EEEE, MMMM d'));
}

/** Returns the block of the default pilot's booking. */
export async function openBoardForTomorrow(staffMember) {
  await renderApp(staffMember);
  await pressLabel('Next day');
  return screen.findByLabelText(/^Maya Chen, N172SP/);
}

export async function openAircraftDetail(staffMember) {
  await renderApp(staffMember);
  await pressText('Aircraft');
  await pressText(/^(Available|Maintenance)$/);
  await screen.findByText('Inspections');
}
