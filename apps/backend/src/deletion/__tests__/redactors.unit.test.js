import { createRedactors } from '../redactors.js';

const { redactText, redactOwnText } = createRedactors({ fullName: 'José Brake', email: null, phone: '(303) 555-0142' });

it.each(['303-555-0142', '+1 303.555.0142', '303/555/0142', '303–555–0142x2', '5550142', 'JOSE BRAKE'])(
  'removes %s from any text',
  (value) => {
    expect(redactText(`Call ${value}.`)).toBe('Call [removed].');
  },
);

it.each(['720-555-0142', '555-01420', 'José Ruiz'])("keeps %s in another member's text", (value) => {
  expect(redactText(value)).toBe(value);
});

it("removes a part of the name from the member's own text, but not an ordinary word", () => {
  expect(redactOwnText('Left brake is soft. Ask Jose')).toBe('Left brake is soft. Ask [removed]');
});

it("keeps a one-word name in another member's text", () => {
  expect(createRedactors({ fullName: 'Max' }).redactText('Max RPM is 2200')).toBe('Max RPM is 2200');
});
