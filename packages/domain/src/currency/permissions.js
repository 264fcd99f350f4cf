import { isInstructor, isInstructorOrStaff, isStaff } from '../roles.js';

/** True when `member` may enter an item with these values for the member `item.memberId`. */
export function canEnterCurrencyItem(member, item, definition) {
  if (item.medicalClass === 'not_required' || definition?.entryRole === 'staff') {
    return isStaff(member);
  }
  if (definition?.entryRole === 'instructor') {
    return canVerifyCurrencyItem(member, item);
  }
  return item.memberId === member.id || isInstructorOrStaff(member);
}

/** An item is read-only to its pilot unless they entered it. Landings from a check-in change only with the booking. */
export function canEditCurrencyItem(member, item, definition) {
  if (item.isFromFlight || !canEnterCurrencyItem(member, item, definition)) {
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

/** Returns the `enteredBy` fields of a record that `member` enters. A pilot can read the names of active instructors only. */
export function getAuthorFields(member) {
  return { enteredBy: member.id, isEnteredByInstructor: isInstructor(member) };
}
