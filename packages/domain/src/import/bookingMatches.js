import { compact, uniq } from 'es-toolkit';
import { getRegistrationKey } from '../aircraft/identity.js';
import { listMembersNamed } from './rowChecks.js';

// Each function returns { id } or { error }, where a null id means that the row has no aircraft or instructor. An id
// that the admin has set on the row wins over its text.

function matchOne(candidates, field, value) {
  const members = uniq(compact(candidates));
  return members.length === 1
    ? { id: members[0].id }
    : { error: { code: members.length > 1 ? 'ambiguous_person' : 'unknown_person', field, value } };
}

function checkChoice(id, recordsById, field) {
  return id === null || recordsById.has(id) ? { id } : { error: { code: 'choice_removed', field, value: id } };
}

/** An identifier decides among nameMatches. One that points at someone else than the name does decides nothing. */
export function matchPilot({ memberId, pilotName, pilotEmail, pilotAccountNo }, { memberIndex, recordLookup }) {
  if (memberId) {
    return checkChoice(memberId, recordLookup.profilesById, 'memberId');
  }
  const value = pilotName ?? pilotEmail ?? pilotAccountNo;
  const owners = compact([
    memberIndex.email.get(pilotEmail ?? pilotName?.toLowerCase()),
    memberIndex.billingAccountNo.get(pilotAccountNo ?? pilotName),
  ]);
  const nameMatches = listMembersNamed(memberIndex, pilotName);
  const isOwnerNamed = owners.some((owner) => nameMatches.includes(owner));
  return value
    ? matchOne(isOwnerNamed ? owners : [...owners, ...nameMatches], 'memberId', value)
    : { error: { code: 'missing_value', field: 'memberId', value } };
}

export function matchInstructor({ instructorId, instructorName }, { memberIndex, recordLookup: { instructorsById } }) {
  if (instructorId !== undefined || !instructorName) {
    return checkChoice(instructorId ?? null, instructorsById, 'instructorId');
  }
  const members = [
    memberIndex.email.get(instructorName.toLowerCase()),
    ...listMembersNamed(memberIndex, instructorName),
  ];
  return matchOne(
    members.filter((member) => instructorsById.has(member?.id)),
    'instructorId',
    instructorName,
  );
}

/** A cell such as "N172SP Cessna 172" holds the registration as one of its words. */
export function matchAircraft({ aircraftId, registration }, { aircraftByKey, recordLookup }) {
  if (aircraftId !== undefined || !registration) {
    return checkChoice(aircraftId ?? null, recordLookup.aircraftById, 'aircraftId');
  }
  const matches = uniq(
    compact(
      [registration, ...registration.split(/[\s(),/]+/)].map((text) => aircraftByKey.get(getRegistrationKey(text))),
    ),
  );
  return matches.length === 1
    ? { id: matches[0].id }
    : { error: { code: 'unknown_aircraft', field: 'aircraftId', value: registration } };
}
