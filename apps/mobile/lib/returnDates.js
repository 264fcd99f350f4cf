/** The return date of an aircraft or instructor that is not expected back. It sorts after every real date. */
export const NO_RETURN_DATE = '9999-12-31';

export function listBookingsBefore(bookings, returnDate) {
  return bookings.filter(({ localDates }) => localDates[0] < returnDate);
}
