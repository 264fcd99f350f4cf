import { groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import { isSimulator } from '../aircraft/classes.js';
import { getFlightInstructionTime, getGroundTime, getHobbsTime, sumHours } from '../aircraft/meters.js';
import { getOpeningHoursShare } from '../availability/utilization.js';
import { HOLDING_STATUSES } from '../booking/actions.js';
import { isCompletedLesson } from '../booking/studentRecord.js';
import { countDaysBetween } from '../time/calendarDate.js';

// A report entry is a booking with its `category`, or a late reschedule with the category lateReschedule. The category
// of a completed booking is flight, simulator or ground, and that of any other is its status.

export function toReportEntry(booking, aircraftById) {
  if (booking.status !== 'completed') {
    return { ...booking, category: booking.status };
  }
  const flownCategory = isSimulator(aircraftById.get(booking.aircraftId)) ? 'simulator' : 'flight';
  return { ...booking, category: booking.aircraftId ? flownCategory : 'ground' };
}

/** For each figure of a report, the entries behind it. */
export const REPORT_FILTERS = {
  flights: ({ category }) => category === 'flight',
  simulator: ({ category }) => category === 'simulator',
  ground: ({ category }) => category === 'ground',
  instruction: isCompletedLesson,
  booked: ({ status }) => HOLDING_STATUSES.includes(status),
  cancelled: ({ category }) => category === 'cancelled',
  lateCancel: ({ lateCancel }) => Boolean(lateCancel),
  lateReschedule: ({ category }) => category === 'lateReschedule',
  noShow: ({ category }) => category === 'no_show',
  late: ({ lateCancel, category }) => lateCancel || category === 'lateReschedule' || category === 'no_show',
};

export function isWaivedEntry({ lateCancelWaived, isNoShowWaived, isWaived }) {
  return Boolean(lateCancelWaived || isNoShowWaived || isWaived);
}

/** `filter` is { figure }, a key of REPORT_FILTERS, and optionally field values that an entry must have. */
export function filterReportEntries(entries, { figure, ...values }) {
  return entries.filter(
    (entry) =>
      REPORT_FILTERS[figure](entry) && Object.entries(values).every(([field, value]) => entry[field] === value),
  );
}

/** Returns { id, ...summarizeGroup(entries) } for each value of `field`, ordered by the total `orderField`. */
function summarizeBy(entries, field, summarizeGroup, orderField) {
  const groups = groupBy(
    entries.filter((entry) => entry[field]),
    (entry) => entry[field],
  );
  return orderBy(
    Object.entries(groups).map(([id, group]) => ({ id, ...summarizeGroup(group) })),
    [orderField],
    ['desc'],
  );
}

const countEntries = (entries, figure) => entries.filter(REPORT_FILTERS[figure]).length;
const sumHobbsTime = (entries) => sumHours(entries.filter(({ status }) => status === 'completed').map(getHobbsTime));

function summarizeInstruction(lessons) {
  const [flightHours, groundHours] = [getFlightInstructionTime, getGroundTime].map((getHours) =>
    sumHours(lessons.map(getHours)),
  );
  return { lessonCount: lessons.length, flightHours, groundHours, hours: sumHours([flightHours, groundHours]) };
}

function summarizeLateness(entries) {
  const lateEntries = entries.filter(REPORT_FILTERS.late);
  return {
    unwaivedCount: lateEntries.filter((entry) => !isWaivedEntry(entry)).length,
    lateCancelCount: countEntries(entries, 'lateCancel'),
    lateRescheduleCount: countEntries(entries, 'lateReschedule'),
    noShowCount: countEntries(entries, 'noShow'),
    waivedCount: lateEntries.filter(isWaivedEntry).length,
  };
}

/** Returns the share of the opening hours from `firstDate` through `lastDate` that `bookings` hold. */
function getBookedShare(bookings, { firstDate, lastDate }, organization) {
  const dates = uniq(bookings.flatMap(({ localDates }) => localDates)).filter((date) => date <= lastDate);
  const bookingsByDate = groupBy(
    bookings.flatMap((booking) => booking.localDates.map((date) => ({ ...booking, date }))),
    ({ date }) => date,
  );
  return (
    sumBy(dates, (date) => getOpeningHoursShare(bookingsByDate[date], date, organization)) /
    (countDaysBetween(firstDate, lastDate) + 1)
  );
}

/** Summarizes the report entries of a date range. */
export function summarizeEntries(entries, dateRange, organization) {
  const filterEntries = (figure) => entries.filter(REPORT_FILTERS[figure]);
  const summarizeAircraft = (bookings) => ({
    hours: sumHobbsTime(bookings),
    bookedShare: getBookedShare(bookings, dateRange, organization),
  });
  return {
    flightCount: countEntries(entries, 'flights'),
    hobbsTime: sumHobbsTime(filterEntries('flights')),
    simulatorHours: sumHobbsTime(filterEntries('simulator')),
    groundLessonCount: countEntries(entries, 'ground'),
    instruction: summarizeInstruction(filterEntries('instruction')),
    cancelledCount: countEntries(entries, 'cancelled'),
    lateness: summarizeLateness(entries),
    aircraft: summarizeBy(filterEntries('booked'), 'aircraftId', summarizeAircraft, 'hours'),
    instructors: summarizeBy(filterEntries('instruction'), 'instructorId', summarizeInstruction, 'hours'),
    people: summarizeBy(filterEntries('late'), 'memberId', summarizeLateness, 'unwaivedCount'),
    reasons: summarizeBy(filterEntries('cancelled'), 'cancelReason', ({ length }) => ({ count: length }), 'count'),
  };
}

/** Returns what became of a report entry, in words. */
export function describeOutcome(entry) {
  const outcomes = {
    flight: 'Flight',
    simulator: 'Simulator',
    ground: 'Ground lesson',
    cancelled: entry.lateCancel ? 'Late cancellation' : 'Cancelled',
    no_show: 'No-show',
    lateReschedule: 'Late reschedule',
    checked_out: 'Checked out',
  };
  return outcomes[entry.category] ?? 'Booked';
}
