import { findBlockingInspection } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { formatMeterDecrease } from '../../lib/text/aircraftText';
import { describeError } from '../../lib/text/errorMessages';
import { formatNearTime } from '../../lib/text/timeText';
import { Notice } from '../ui';

/** What keeps an aircraft from flying now, and its unresolved meter readings. `block` is from useCurrentBlocks. */
export function AircraftNotices({ aircraft, block }) {
  const { timeZone } = useSession();
  const today = useToday();
  const overdueInspection = aircraft.status === 'available' && findBlockingInspection(aircraft, today);
  return (
    <>
      {overdueInspection && (
        <Notice
          tone="error"
          icon="wrench-clock"
          {...describeError({ code: 'inspection_overdue', details: overdueInspection })}
        />
      )}
      {aircraft.unsafeSquawkIds.length > 0 && (
        <Notice
          tone="error"
          icon="alert-octagon-outline"
          title="Reported unsafe to fly"
          detail="It can't be checked out until the squawk is resolved or deferred."
        />
      )}
      {block && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          title={`Blocked until ${formatNearTime(block.endAt, today, timeZone)}`}
          detail={block.label}
        />
      )}
      {aircraft.meterDecreases.map((decrease, index) => (
        <Notice
          key={index}
          tone="warning"
          icon="counter"
          title={formatMeterDecrease(decrease)}
          detail="Correct the flight with the wrong reading, or edit or reset the meter."
        />
      ))}
    </>
  );
}
