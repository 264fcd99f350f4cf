import { INSTRUCTOR_AND_STAFF_ROLES, saveWorkingHoursSchema } from '@ramplight/domain';
import { assertCanManageUnavailability } from '../availability/assertCanManageUnavailability.js';
import { editInstructor } from './editInstructor.js';

export const inputSchema = saveWorkingHoursSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function saveWorkingHours(context, input) {
  assertCanManageUnavailability(context.member, input);
  return editInstructor(context, input, inputSchema);
}
