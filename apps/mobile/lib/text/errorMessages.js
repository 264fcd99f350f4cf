import { ACCOUNT_ERRORS } from './errors/accountErrors';
import { ADMINISTRATION_ERRORS } from './errors/administrationErrors';
import { BOOKING_ERRORS } from './errors/bookingErrors';
import { DISPATCH_ERRORS } from './errors/dispatchErrors';
import { IMPORT_ERRORS } from './errors/importErrors';

/** For each error code, a function from the error's details to [title, detail]. */
export const ERROR_MESSAGES = {
  ...ACCOUNT_ERRORS,
  ...BOOKING_ERRORS,
  ...DISPATCH_ERRORS,
  ...ADMINISTRATION_ERRORS,
  ...IMPORT_ERRORS,
};

/** Returns the { title, detail } to show for an error. A library's own message never reaches the user. */
export function describeError({ code, details = {} }) {
  const [title, detail] = (ERROR_MESSAGES[code] ?? ERROR_MESSAGES.internal)(details);
  return { title, detail };
}

export function formatErrorSentence(error) {
  const { title, detail } = describeError(error);
  return `${title}. ${detail}`;
}

/** As describeError, for a time that was already taken when it was chosen. `pilotName` names a pilot other than the user. */
export function describeKnownConflict(error, pilotName) {
  if (error.code === 'slot_taken') {
    return { title: `The ${error.details.resource} is booked then`, detail: 'Choose another time.' };
  }
  const message = describeError(error);
  return error.code === 'pilot_busy' && pilotName
    ? { ...message, title: `${pilotName} already has a booking then` }
    : message;
}
