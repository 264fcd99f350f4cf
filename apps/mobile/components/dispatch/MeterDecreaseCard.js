import { formatMeterDecrease } from '../../lib/text/aircraftText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

/** A confirmed reading below the one before it. Correcting either flight, or resetting the meter, resolves it. */
export function MeterDecreaseCard({ item: { aircraft, decrease }, onNavigate }) {
  const renderFlightLink = (label, bookingId) =>
    bookingId && <TextButton label={label} onPress={() => onNavigate('BookingDetail', { bookingId })} />;
  return (
    <AttentionCard
      icon="counter"
      tone="warning"
      title={`${aircraft.registration}: ${formatMeterDecrease(decrease)}`}
      detail={`Correct the flight with the wrong reading, or have an admin edit or reset the meter.${decrease.meter === 'tach' ? ' Until then, inspections count on from the higher tach.' : ''}`}
    >
      {renderFlightLink('Flight before', decrease.previousBookingId)}
      {renderFlightLink('Flight after', decrease.bookingId)}
      <TextButton label="Open aircraft" onPress={() => onNavigate('AircraftDetail', { aircraftId: aircraft.id })} />
    </AttentionCard>
  );
}
