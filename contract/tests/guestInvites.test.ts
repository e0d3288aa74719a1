import { expect, it } from 'vitest';
import { getInviteState } from '../src/guestInvites';

it.each([
  ['pending', 6, {}],
  ['expired', 7, {}],
  ['expired', 3, { validTo: new Date(3) }],
  ['accepted', 29, { acceptedAt: new Date(1) }],
  ['expired', 30, { acceptedAt: new Date(1) }],
  ['revoked', 30, { acceptedAt: new Date(1), revokedAt: new Date(2) }],
])('is %s at %i with acceptDeadline 7, validTo 30 and %j', (expectedState, now, fields) => {
  const invite = {
    acceptDeadline: new Date(7),
    validTo: new Date(30),
    acceptedAt: null,
    revokedAt: null,
  };

  expect(getInviteState({ ...invite, ...fields }, new Date(now))).toBe(expectedState);
});
