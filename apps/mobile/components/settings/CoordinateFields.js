import { DAY_MS, formatTime, getInstant, listDarkIntervals } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { useSession, useToday } from '../../hooks/useSession';
import { NumberField } from '../form';
import { Hint, Row, Section } from '../ui';

/** The airport's coordinates, in decimal degrees. */
export function CoordinateFields({ form }) {
  const { timeZone } = useSession();
  const today = useToday();
  const [latitude, longitude] = useWatch({ control: form.control, name: ['latitude', 'longitude'] });
  const isComplete = Math.abs(latitude ?? NaN) <= 90 && Math.abs(longitude ?? NaN) <= 180;
  const noonAt = getInstant(today, 12 * 60, timeZone);
  const [night] = isComplete
    ? listDarkIntervals({ startAt: noonAt, endAt: noonAt + DAY_MS }, { latitude, longitude })
    : [];
  const nightText = night
    ? `Today the sun sets at ${formatTime(night.startAt, timeZone)}.`
    : 'The sun does not set today.';
  return (
    <Section title="Airport (optional)">
      <Row isEven gap={12}>
        <NumberField form={form} name="latitude" label="Latitude" isSigned maxDecimalCount={15} nextName="longitude" />
        <NumberField form={form} name="longitude" label="Longitude" isSigned maxDecimalCount={15} />
      </Row>
      <Hint>
        {isComplete
          ? nightText
          : 'With these, the night is shaded and night currency is checked only for night flights.'}{' '}
        West and south are negative.
      </Hint>
    </Section>
  );
}
