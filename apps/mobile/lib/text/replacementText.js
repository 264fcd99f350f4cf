/** Returns the picker option for an aircraft or instructor id. `field` is aircraftId or instructorId. */
export function buildReplacementOption(field, id, { aircraftById, profilesById }) {
  if (field === 'instructorId') {
    return { value: id, label: profilesById.get(id).fullName };
  }
  const { registration, type } = aircraftById.get(id);
  return { value: id, label: registration, detail: type };
}
