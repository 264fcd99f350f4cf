import {
  AIRCRAFT_CLASS_LABELS,
  canHaveTailwheel,
  FLYING_CLASSES,
  getLandingWindowStart,
  LANDING_WINDOW_DAYS,
  omitRetired,
} from '@ramplight/domain';
import { useWatch } from 'react-hook-form';
import { useSession, useToday } from '../../hooks/useSession';
import { toOptions } from '../../lib/text/commonText';
import { SelectField, StepperField, SwitchField } from '../form';
import { Card, Notice } from '../ui';

/** The count and class of typed landings. */
export function LandingFields({ form, kind }) {
  const { fleet } = useSession();
  const today = useToday();
  const { lastDate, aircraftClass, hasTailwheel } = useWatch({ control: form.control });
  const isTailwheel = hasTailwheel && canHaveTailwheel(aircraftClass);
  const asksTailwheel =
    canHaveTailwheel(aircraftClass) && (hasTailwheel || omitRetired(fleet).some((aircraft) => aircraft.hasTailwheel));
  return (
    <>
      {lastDate < getLandingWindowStart(today) && (
        <Notice
          tone="warning"
          title={`That is more than ${LANDING_WINDOW_DAYS} days ago`}
          detail="These landings won't count towards carrying passengers. Check the year."
        />
      )}
      <SelectField
        form={form}
        name="aircraftClass"
        label="Class"
        options={toOptions(AIRCRAFT_CLASS_LABELS, FLYING_CLASSES)}
      />
      {asksTailwheel && (
        <Card isList>
          <SwitchField form={form} name="hasTailwheel" label="In a tailwheel airplane" />
        </Card>
      )}
      <StepperField
        form={form}
        name="count"
        label={kind === 'night_landings' || isTailwheel ? 'Takeoffs and full-stop landings' : 'Takeoffs and landings'}
        minimum={1}
      />
    </>
  );
}
