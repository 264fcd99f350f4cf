import { LESSON_DEFAULTS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingQuery } from '../../lib/api/bookings';
import { saveLessonNotes } from '../../lib/api/instruction';
import { SubmitControls } from '../ui';

const NOTE_FIELDS = ['summary', 'nextPlan'];

/** Saves the notes of a check-in `form` alone, once someone else has checked the lesson in. */
export function SaveTypedNotesButton({ form, bookingId, onSaved }) {
  const notes = pick(useWatch({ control: form.control, name: 'notes' }), NOTE_FIELDS);
  const liveBooking = useSubscription({ booking: getBookingQuery(bookingId) }).data?.booking;
  const submission = useSubmit(saveLessonNotes, { successMessage: 'Notes saved', onSuccess: onSaved });

  if (liveBooking?.status !== 'completed' || !Object.values(notes).some(Boolean)) {
    return null;
  }
  return (
    <SubmitControls
      submission={submission}
      label="Save notes"
      onPress={() => submission.submit({ bookingId, ...notes, openedValues: pick(LESSON_DEFAULTS, NOTE_FIELDS) })}
    />
  );
}
