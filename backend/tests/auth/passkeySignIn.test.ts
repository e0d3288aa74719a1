import { beforeEach, expect, it } from 'vitest';
import { createTestPasskey } from '../../../dev/server/softwareAuthenticator';
import { createMember, createProperty } from '../../../test/support/factories';
import { PasskeyChallenge } from '../../src/models/credentials';
import { postAuth, signChallenge } from '../support/signIn';
import { requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

async function createMemberWithPasskey() {
  const member = await createMember(await createProperty(), 'resident');
  await createTestPasskey({ id: member.userId, email: member.email });
  return member;
}

let email, userId;
beforeEach(async () => {
  ({ email, userId } = await createMemberWithPasskey());
});

it('returns a session token for a valid assertion', async () => {
  const { body: phone } = await postAuth('passkey/verify', {
    email,
    credential: await signChallenge(email),
  });

  const response = await requestAs(phone).get('/me');

  expect(response.body).toMatchObject({ user: { email }, memberships: [{ role: 'resident' }] });
});

it('returns unknown_account for an unknown email', async () => {
  const response = await postAuth('passkey/options', { email: 'unknown@example.com' });

  expect(response.body.error.code).toBe('unknown_account');
});

it('returns no_passkey for an account that has not enrolled', async () => {
  const member = await createMember(await createProperty(), 'resident');

  const response = await postAuth('passkey/options', { email: member.email });

  expect(response.body.error.code).toBe('no_passkey');
});

it('rejects a replayed assertion', async () => {
  const credential = await signChallenge(email);
  await postAuth('passkey/verify', { email, credential }).expect(200);

  const response = await postAuth('passkey/verify', { email, credential });

  expect(response.body.error.code).toBe('passkey_rejected');
});

it('rejects an assertion of an expired challenge', async () => {
  const credential = await signChallenge(email);
  await PasskeyChallenge.update({ expiresAt: new Date(0) }, { where: { userId } });

  const response = await postAuth('passkey/verify', { email, credential });

  expect(response.body.error.code).toBe('passkey_rejected');
});

it('rejects an assertion with an invalid signature', async () => {
  const credential = await signChallenge(email);
  credential.response.signature = (await signChallenge(email)).response.signature;

  const response = await postAuth('passkey/verify', { email, credential });

  expect(response.body.error.code).toBe('passkey_rejected');
});

it("rejects another account's passkey", async () => {
  const otherMember = await createMemberWithPasskey();

  const response = await postAuth('passkey/verify', {
    email,
    credential: await signChallenge(otherMember.email),
  });

  expect(response.body.error.code).toBe('passkey_rejected');
});

it('limits one address to 30 attempts on an account', async () => {
  await Promise.all(
    Array.from({ length: 30 }, () => postAuth('passkey/options', { email }).expect(200)),
  );

  const response = await postAuth('passkey/options', { email });

  expect(response.status).toBe(429);
});
