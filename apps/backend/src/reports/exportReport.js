import {
  ADMIN_ROLES,
  CANCEL_REASON_LABELS,
  describeOutcome,
  formatTime,
  getFlightInstructionTime,
  getGroundTime,
  getHobbsTime,
  getLocalDate,
  isWaivedEntry,
} from '@ramplight/domain';
import { exportReportSchema } from '@ramplight/domain/schemas';
import { kebabCase, round } from 'es-toolkit';
import { formatCsv } from '../export/formatCsv.js';
import { getReport } from './getReport.js';
import { addEntryNames, readReportEntries } from './reportEntries.js';

export const inputSchema = exportReportSchema;
export const allowedRoles = ADMIN_ROLES;

const getField = (field) => (row) => row[field];

const LIST_COLUMNS = {
  aircraft: {
    Aircraft: getField('name'),
    Simulator: ({ isSimulator }) => (isSimulator ? 'Yes' : 'No'),
    'Hobbs time': getField('hours'),
    'Opening hours booked (%)': ({ bookedShare }) => round(bookedShare * 100, 1),
  },
  instructors: {
    Instructor: getField('name'),
    Lessons: getField('lessonCount'),
    'Flight instruction': getField('flightHours'),
    'Ground instruction': getField('groundHours'),
    Total: getField('hours'),
  },
  people: {
    Name: getField('name'),
    'Late cancellations': getField('lateCancelCount'),
    'Late reschedules': getField('lateRescheduleCount'),
    'No-shows': getField('noShowCount'),
    Waived: getField('waivedCount'),
  },
  reasons: { Reason: getField('name'), Cancellations: getField('count') },
};

function buildEntryColumns(timeZone) {
  const ifCompleted = (getHours) => (entry) => (entry.status === 'completed' ? getHours(entry) : null);
  return {
    Date: ({ startAt }) => getLocalDate(startAt, timeZone),
    Start: ({ startAt }) => formatTime(startAt, timeZone),
    Pilot: getField('pilotName'),
    Instructor: getField('instructorName'),
    Aircraft: getField('registration'),
    Outcome: describeOutcome,
    Reason: ({ cancelReason }) => CANCEL_REASON_LABELS[cancelReason],
    Waived: (entry) => (isWaivedEntry(entry) ? 'Yes' : null),
    'Hobbs time': ifCompleted(getHobbsTime),
    'Flight instruction': ifCompleted(getFlightInstructionTime),
    'Ground instruction': ifCompleted(getGroundTime),
  };
}

async function readList(context, { list, ...dateRange }) {
  if (typeof list === 'string') {
    return { name: list, columns: LIST_COLUMNS[list], rows: (await getReport(context, dateRange))[list] };
  }
  const { entries, aircraftById } = await readReportEntries(context, { ...dateRange, filter: list });
  return {
    name: kebabCase(list.figure),
    columns: buildEntryColumns(context.organization.timezone),
    rows: await addEntryNames(context, entries, aircraftById),
  };
}

/** Returns a list of the report, or the entries behind one of its figures, as CSV. */
export async function exportReport(context, input) {
  const { name, columns, rows } = await readList(context, input);
  const cells = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
  return {
    fileName: `${name}-${input.firstDate}-to-${input.lastDate}.csv`,
    text: formatCsv(Object.keys(columns), cells),
    rowCount: rows.length,
  };
}
