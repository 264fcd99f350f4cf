import { ROLES } from '@ramplight/domain';
import { reportSquawkSchema } from '@ramplight/domain/schemas';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertSquawkAllowed, writeNewSquawk } from './writeNewSquawk.js';

export const inputSchema = reportSquawkSchema;
export const allowedRoles = ROLES;

export function reportSquawk(context, input) {
  assertSquawkAllowed(context.member, input);
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', input.aircraftId);
    await writeAircraftChange(transactionContext, {
      before: aircraft,
      after: await writeNewSquawk(transactionContext, aircraft, input),
    });
    return { squawkId: transactionContext.requestId };
  });
}
