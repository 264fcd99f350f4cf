import { isInstructorOrStaff, isStaff } from '../roles.js';

/** True when `member` may enter an item with these values for the member `item.memberId`. */
export function canEnterCurrencyItem(member, item, definition) {
  if (item.medicalClass === 'not_required' || definition?.entryRole === 'staff') {
    return isStaff(member);
  }
  if (definition?.entryRole === 'instructor') {
    return isInstructorOrStaff(member);
  }
  return item.memberId === member.id || isInstructorOrStaff(member);
}

/** An item is read-only to its pilot unless they entered it. Landings from a check-in change only with the booking. */
export function canEditCurrencyItem(member, item) {
  if (item.bookingId) {
    return false;
  }
  const isAuthor = item.enteredBy === member.id;
  if (item.memberId === member.id) {
    return isAuthor;
  }
  return isStaff(member) || (isAuthor && isInstructorOrStaff(member));
}

export function canVerifyCurrencyItem(member, item) {
  return isInstructorOrStaff(member) && item.memberId !== member.id;
}
