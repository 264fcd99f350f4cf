import { STAFF_ROLES } from '@ramplight/domain';
import { saveTeachingTypesSchema } from '@ramplight/domain/schemas';
import { editInstructor } from './editInstructor.js';

export const inputSchema = saveTeachingTypesSchema;
export const allowedRoles = STAFF_ROLES;

export function saveTeachingTypes(context, input) {
  return editInstructor(context, input, inputSchema);
}
