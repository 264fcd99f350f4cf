import { formatDecimal, listMeterDecreases, listMeters, subtractHours } from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { METER_LABELS } from '../../lib/text/aircraftText';
import { formatHours } from '../../lib/text/commonText';
import { LowReadingNotice } from '../aircraft/LowReadingNotice';
import { Notice } from '../ui';
import { OutMeterFields } from './OutMeterFields';

/** The readings of a check-out, with a warning for each that differs from the aircraft's. */
export function OutReadingFields({ form, aircraft }) {
  const [hobbs, tach, isConfirmed] = useWatch({
    control: form.control,
    name: ['hobbsOut', 'tachOut', 'isLowReadingConfirmed'],
  });
  const readings = { hobbs, tach };
  return (
    <>
      <OutMeterFields form={form} aircraft={aircraft} />
      {listMeters(aircraft)
        .filter((meter) => readings[meter] > aircraft[meter])
        .map((meter) => (
          <Notice
            key={meter}
            tone="warning"
            icon="counter"
            title={`${METER_LABELS[meter]} gap`}
            detail={`This is ${formatHours(subtractHours(readings[meter], aircraft[meter]))} above its last reading, ${formatDecimal(aircraft[meter])}.`}
          />
        ))}
      <LowReadingNotice
        decreases={listMeterDecreases(aircraft, readings)}
        isConfirmed={isConfirmed}
        onChange={(value) => form.setValue('isLowReadingConfirmed', value)}
      />
    </>
  );
}
