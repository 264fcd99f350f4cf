import { canFly } from '@ramplight/domain';
import { NumberField } from '../form';
import { Row } from '../ui';

/** Hobbs out and, unless `aircraft` is a simulator, tach out. `nextName` is the field after them. */
export function OutMeterFields({ form, aircraft, nextName }) {
  return (
    <Row isEven gap={12}>
      <NumberField form={form} name="hobbsOut" label="Hobbs out" nextName={canFly(aircraft) ? 'tachOut' : nextName} />
      {canFly(aircraft) && <NumberField form={form} name="tachOut" label="Tach out" nextName={nextName} />}
    </Row>
  );
}
