import { assertCanBookFor, DomainError, isSameAircraftType, ROLES } from '@ramplight/domain';
import { createBookingSchema } from '@ramplight/domain/schemas';
import { sortBy } from 'es-toolkit';
import { getCollection, queryRecords } from '../firestore/records.js';
import { insertBooking } from './placeBooking.js';
import { buildNewBooking } from './writeBookingChange.js';

export const inputSchema = createBookingSchema;
export const allowedRoles = ROLES;

async function listCandidateAircraftIds(context, { aircraftId, aircraftType }) {
  if (!aircraftType) {
    return [aircraftId];
  }
  const fleet = await queryRecords(context, getCollection(context, 'aircraft').where('status', '==', 'available'));
  const candidates = fleet.filter((aircraft) => isSameAircraftType(aircraft.type, aircraftType));
  if (candidates.length === 0) {
    throw new DomainError('not_found', 'No available aircraft has the type', { aircraftType });
  }
  return sortBy(candidates, [({ id }) => (id === aircraftId ? 0 : 1), 'registration']).map(({ id }) => id);
}

function canOtherAircraftSucceed(error) {
  return error.code === 'not_eligible' || error.details?.resource === 'aircraft';
}

/** Books the aircraft, or the first free one of `aircraftType`. The request id becomes the booking id. */
export async function createBooking(context, input) {
  const draft = { ...input, id: context.requestId, memberId: input.memberId ?? context.member.id };
  assertCanBookFor(context.member, draft);

  let firstError;
  for (const aircraftId of await listCandidateAircraftIds(context, input)) {
    try {
      return await insertBooking(context, buildNewBooking(context, { ...draft, aircraftId }));
    } catch (error) {
      if (!canOtherAircraftSucceed(error)) {
        throw error;
      }
      firstError ??= error;
    }
  }
  throw firstError;
}
