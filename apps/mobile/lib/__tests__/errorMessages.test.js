import { ERROR_CODES } from '@ramplight/domain';
import { describeError, ERROR_MESSAGES } from '../text/errorMessages';

it('has text for every error code of the server', () => {
  expect(ERROR_CODES.filter((code) => !(code in ERROR_MESSAGES))).toEqual([]);
});

it("replaces a library's error with a general message", () => {
  expect(describeError(new Error('FirebaseError: INTERNAL')).title).toBe('Something went wrong');
});
