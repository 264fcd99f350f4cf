import {
  ADMIN_ROLES,
  getCalendarMonthEnd,
  getDateRangeInterval,
  monthlyReportSchema,
  summarizeBookings,
} from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';

export const inputSchema = monthlyReportSchema;
export const allowedRoles = ADMIN_ROLES;

/** Summarizes the ended bookings that start in the local `month` (YYYY-MM). */
export async function getMonthlyReport(context, { month }) {
  const firstDate = `${month}-01`;
  const { startAt, endAt } = getDateRangeInterval(
    firstDate,
    getCalendarMonthEnd(firstDate, 0),
    context.organization.timezone,
  );
  const query = getCollection(context, 'bookings')
    .where('status', 'in', ['completed', 'cancelled', 'no_show'])
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt)
    .select(
      'status',
      'aircraftId',
      'instructorId',
      'hobbsOut',
      'hobbsIn',
      'instructorTime',
      'cancelReason',
      'lateCancel',
      'lateCancelWaived',
    );
  const lateReschedules = getCollection(context, 'lateReschedules')
    .where('startAt', '>=', startAt)
    .where('startAt', '<', endAt);
  const [bookings, simulators, countSnapshot] = await Promise.all([
    queryRecords(context, query),
    queryRecords(context, getCollection(context, 'aircraft').where('aircraftClass', '==', 'simulator')),
    lateReschedules.count().get(),
  ]);
  return {
    ...summarizeBookings(
      bookings,
      simulators.map(({ id }) => id),
    ),
    lateRescheduleCount: countSnapshot.data().count,
  };
}
