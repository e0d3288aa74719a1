import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPinStatus } from '../src/pinStatus';

const PARAMETERS = { seed: 482_913, numRuns: 1000 };

// A narrow range makes equal timestamps frequent.
const dateArbitrary = fc.integer({ min: 0, max: 20 }).map((time) => new Date(time));
const pinArbitrary = fc.record({
  revoked: fc.boolean(),
  validFrom: dateArbitrary,
  validTo: fc.option(dateArbitrary),
  usesLeft: fc.option(fc.nat(2)),
});

it.each([
  ['revoked', 5, { revoked: true }],
  ['scheduled', 9, { usesLeft: 0 }],
  ['active', 10, {}],
  ['active', 20, { usesLeft: 1 }],
  ['active', 99, { validTo: null }],
  ['expired', 21, {}],
  ['expired', 15, { usesLeft: 0 }],
])('is %s at %i in a window from 10 to 20 with %j', (expectedStatus, now, fields) => {
  const pin = { revoked: false, validFrom: new Date(10), validTo: new Date(20), usesLeft: null };

  expect(getPinStatus({ ...pin, ...fields }, new Date(now))).toBe(expectedStatus);
});

it('is active exactly when it is unrevoked, inside its window and has a use left', () => {
  const property = fc.property(pinArbitrary, dateArbitrary, (pin, now) => {
    const isInWindow = pin.validFrom <= now && now <= (pin.validTo ?? now);
    expect(getPinStatus(pin, now) === 'active').toBe(
      !pin.revoked && isInWindow && (pin.usesLeft ?? 1) > 0,
    );
  });

  fc.assert(property, PARAMETERS);
});

it('never returns to an earlier status as time passes', () => {
  const statuses = ['scheduled', 'active', 'expired', 'revoked'];
  const property = fc.property(pinArbitrary, dateArbitrary, fc.nat(20), (pin, now, delayMs) => {
    const laterStatus = getPinStatus(pin, new Date(now.getTime() + delayMs));
    expect(statuses.indexOf(laterStatus)).toBeGreaterThanOrEqual(
      statuses.indexOf(getPinStatus(pin, now)),
    );
  });

  fc.assert(property, PARAMETERS);
});
