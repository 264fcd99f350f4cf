import { defineOperation } from './operations';

const RECENT_IMPORT_COUNT = 20;

/** The latest import jobs, newest first. Admins only. */
export function getImportJobsQuery() {
  return { collectionPath: 'importJobs', order: ['createdAt', 'desc'], maxCount: RECENT_IMPORT_COUNT };
}

/** Reads a file. Returns { importJobId, rows } and the file's layout: its sheets, header row, columns and skipped rows. */
export const previewImport = defineOperation('previewImport', { isBulk: true });

/** Writes all rows or none. Returns { importedCount, memberIds }. */
export const commitImport = defineOperation('commitImport', { isBulk: true });

/** Returns every member as { fileName, text, rowCount }. */
export const exportMembers = defineOperation('exportMembers', { isBulk: true });

/** Returns the completed flights of a date range as { fileName, text, rowCount }. */
export const exportFlights = defineOperation('exportFlights', { isBulk: true });
