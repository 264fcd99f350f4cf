import { STAFF_ROLES } from '@ramplight/domain';
import { dismissHobbsGapSchema } from '@ramplight/domain/schemas';
import { pick, without } from 'es-toolkit';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = dismissHobbsGapSchema;
export const allowedRoles = STAFF_ROLES;

/** Accepts Hobbs time that no flight accounts for, such as a maintenance run. It stays in the aircraft's history. */
export function dismissHobbsGap(context, { aircraftId, gapId }) {
  return commitRequest(context, async (transactionContext) => {
    const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
    const gap = aircraft.hobbsGaps.find(({ id }) => id === gapId);
    if (gap) {
      await writeAircraftChange(transactionContext, {
        before: aircraft,
        after: { ...aircraft, hobbsGaps: without(aircraft.hobbsGaps, gap) },
        event: { kind: 'gap_dismissed', details: pick(gap, ['from', 'to']) },
      });
    }
    return { aircraftId };
  });
}
