import {
  CANCEL_REASON_LABELS,
  CANCEL_REASONS,
  isInsideNoticePeriod,
  isLateChangeExcused,
  isStaff,
} from '@ramplight/domain';
import { cancellationFormSchema } from '@ramplight/domain/schemas';
import { useAircraftProblem } from '../../hooks/useAircraftProblem';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { cancelBooking, getBookingReference } from '../../lib/api/bookings';
import { AIRCRAFT_PROBLEM_LABELS } from '../../lib/text/bookingText';
import { formatCount, toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, SwitchField, TextField } from '../form';
import { Card, Notice } from '../ui';
import { CancellationProgress } from './CancellationProgress';

function describeExcuse({ isChangedByClosure }, aircraftProblem) {
  if (aircraftProblem) {
    return `The aircraft is ${AIRCRAFT_PROBLEM_LABELS[aircraftProblem]}.`;
  }
  return isChangedByClosure ? 'A closure affects this booking.' : 'This request was never confirmed.';
}

export function CancelSheet({ booking, change, onClose }) {
  const { organization, member } = useSession();
  const ruleContext = useRuleContext();
  const isInsideNotice = isInsideNoticePeriod(booking, ruleContext);
  const problem = useAircraftProblem(booking);
  const isExcused = isLateChangeExcused(booking, problem);
  const isLate = isInsideNotice && !isExcused;
  const summary = useBookingSummary(booking);
  const form = useSchemaForm(cancellationFormSchema, {
    reason: null,
    note: '',
    shouldWaive: false,
    includesFollowing: false,
  });
  const submission = useSubmit(cancelBooking, { successMessage: 'Booking cancelled', onSuccess: onClose });
  const canWaive = isLate && isStaff(member);

  return (
    <FormSheet
      title="Cancel this booking?"
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel="Cancel booking"
      submitVariant="destructive"
      onSubmit={(values) => submission.submit({ ...getBookingReference(booking), ...values })}
      change={change}
      onClose={onClose}
    >
      {isLate && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title="This will be a late cancellation"
          detail={`The notice period is ${formatCount(organization.cancelNoticeHours, 'hour')}.`}
        />
      )}
      {isInsideNotice && isExcused && (
        <Notice tone="primary" title="The late cancellation is waived" detail={describeExcuse(booking, problem)} />
      )}
      <ChoiceField form={form} name="reason" label="Reason" options={toOptions(CANCEL_REASON_LABELS, CANCEL_REASONS)} />
      <TextField form={form} name="note" label="Note (optional)" multiline />
      {(canWaive || booking.seriesId) && (
        <Card isList>
          {booking.seriesId && (
            <SwitchField form={form} name="includesFollowing" label="Also cancel the following weeks" />
          )}
          {canWaive && <SwitchField form={form} name="shouldWaive" label="Waive the late cancellation" />}
        </Card>
      )}
      {booking.seriesId && <CancellationProgress />}
    </FormSheet>
  );
}
