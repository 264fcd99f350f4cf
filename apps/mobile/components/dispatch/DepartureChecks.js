import { formatTime, getDepartingFlight, listDarkIntervals, listInspectionStatuses } from '@ramplight/domain';
import { compact, sortBy } from 'es-toolkit';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { formatInspectionRemaining } from '../../lib/text/aircraftText';
import { CheckRow } from '../booking/CheckRow';
import { Card, Icon, ListRow } from '../ui';

function renderPassedRow(title, detail) {
  return <ListRow leading={<Icon name="check-circle" color="success" />} title={title} detail={detail} />;
}

/** Returns "Medical, flight review and Cessna 182 endorsement". */
function formatLabels(checks) {
  const labels = checks.map(({ kind, label }, index) =>
    index > 0 && kind === 'flight_review' ? label.toLowerCase() : label,
  );
  return compact([labels.slice(0, -1).join(', '), labels.at(-1)]).join(' and ');
}

/** Names the required inspection that is closest to falling due. */
function describeNextInspection(inspections) {
  const [next] = sortBy(inspections, [
    ({ status }) => (status === 'current' ? 1 : 0),
    ({ basis }) => (basis === 'tach' ? 0 : 1),
    'remainingHours',
    'daysRemaining',
  ]);
  return `${next.label}: ${formatInspectionRemaining(next)}`;
}

/** What a pilot who checks themself out is told about their currency and the aircraft's inspections. */
export function DepartureChecks({ booking, aircraft, eligibility, problems, dispatchError }) {
  const { organization, timeZone } = useSession();
  const now = useNow();
  const [darkness] = listDarkIntervals(getDepartingFlight(booking, now), organization);
  const sunsetText = darkness?.startAt > now && `Sunset is at ${formatTime(darkness.startAt, timeZone)}`;
  const today = useToday();
  const passedChecks = eligibility.checks.filter(({ result, blocksSolo }) => result === 'passed' && blocksSolo);
  const isCurrent =
    passedChecks.length > 0 && !problems.some(({ result, blocksSolo }) => result === 'failed' && blocksSolo);
  const inspections = listInspectionStatuses(aircraft, today).filter(({ isRequired }) => isRequired);
  const areInspectionsInDate =
    inspections.length > 0 &&
    dispatchError?.code !== 'inspection_overdue' &&
    inspections.every(({ status }) => status !== 'expired');

  if (!isCurrent && problems.length === 0 && !areInspectionsInDate) {
    return null;
  }

  return (
    <Card isList>
      {isCurrent && renderPassedRow('You are current', formatLabels(passedChecks))}
      {problems.map((check) => (
        <CheckRow key={check.key} check={check} detail={check.kind === 'night_landings' && sunsetText} />
      ))}
      {areInspectionsInDate && renderPassedRow('Inspections are in date', describeNextInspection(inspections))}
    </Card>
  );
}
