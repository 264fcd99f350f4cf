import {
  CANCEL_REASON_LABELS,
  CANCEL_REASONS,
  isInsideNoticePeriod,
  isLateChangeExcused,
  isStaff,
} from '@ramplight/domain';
import { cancellationFormSchema } from '@ramplight/domain/schemas';
import { useWatch } from 'react-hook-form';
import { useAircraftProblem } from '../../hooks/useAircraftProblem';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useFollowingBookings } from '../../hooks/useFollowingBookings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { cancelBooking, getBookingReference } from '../../lib/api/bookings';
import { AIRCRAFT_PROBLEM_LABELS } from '../../lib/text/bookingText';
import { formatCount, toOptions } from '../../lib/text/commonText';
import { formatShortDate } from '../../lib/text/timeText';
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
  const today = useToday();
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
  const includesFollowing = useWatch({ control: form.control, name: 'includesFollowing' });
  const followingDates = useFollowingBookings(booking).map(({ localDates }) => formatShortDate(localDates[0], today));
  const submission = useSubmit(cancelBooking, {
    successMessage: includesFollowing ? 'Bookings cancelled' : 'Booking cancelled',
    onSuccess: onClose,
  });
  const canIncludeFollowing = includesFollowing || followingDates.length > 0;
  const canWaive = isLate && isStaff(member);

  return (
    <FormSheet
      title="Cancel this booking?"
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel={includesFollowing ? `Cancel ${formatCount(followingDates.length + 1, 'booking')}` : 'Cancel booking'}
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
      {(canWaive || canIncludeFollowing) && (
        <Card isList>
          {canIncludeFollowing && (
            <SwitchField
              form={form}
              name="includesFollowing"
              label="Also cancel the following weeks"
              detail={followingDates.join(', ')}
            />
          )}
          {canWaive && <SwitchField form={form} name="shouldWaive" label="Waive the late cancellation" />}
        </Card>
      )}
      {booking.seriesId && <CancellationProgress />}
    </FormSheet>
  );
}
