// The picker options for a booking's aircraft and instructor.

export const SOLO_OPTION = { value: null, label: 'None (solo)' };
export const GROUND_LESSON_OPTION = { value: null, label: 'None (ground lesson)' };

export function toAircraftOption({ id, registration, type }) {
  return { value: id, label: registration, detail: type };
}

export function toMemberOption({ id, fullName }) {
  return { value: id, label: fullName };
}
