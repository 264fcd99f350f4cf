import { ADMIN_ROLES, CANCEL_REASON_LABELS, isSimulator, summarizeEntries } from '@ramplight/domain';
import { dateRangeSchema } from '@ramplight/domain/schemas';
import { findRecordsById } from '../firestore/records.js';
import { readReportEntries } from './reportEntries.js';

export const inputSchema = dateRangeSchema;
export const allowedRoles = ADMIN_ROLES;

/** Summarizes the bookings that start in a local date range. Each row of its lists has a `name`. */
export async function getReport(context, { firstDate, lastDate }) {
  const { entries, aircraftById } = await readReportEntries(context, { firstDate, lastDate });
  const report = summarizeEntries(entries, { firstDate, lastDate }, context.organization);
  const profilesById = await findRecordsById(
    context,
    'memberProfiles',
    [...report.instructors, ...report.people].map(({ id }) => id),
  );
  const addName = (row) => ({ ...row, name: profilesById.get(row.id).fullName });
  return {
    ...report,
    aircraft: report.aircraft.map((row) => ({
      ...row,
      name: aircraftById.get(row.id).registration,
      isSimulator: isSimulator(aircraftById.get(row.id)),
    })),
    instructors: report.instructors.map(addName),
    people: report.people.map(addName),
    reasons: report.reasons.map((row) => ({ ...row, name: CANCEL_REASON_LABELS[row.id] })),
  };
}
