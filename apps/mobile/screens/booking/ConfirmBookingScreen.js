import { formatDateTime, getNoticeDeadline, isInsideNoticePeriod } from '@ramplight/domain';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BookingTerms } from '../../components/booking/BookingTerms';
import { DraftReview } from '../../components/booking/DraftReview';
import { Button, Hint, Screen, SubmitControls, TextButton } from '../../components/ui';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { useFinishBooking } from '../../hooks/useFinishBooking';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { buildSearchFromBooking, rebaseDraft } from '../../lib/bookingDrafts';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatCount } from '../../lib/text/commonText';

function CancellationDeadline({ draft }) {
  const { organization, timeZone } = useSession();
  return (
    <Hint isCentered>
      {isInsideNoticePeriod(draft, useRuleContext())
        ? `This starts within ${formatCount(organization.cancelNoticeHours, 'hour')}, so cancelling it would be late.`
        : `Cancel by ${formatDateTime(getNoticeDeadline(draft, organization), timeZone)} to avoid a late cancellation.`}
    </Hint>
  );
}

/** Reviews and submits `params.draft`. With `params.movedBooking`, it reschedules that booking. */
export function ConfirmBookingScreen({ navigation, route }) {
  const { draft: chosenDraft, hadConflict = false, isFromGrid = false } = route.params;
  const { timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const finishBooking = useFinishBooking();
  const { booking: movedBooking, change } = useOpenedBooking(
    'reschedule',
    route.params.movedBooking,
    (opened, current) => navigation.setParams({ draft: rebaseDraft(chosenDraft, opened, current) }),
  );
  const review = useDraftSubmission(chosenDraft, {
    movedBooking,
    onDraftChange: navigation.setParams,
    onSuccess: finishBooking,
  });
  const { draft, availability, eligibility, timeError, submitProps } = review;
  const swappableBooking = timeError && !movedBooking && availability.findSwappableBooking(draft, ruleContext);

  /** A draft from Home or a notification has no grid behind it, so one opens in its place. */
  function openGrid() {
    if (isFromGrid) {
      navigation.goBack();
    } else {
      navigation.replace('ChooseTime', { movedBooking, search: buildSearchFromBooking(draft, timeZone) });
    }
  }

  function openSwap() {
    navigation.replace('ConfirmBooking', {
      draft: { ...draft, id: swappableBooking.id },
      movedBooking: swappableBooking,
      isFromGrid,
    });
  }

  const conflictActions = (
    <>
      {swappableBooking && (
        <TextButton
          label={`Swap ${formatAircraftName(swappableBooking, aircraftById)} for this`}
          color="error"
          onPress={openSwap}
        />
      )}
      <TextButton label="Back to the grid" color="error" onPress={openGrid} />
    </>
  );
  const footer = (
    <>
      <BookingTerms review={review} movedBooking={movedBooking} chosenAircraftId={chosenDraft.aircraftId} />
      <SubmitControls change={change} {...submitProps} />
    </>
  );

  return (
    <Screen title="Confirm booking" footer={footer}>
      <DraftReview
        review={review}
        movedBooking={movedBooking}
        hadConflict={hadConflict}
        conflictActions={conflictActions}
      />
      <SquawkSection aircraftId={draft.aircraftId} />
      <CancellationDeadline draft={draft} />
      {!movedBooking && !submitProps.submission.isUnresolved && eligibility?.isEligible && (
        <Button
          requiresConnection
          isCompact
          variant="outlined"
          icon="repeat"
          label="Repeat weekly"
          onPress={() => navigation.navigate('WeeklySeries', { draft })}
        />
      )}
    </Screen>
  );
}
