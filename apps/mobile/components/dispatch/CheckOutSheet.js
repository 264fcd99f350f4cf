import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useCheckOut } from '../../hooks/useCheckOut';
import { useSession, useToday } from '../../hooks/useSession';
import { formatNearTime, formatRelativeTime } from '../../lib/text/timeText';
import { SquawkSection } from '../aircraft/SquawkSection';
import { CheckRow } from '../booking/CheckRow';
import { FormSheet, TextField } from '../form';
import { HoldNotice } from '../members/HoldNotice';
import { Card, ErrorNotice, Notice } from '../ui';
import { AccountNoNotice } from './AccountNoNotice';
import { OutReadingFields } from './OutReadingFields';

export function CheckOutSheet({ booking, change, onClose }) {
  const { timeZone } = useSession();
  const today = useToday();
  const summary = useBookingSummary(booking);
  const { aircraft, pilot, problems, dispatchError, isEarly, requiresOverride, formProps } = useCheckOut(booking, {
    onSuccess: onClose,
  });
  const { form } = formProps;
  const routineLabel = isEarly ? 'Check out early' : 'Check out';

  return (
    <FormSheet
      title={`Check out ${aircraft?.registration ?? 'ground lesson'}`}
      subtitle={summary}
      {...formProps}
      submitLabel={requiresOverride ? 'Override and check out' : routineLabel}
      change={change}
      onClose={onClose}
    >
      <ErrorNotice error={dispatchError} />
      <HoldNotice memberId={booking.memberId} />
      {problems.length > 0 && (
        <Card isList>
          {problems.map((check) => (
            <CheckRow key={check.key} check={check} />
          ))}
        </Card>
      )}
      {requiresOverride && (
        <TextField
          form={form}
          name="overrideReason"
          label="Reason for the override"
          hint="It goes into the booking's history."
        />
      )}
      {aircraft && <OutReadingFields form={form} aircraft={aircraft} />}
      <AccountNoNotice pilot={pilot} />
      <SquawkSection aircraftId={booking.aircraftId} />
      {isEarly && (
        <Notice
          tone="primary"
          icon="clock-outline"
          title={`This booking starts ${formatRelativeTime(booking.startAt, today, timeZone)}`}
          detail={`${aircraft?.registration ?? 'The time'} is held from now until ${formatNearTime(booking.endAt, today, timeZone)}.`}
        />
      )}
    </FormSheet>
  );
}
