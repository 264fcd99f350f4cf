import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../lib/text/commonText';
import { Button, ErrorNotice, Sheet, SubmitButton } from '../ui';
import { BookingList } from './BookingList';
import { BusyTimeList } from './BusyTimeList';
import { CancellationProgress } from './CancellationProgress';

/**
 * Lists the bookings that a change affects, and sends it again with the decision. `canKeep` allows saving without
 * cancelling them, and `replacementParams` offers to move them instead. `verb` names the change on the buttons.
 * With `isAnonymous`, the bookings have only their times.
 */
export function AffectedBookingsSheet({
  submission,
  canKeep = false,
  canCancel = true,
  isAnonymous = false,
  verb = 'save',
  subtitle = 'Cancelling waives any late flag, and everyone on them is told.',
  replacementParams,
}) {
  const navigation = useNavigation();
  const {
    review: { bookings, input },
    closeReview,
  } = submission;
  const bookingIds = bookings.map(({ id }) => id);
  const isBlockedByFlight = !canKeep && bookings.some(({ status }) => status === 'checked_out');
  const submitDecision = (shouldCancel) =>
    submission.submit({ ...input, affectedBookings: { bookingIds, shouldCancel } });

  function handleFindReplacements() {
    closeReview();
    // The change is not saved yet, so it is sent again on return from the replacement screen.
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      submission.submit(input);
    });
    navigation.navigate('ReplaceResource', { ...replacementParams, bookingIds });
  }

  return (
    <Sheet title={`This affects ${formatCount(bookings.length, 'booking')}`} subtitle={subtitle} onClose={closeReview}>
      {isAnonymous ? <BusyTimeList bookings={bookings} /> : <BookingList bookings={bookings} onSelect={null} />}
      {replacementParams && (
        <Button icon="swap-horizontal" label="Find replacements" onPress={handleFindReplacements} />
      )}
      <CancellationProgress />
      <ErrorNotice error={submission.error} />
      {canCancel && (
        <SubmitButton
          submission={submission}
          variant="destructive"
          label={`Cancel ${formatCount(bookings.length, 'booking')} and ${verb}`}
          disabledReason={isBlockedByFlight ? 'One flight is still out' : null}
          onPress={() => submitDecision(true)}
        />
      )}
      {canKeep && (
        <Button
          requiresConnection
          variant="outlined"
          label={`Keep them and ${verb}`}
          onPress={() => submitDecision(false)}
        />
      )}
    </Sheet>
  );
}
