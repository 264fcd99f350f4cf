import { formatDate } from '@ramplight/domain';
import { act, screen } from '@testing-library/react-native';
import { pressLabel, pressText, renderApp } from './renderApp';

export async function openGridForTomorrow(school) {
  await pressText('Book');
  await pressLabel(formatDate(school.getDate(1), 'EEEE, MMMM d'));
}

/** Presses the first Book block of the grid. */
export async function pressBookBlock() {
  await pressLabel((await screen.findAllByLabelText(/^Book [^,]+, \d/))[0].props.accessibilityLabel);
}

export async function openFromBoardMenu(title) {
  await pressLabel('Board menu');
  await pressText(title);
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
  await pressText(/^(Available|Maintenance|Inspection|Blocked|Flying)$/);
  await screen.findByText('Inspections');
}

export async function openNextBooking(member) {
  await renderApp(member);
  await pressText(/^Next flight/);
  await screen.findByText('History');
}

/** Opens a booking as its notification does. Returns the fake device. */
export async function openBooking(school, member, bookingId) {
  const device = await renderApp(member);
  await act(async () => device.emitNotificationPress({ type: 'booking', bookingId, orgId: school.id }));
  await screen.findByText('History');
  return device;
}
