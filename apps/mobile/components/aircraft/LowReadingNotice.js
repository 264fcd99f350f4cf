import { formatDecimal } from '@ramplight/domain';
import { METER_LABELS } from '../../lib/text/aircraftText';
import { Card, Notice, SwitchRow } from '../ui';

/** Asks to confirm `decreases`, each a MeterDecrease. `children` go inside the warning. */
export function LowReadingNotice({ decreases, isConfirmed, onChange, children }) {
  if (decreases.length === 0) {
    return null;
  }
  const lines = decreases.map(
    ({ meter, previousReading }) => `${METER_LABELS[meter]} last read ${formatDecimal(previousReading)}.`,
  );
  return (
    <>
      <Notice
        tone="error"
        icon="counter"
        title="That is below the last reading"
        detail={`${lines.join(' ')} Check for a missing digit.`}
      >
        {children}
      </Notice>
      <Card isList>
        <SwitchRow
          label="The lower reading is correct"
          detail="The front desk is asked to look into it."
          value={isConfirmed}
          onChange={onChange}
        />
      </Card>
    </>
  );
}
