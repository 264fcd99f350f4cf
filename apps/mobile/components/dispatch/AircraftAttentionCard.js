import { SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { useToday } from '../../hooks/useSession';
import { describeInspectionDue, formatInspectionRemaining } from '../../lib/text/aircraftText';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

function describeItem(item, today) {
  const {
    kind,
    aircraft: { registration },
    bookingCount,
    inspection,
    openSquawkCount,
  } = item;
  if (kind === 'unsafe') {
    return {
      icon: 'alert-octagon-outline',
      tone: 'error',
      title: `${registration} was reported unsafe`,
      detail: `“${item.squawk.description}”\nIt can't be checked out until the squawk is reviewed.`,
    };
  }
  if (kind === 'blocked') {
    return {
      icon: 'calendar-alert',
      tone: 'error',
      title: `${registration} is blocked during ${formatCount(item.bookingIds.length, 'booking')}`,
      detail: item.block.label ?? 'Blocked for maintenance',
    };
  }
  if (kind === 'grounded') {
    return {
      icon: 'airplane-off',
      tone: 'error',
      title: `${registration} is out of service`,
      detail: `${formatCount(bookingCount, 'booking')} in the next ${SUGGESTION_DAY_COUNT} days`,
    };
  }
  if (kind === 'squawks') {
    return {
      icon: 'wrench-outline',
      tone: 'warning',
      title: `${registration} has ${formatCount(openSquawkCount, 'open squawk')}`,
      detail: 'Resolve or defer',
    };
  }
  const isExpired = inspection.status === 'expired';
  return {
    icon: 'wrench-clock',
    tone: isExpired ? 'error' : 'warning',
    title: `${registration}: ${inspection.label} ${isExpired ? 'overdue' : 'coming up'}`,
    detail: joinParts(!isExpired && formatInspectionRemaining(inspection), describeInspectionDue(inspection, today)),
  };
}

export function AircraftAttentionCard({ item, onNavigate }) {
  const today = useToday();
  const params = { aircraftId: item.aircraft.id };
  return (
    <AttentionCard {...describeItem(item, today)}>
      {['grounded', 'blocked'].includes(item.kind) && (
        <TextButton
          label="Move bookings"
          onPress={() => onNavigate('ReplaceResource', { ...params, bookingIds: item.bookingIds })}
        />
      )}
      <TextButton label="Open aircraft" onPress={() => onNavigate('AircraftDetail', params)} />
    </AttentionCard>
  );
}
