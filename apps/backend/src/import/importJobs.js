import { getLocalDate } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

/** Reads the options for validateImportRows. */
export async function readValidationOptions(context) {
  const query = getCollection(context, 'members').select('fullName', 'email', 'billingAccountNo');
  return {
    existingMembers: await queryRecords(context, query),
    today: getLocalDate(context.now, context.organization.timezone),
  };
}

/** Returns the `errors` of an ImportJob: row numbers and codes, and no personal data. */
export function summarizeRowErrors(rows) {
  return rows
    .filter(({ errorCodes }) => errorCodes.length > 0)
    .map(({ rowNumber, errorCodes }) => ({ rowNumber, errorCodes }));
}
