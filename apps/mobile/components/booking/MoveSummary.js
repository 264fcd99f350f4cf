import { formatDate, formatTimeRange, getLocalDate, isSamePlacement } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { Card, IconTile, ListRow } from '../ui';

function PlacementRow({ label, icon, tone, placement }) {
  const { timeZone, aircraftById } = useSession();
  const instructorName = useMemberName(placement.instructorId);
  return (
    <ListRow
      accessible
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${label} ${formatDate(getLocalDate(placement.startAt, timeZone))}`}
      detail={joinParts(
        formatTimeRange(placement, timeZone),
        formatAircraftName(placement, aircraftById),
        instructorName ?? 'Solo',
      )}
    />
  );
}

/** Where a booking is, and where `draft` puts it. */
export function MoveSummary({ booking, draft }) {
  return (
    <Card isList>
      <PlacementRow label="From" icon="calendar-remove-outline" tone="neutral" placement={booking} />
      {!isSamePlacement(draft, booking) && <PlacementRow label="To" icon="calendar-check-outline" placement={draft} />}
    </Card>
  );
}
