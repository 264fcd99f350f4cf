import { INSTRUCTOR_AND_STAFF_ROLES } from '@ramplight/domain';
import { saveWorkingHoursSchema } from '@ramplight/domain/schemas';
import { assertCanManageUnavailability } from '../availability/assertCanManageUnavailability.js';
import { editInstructor } from './editInstructor.js';

export const inputSchema = saveWorkingHoursSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function saveWorkingHours(context, input) {
  assertCanManageUnavailability(context.member, input);
  return editInstructor(context, input, inputSchema);
}
