import { CANCEL_REASON_LABELS, formatDecimal } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getProfileQuery } from '../../lib/api/members';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatHours } from '../../lib/text/commonText';
import { Card, EmptyState, Row, StatTile, ValueRow } from '../ui';
import { BarChart } from './BarChart';

export function MonthlyReport({ report }) {
  const { aircraftById } = useSession();
  const profilesById = useSubscription(
    Object.fromEntries(report.hoursByInstructor.map(({ key }) => [key, getProfileQuery(key)])),
  ).partialData;

  if (
    report.completedCount +
      report.cancelledCount +
      report.noShowCount +
      report.lateRescheduleCount +
      report.hoursBySimulator.length ===
    0
  ) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Nothing to report"
        detail="No flights were completed or cancelled in this month."
      />
    );
  }
  return (
    <>
      <Row isEven>
        <StatTile label="Flights" value={report.completedCount} />
        <StatTile label="Hours flown" value={formatDecimal(report.hobbsTime)} />
        <StatTile label="Hours taught" value={formatDecimal(report.instructorTime)} />
      </Row>
      <Row isEven>
        <StatTile label="Cancelled" value={report.cancelledCount} />
        <StatTile label={`Late (${report.waivedCount} waived)`} value={report.lateCancelCount} />
        <StatTile label="No-shows" value={report.noShowCount} />
      </Row>
      <Card isList>
        <ValueRow label="Late moves to another day" value={String(report.lateRescheduleCount)} />
      </Card>
      <BarChart
        title="Hours per aircraft"
        entries={report.hoursByAircraft}
        color="primary"
        getLabel={(aircraftId) => formatAircraftName({ aircraftId }, aircraftById)}
        formatValue={formatHours}
      />
      {report.hoursBySimulator.length > 0 && (
        <BarChart
          title="Simulator hours"
          entries={report.hoursBySimulator}
          color="primary"
          getLabel={(aircraftId) => formatAircraftName({ aircraftId }, aircraftById)}
          formatValue={formatHours}
        />
      )}
      <BarChart
        title="Hours per instructor"
        entries={report.hoursByInstructor}
        color="success"
        getLabel={(memberId) => profilesById[memberId]?.fullName ?? '…'}
        formatValue={formatHours}
      />
      <BarChart
        title="Cancellations by reason"
        entries={report.cancellationsByReason}
        color="warningIndicator"
        getLabel={(reason) => CANCEL_REASON_LABELS[reason]}
        formatValue={String}
      />
    </>
  );
}
