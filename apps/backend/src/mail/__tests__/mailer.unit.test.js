import { isAddressRefused, isPermanentFailure } from '../mailer.js';

const buildError = (command, response) => ({ command, response, responseCode: Number(response.slice(0, 3)) });

it.each(['550 No such user', '550 5.1.1 User unknown', '552 5.2.2 Mailbox full'])(
  'takes "%s" for a refused address',
  (response) => {
    expect(isAddressRefused(buildError('RCPT TO', response))).toBe(true);
  },
);

it.each([
  ['RCPT TO', '451 4.3.0 Try again'],
  ['RCPT TO', '554 5.7.1 Relay access denied'],
  ['RCPT TO', '530 Authentication required'],
  ['AUTH PLAIN', '535 5.7.8 Bad credentials'],
])('retries a message whose %s got "%s"', (command, response) => {
  expect(isPermanentFailure(buildError(command, response))).toBe(false);
});
