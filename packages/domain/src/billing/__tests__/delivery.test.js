import { applyAttemptResult, getBillingDifference, getHttpOutcome, shouldRebuildDelivery } from '../delivery.js';

/** Returns the delivery after attempts that each got an HTTP status or, for null, timed out. */
function applyAttempts(httpStatuses) {
  let delivery = { attemptCount: 0, hasUnansweredAttempt: false };
  for (const httpStatus of httpStatuses) {
    delivery = applyAttemptResult(delivery, {
      outcome: httpStatus ? getHttpOutcome(httpStatus) : 'timeout',
      httpStatus,
    });
  }
  return delivery;
}

describe('applyAttemptResult', () => {
  it.each([
    [200, 'sent'],
    [204, 'sent'],
    [307, 'stopped'],
    [400, 'stopped'],
    [401, 'stopped'],
    [408, 'queued'],
    [429, 'queued'],
    [503, 'queued'],
    [null, 'queued'],
  ])('after httpStatus=%s is %s', (httpStatus, expected) => {
    expect(applyAttempts([httpStatus]).state).toBe(expected);
  });

  it.each([
    [5, 'queued'],
    [6, 'stopped'],
  ])('after %s failures is %s', (attemptCount, expected) => {
    expect(applyAttempts(Array(attemptCount).fill(503)).state).toBe(expected);
  });
});

describe('shouldRebuildDelivery', () => {
  it.each([
    [[400], true],
    [[404], true],
    [[429, 401], true],
    [[503, 401], false],
    [[500, 401], false],
    [[null, 422], false],
    [[503], false],
    [[307], false],
    [[null, 401], false],
    [[502, 401], false],
    [[504, 409], false],
  ])('after %j is %s', (httpStatuses, expected) => {
    expect(shouldRebuildDelivery(applyAttempts(httpStatuses))).toBe(expected);
  });
});

describe('getBillingDifference', () => {
  it.each([
    [1201.5, null],
    [1201.3, { hobbsTime: -0.2, instructorTime: 0 }],
  ])('compares hobbsIn=%s with 1.5 billed hours', (hobbsIn, expected) => {
    expect(
      getBillingDifference({ hobbsOut: 1200, hobbsIn, instructorTime: 0 }, { hobbsTime: 1.5, instructorTime: 0 }),
    ).toEqual(expected);
  });
});
