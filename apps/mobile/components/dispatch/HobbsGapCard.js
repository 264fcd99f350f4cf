import { formatDecimal } from '@ramplight/domain';
import { useState } from 'react';
import { useSession, useToday } from '../../hooks/useSession';
import { dismissHobbsGap } from '../../lib/api/aircraft';
import { formatHobbsGap } from '../../lib/text/aircraftText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { ConfirmSheet, TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

/** Hobbs time that no flight accounts for. Recording that flight, or correcting a reading, closes the gap. */
export function HobbsGapCard({ item: { aircraft, gap }, onNavigate }) {
  const { timeZone } = useSession();
  const today = useToday();
  const [isDismissing, setIsDismissing] = useState(false);
  const title = `${aircraft.registration}: ${formatHobbsGap(gap)}`;

  return (
    <AttentionCard
      icon="counter"
      tone="warning"
      title={title}
      detail={`${formatDecimal(gap.from.hobbs)} to ${formatDecimal(gap.to.hobbs)} · found ${formatRelativeTime(gap.at, today, timeZone)}`}
    >
      <TextButton
        requiresConnection
        label="Record flight"
        onPress={() => onNavigate('RecordFlight', { aircraftId: aircraft.id, gap })}
      />
      <TextButton
        requiresConnection
        label="Dismiss"
        accessibilityLabel="Dismiss the gap"
        onPress={() => setIsDismissing(true)}
      />
      <TextButton label="Flight after" onPress={() => onNavigate('BookingDetail', { bookingId: gap.bookingId })} />
      {isDismissing && (
        <ConfirmSheet
          title="Dismiss this gap?"
          subtitle={title}
          message="Nobody is billed for this time. The aircraft's history keeps a note of it."
          confirmLabel="Dismiss gap"
          request={dismissHobbsGap}
          input={{ aircraftId: aircraft.id, gapId: gap.id }}
          successMessage="Gap dismissed"
          onClose={() => setIsDismissing(false)}
        />
      )}
    </AttentionCard>
  );
}
