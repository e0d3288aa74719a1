import { allowOnly, allowSignedIn, expectForEveryone, type RouteTable } from './statuses';

const email = ':email';
const unsignedCredential = { id: 'AAAA', response: { clientDataJSON: 'e30' } };

export const ACCOUNT_ROUTES: RouteTable = {
  'POST /auth/enrolment/code': { statuses: expectForEveryone(204), body: { email } },
  'POST /auth/passkey/options': { statuses: expectForEveryone(200), body: { email } },
  // No session, not even an admin's, substitutes for the emailed code or the passkey.
  'POST /auth/enrolment/options': {
    statuses: expectForEveryone(401),
    body: { email, code: '12345678' },
  },
  'POST /auth/enrolment/verify': {
    statuses: expectForEveryone(401),
    body: { email, credential: unsignedCredential },
  },
  'POST /auth/passkey/verify': {
    statuses: expectForEveryone(401),
    body: { email, credential: unsignedCredential },
  },
  'POST /auth/sign-out': { statuses: allowSignedIn(204) },

  'GET /me': { statuses: allowSignedIn(200) },
  // otherAdmin is the last admin of their organisation.
  'DELETE /me': { statuses: { ...allowSignedIn(204), otherAdmin: 409 } },
  'GET /me/sessions': { statuses: allowSignedIn(200) },
  'DELETE /me/sessions/:sessionId': { statuses: allowOnly(204, 'resident') },
  'GET /me/passkeys': { statuses: allowSignedIn(200) },
  'DELETE /me/passkeys/:passkeyId': { statuses: allowOnly(204, 'resident') },
  'POST /me/revoke-other-phones': { statuses: allowSignedIn(204) },
  'POST /me/push-token': { statuses: allowSignedIn(201) },
  'PUT /me/push-token': { statuses: allowSignedIn(204), body: { pushToken: 'ab'.repeat(32) } },
  'POST /me/test-ring': { statuses: allowSignedIn(204) },
};
