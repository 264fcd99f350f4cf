import { defineOperation } from './operations';

/** Returns the totals and lists of a date range. */
export const getReport = defineOperation('getReport', { isBulk: true });

/** Returns { entries, totalCount } for the figure that `filter` names. */
export const listReportEntries = defineOperation('listReportEntries', { isBulk: true });

/** Returns a list of the report, or a figure's entries, as { fileName, text, rowCount }. */
export const exportReport = defineOperation('exportReport', { isBulk: true });
