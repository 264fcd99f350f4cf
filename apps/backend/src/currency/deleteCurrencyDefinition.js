import { ADMIN_ROLES, definitionIdSchema } from '@ramplight/domain';
import { getCollection } from '../firestore/records.js';

export const inputSchema = definitionIdSchema;
export const allowedRoles = ADMIN_ROLES;

/** Stops tracking an item. Members' entries stay stored, and no status or check refers to them. */
export async function deleteCurrencyDefinition(context, { definitionId }) {
  await getCollection(context, 'currencyDefinitions').doc(definitionId).delete();
  return { definitionId };
}
