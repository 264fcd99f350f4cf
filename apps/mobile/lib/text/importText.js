import {
  AIRCRAFT_CLASS_LABELS,
  formatDate,
  formatDecimal,
  formatTimeRange,
  getLocalDate,
  IMPORT_FIELD_LABELS,
  LIMITS,
} from '@ramplight/domain';
import { AIRCRAFT_STATUS_LABELS } from './aircraftText';
import { formatAircraftName } from './bookingText';
import { formatCount, joinParts, ROLE_LABELS, toOptions } from './commonText';

/** In the order in which a school imports them: endorsements name aircraft types, and bookings name both. */
export const IMPORT_KIND_TEXTS = {
  aircraft: {
    label: 'Aircraft',
    nouns: ['aircraft', 'aircraft'],
    icon: 'airplane',
    summary: 'Registrations, meters and inspections',
    introduction:
      'One row an aircraft, with its registration, type, Hobbs and tach. Add the class, the rate code and the last inspections if you have them.',
    outcome: 'They can be booked now.',
    templateFields: [
      'registration',
      'type',
      'aircraftClass',
      'rateCode',
      'hobbs',
      'tach',
      'annualDate',
      'hundredHourTach',
      'transponderDate',
      'staticDate',
      'eltDate',
    ],
  },
  people: {
    label: 'People',
    nouns: ['person', 'people'],
    icon: 'account-group',
    summary: 'Pilots, students and instructors',
    introduction:
      'An export from your old scheduler, accounting software or contacts works. Include medicals, flight reviews and endorsements, and pilots can book solo on day one.',
    outcome: 'Staff can book for them now. Nobody has been e-mailed yet.',
    templateFields: [
      'fullName',
      'email',
      'phone',
      'role',
      'billingAccountNo',
      'active',
      'medicalClass',
      'medicalExpiresAt',
      'flightReviewLastDate',
      'endorsedTypes',
      'endorsementDate',
    ],
  },
  bookings: {
    label: 'Bookings',
    nouns: ['booking', 'bookings'],
    icon: 'calendar-month-outline',
    summary: 'Everything that is still to be flown',
    introduction:
      'Import aircraft and people first, then the schedule from your old system. Past and cancelled bookings are left out for you.',
    outcome: 'They are on the schedule. Nobody has been e-mailed.',
    templateFields: [
      'startDate',
      'startTime',
      'endTime',
      'registration',
      'pilotName',
      'pilotEmail',
      'instructorName',
      'note',
    ],
  },
};

export function formatImportCount(count, kind) {
  return formatCount(count, ...IMPORT_KIND_TEXTS[kind].nouns);
}

export function buildImportTemplate(kind) {
  const headers = IMPORT_KIND_TEXTS[kind].templateFields.map((field) => IMPORT_FIELD_LABELS[kind][field]);
  return { fileName: `${kind}-template.csv`, text: `${headers.join(',')}\r\n` };
}

/** Returns how a date such as "05/04/2026" reads in each order, as picker options. */
export function listDateOrderOptions(sample) {
  const [firstPart, secondPart] = sample.match(/\d+/g).map((part) => part.padStart(2, '0'));
  const formatDay = (month, day) => formatDate(`2000-${month}-${day}`, 'MMMM d');
  return toOptions({ month_first: formatDay(firstPart, secondPart), day_first: formatDay(secondPart, firstPart) });
}

/** Says which rows of a file of bookings the preview has left out, or returns '' if none. */
export function describeOmittedRows({ past, cancelled, imported } = {}) {
  return joinParts(
    past && `${past} past`,
    cancelled && `${cancelled} cancelled`,
    imported && `${imported} imported before`,
  );
}

export function getRowTitle({ rowNumber, fullName, pilotName, pilotEmail, registration }) {
  return joinParts(
    `Row ${rowNumber}`,
    (fullName ?? pilotName ?? pilotEmail ?? registration)?.slice(0, LIMITS.nameLength),
  );
}

const formatDatePart = (label, date) => date && `${label} ${formatDate(date, 'MMM d, yyyy')}`;
const formatMeterPart = (label, reading) => reading !== null && `${label} ${formatDecimal(reading)}`;

function describeMemberRow(row) {
  return joinParts(
    row.memberId ? 'Already here: empty fields are filled in' : ROLE_LABELS[row.role],
    !row.memberId && row.canMaintain && 'Mechanic',
    !row.memberId && !row.active && 'Inactive',
    row.email,
    row.billingAccountNo,
    formatDatePart('Medical through', row.medicalExpiresAt),
    formatDatePart('Review', row.flightReviewLastDate),
    ...row.endorsements.map(({ aircraftType }) => aircraftType),
    row.customItems.length > 0 && formatCount(row.customItems.length, 'other item'),
  );
}

function describeAircraftRow(row) {
  return joinParts(
    row.type,
    AIRCRAFT_CLASS_LABELS[row.aircraftClass],
    row.status !== 'available' && AIRCRAFT_STATUS_LABELS[row.status],
    row.rateCode,
    formatMeterPart('Hobbs', row.hobbs),
    formatMeterPart('Tach', row.tach),
    formatDatePart('Annual', row.annualDate),
    formatMeterPart('100-hour at', row.hundredHourTach),
  );
}

export function formatRowInterval(interval, timeZone) {
  return `${formatDate(getLocalDate(interval.startAt, timeZone), 'EEE, MMM d, yyyy')}, ${formatTimeRange(interval, timeZone)}`;
}

function describeBookingRow({ draft, fileInterval }, { timeZone, aircraftById, instructors }) {
  return joinParts(
    formatRowInterval(draft, timeZone),
    fileInterval && `${formatTimeRange(fileInterval, timeZone)} in the file`,
    formatAircraftName(draft, aircraftById),
    instructors.find(({ id }) => id === draft.instructorId)?.fullName ?? 'Solo',
  );
}

/** Says what a valid row will store. */
export function describeValidRow(kind, row, session) {
  return { people: describeMemberRow, aircraft: describeAircraftRow, bookings: describeBookingRow }[kind](row, session);
}
