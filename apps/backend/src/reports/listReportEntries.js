import { ADMIN_ROLES, LIMITS } from '@ramplight/domain';
import { listReportEntriesSchema } from '@ramplight/domain/schemas';
import { addEntryNames, readReportEntries } from './reportEntries.js';

export const inputSchema = listReportEntriesSchema;
export const allowedRoles = ADMIN_ROLES;

/** Returns the latest `entries` behind a figure of the report, and their `totalCount`. */
export async function listReportEntries(context, input) {
  const { entries, aircraftById } = await readReportEntries(context, input);
  return {
    entries: await addEntryNames(context, entries.slice(0, LIMITS.reportListLength), aircraftById),
    totalCount: entries.length,
  };
}
