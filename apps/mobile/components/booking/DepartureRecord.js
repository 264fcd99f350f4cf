import { findActionViolation, formatDecimal, listMeters } from '@ramplight/domain';
import { upperFirst } from 'es-toolkit';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { METER_LABELS } from '../../lib/text/aircraftText';
import { formatNearTime } from '../../lib/text/timeText';
import { Card, ValueRow } from '../ui';

/** When a flight that is out left, and at which readings. Those who may correct a reading can tap it. */
export function DepartureRecord({ booking, onAction }) {
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const aircraft = aircraftById.get(booking.aircraftId);
  const canCorrect = !findActionViolation('correctOutReadings', booking, useRuleContext());
  const meters = aircraft ? listMeters(aircraft) : [];

  return (
    <Card isList>
      <ValueRow
        label="Out at"
        value={upperFirst(formatNearTime(booking.checkedOutAt ?? booking.startAt, today, timeZone))}
      />
      {meters.map((meter) => (
        <ValueRow
          key={meter}
          label={`${METER_LABELS[meter]} out`}
          value={formatDecimal(booking[`${meter}Out`] ?? aircraft[meter])}
          onPress={canCorrect ? () => onAction('correctOutReadings') : undefined}
        />
      ))}
    </Card>
  );
}
