import { INSPECTION_PRESETS } from '@ramplight/domain';
import { addBookingFromNow } from './renderApp';

export function recordInspection(school, aircraft, kind, fields) {
  return school.callOperation(school.admin, 'saveInspection', {
    aircraftId: aircraft.id,
    kind,
    ...INSPECTION_PRESETS[kind],
    isRequired: true,
    ...fields,
  });
}

export function updateRules(school, rules) {
  return school.callOperation(school.admin, 'updateOrganization', { ...school.organization, ...rules });
}

/** Returns the id of a two-hour flight that began `hourOffset` hours from the current slot and is still out. */
export async function addOpenFlight(school, member, input) {
  const bookingId = await addBookingFromNow(school, member, input);
  await school.checkOut(bookingId);
  return bookingId;
}

/** Returns the id of a completed two-hour flight. */
export async function addCompletedFlight(school, member, input, readings) {
  const bookingId = await addBookingFromNow(school, member, input);
  await school.completeFlight(bookingId, readings);
  return bookingId;
}

export function saveOwnItem(school, member, item) {
  return school.callOperation(member, 'saveCurrencyItem', { memberId: member.id, ...item });
}
