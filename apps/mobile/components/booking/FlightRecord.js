import { canFly, formatDecimal, getFlightInstructionTime, getGroundTime, subtractHours } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { formatHours } from '../../lib/text/commonText';
import { Card, Section, ValueRow } from '../ui';

function formatMeter(outReading, inReading) {
  return `${formatDecimal(outReading)} to ${formatDecimal(inReading)} · ${formatHours(subtractHours(inReading, outReading))}`;
}

/** The readings of a completed flight or lesson. */
export function FlightRecord({ booking }) {
  const aircraft = useSession().aircraftById.get(booking.aircraftId);
  const hasMeters = booking.hobbsOut !== null;
  const isFlight = hasMeters && canFly(aircraft) && booking.tachOut !== null;

  return (
    <Section title={booking.aircraftId ? 'Flight' : 'Lesson'}>
      <Card isList>
        {hasMeters && <ValueRow label="Hobbs" value={formatMeter(booking.hobbsOut, booking.hobbsIn)} />}
        {isFlight && <ValueRow label="Tach" value={formatMeter(booking.tachOut, booking.tachIn)} />}
        {isFlight && (
          <ValueRow label="Landings" value={`${booking.dayLandingCount} day · ${booking.nightLandingCount} night`} />
        )}
        {booking.fuelGal !== null && <ValueRow label="Fuel added" value={`${formatDecimal(booking.fuelGal)} gal`} />}
        {booking.instructorId && booking.aircraftId && (
          <ValueRow label="Flight instruction" value={formatHours(getFlightInstructionTime(booking))} />
        )}
        {getGroundTime(booking) > 0 && (
          <ValueRow label="Ground instruction" value={formatHours(getGroundTime(booking))} />
        )}
      </Card>
    </Section>
  );
}
