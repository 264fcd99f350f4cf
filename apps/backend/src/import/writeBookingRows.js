import { indexById, isInstructor, takeFirstPart } from '@ramplight/domain';
import { buildNewBooking, writeBookingChanges } from '../bookings/writeBookingChange.js';
import { buildTooLargeError } from './readColumns.js';

/** Books each valid row as confirmed, with no briefing time and no notification. */
export async function writeBookingRows(transactionContext, rows, { members, timeZone }) {
  const fittingRowCount = takeFirstPart(rows, timeZone).length;
  if (fittingRowCount < rows.length) {
    throw buildTooLargeError(rows.length, fittingRowCount);
  }
  const membersById = indexById(members);
  const changes = rows.map(({ newId, draft, importKey }) => {
    const after = {
      ...buildNewBooking(transactionContext, { ...draft, id: newId }),
      importKey,
      isPilotInstructor: isInstructor(membersById.get(draft.memberId)),
    };
    return { before: null, after, event: { kind: 'imported' } };
  });
  await writeBookingChanges(transactionContext, changes);
}
