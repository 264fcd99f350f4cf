import { useState } from 'react';
import { useSubmit } from './useSubmit';

/**
 * useSubmit for a request that can fail with `bookings_affected`. That failure becomes `review`, { bookings, input },
 * for an AffectedBookingsSheet to show.
 */
export function useSubmitWithReview(sendRequest, options) {
  const [review, setReview] = useState(null);
  const handleError = (error, input) =>
    setReview(error.code === 'bookings_affected' ? { bookings: error.details.bookings, input } : null);
  const submission = useSubmit(sendRequest, { ...options, onError: handleError });
  return {
    ...submission,
    error: submission.error?.code === 'bookings_affected' ? null : submission.error,
    review,
    closeReview: () => setReview(null),
  };
}
