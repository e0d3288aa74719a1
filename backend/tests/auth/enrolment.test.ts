import { beforeEach, expect, it } from 'vitest';
import { createCredential } from '../../../dev/server/softwareAuthenticator';
import { createMember, createProperty } from '../../../test/support/factories';
import { EnrolmentCode } from '../../src/models/credentials';
import { enrolPhone, postAuth, requestCode } from '../support/signIn';
import { backend, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

let email, userId;
beforeEach(async () => {
  ({ email, userId } = await createMember(await createProperty(), 'resident'));
});

function getIncorrectCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

it('signs in with the emailed code and a new passkey', async () => {
  const phone = await enrolPhone(email);

  const response = await requestAs(phone).get('/me');

  expect(response.body.user.email).toBe(email);
});

it('accepts an email and a code typed with spaces and capitals', async () => {
  const code = await requestCode(email);

  const response = await postAuth('enrolment/options', {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 4)} ${code.slice(4)}`,
  });

  expect(response.status).toBe(200);
});

it("emails a notice with the new phone's name as escaped text", async () => {
  await enrolPhone(email, '<b>Pixel</b>');

  const notice = await backend.mailbox.waitForMail(email, 1);

  expect(notice.html).toContain('&lt;b&gt;Pixel&lt;/b&gt;');
});

it('rejects an incorrect code', async () => {
  const code = await requestCode(email);

  const response = await postAuth('enrolment/options', { email, code: getIncorrectCode(code) });

  expect(response.body.error.code).toBe('code_incorrect');
});

it('rejects a code that has been used', async () => {
  const { code } = await enrolPhone(email);

  const response = await postAuth('enrolment/options', { email, code });

  expect(response.body.error.code).toBe('code_expired');
});

it('rejects an expired code', async () => {
  const code = await requestCode(email);
  await EnrolmentCode.update({ expiresAt: new Date(Date.now() - 1000) }, { where: { userId } });

  const response = await postAuth('enrolment/options', { email, code });

  expect(response.body.error.code).toBe('code_expired');
});

it('rejects the correct code after five simultaneous incorrect attempts', async () => {
  const code = await requestCode(email);
  await Promise.all(
    Array.from({ length: 5 }, () =>
      postAuth('enrolment/options', { email, code: getIncorrectCode(code) }),
    ),
  );

  const response = await postAuth('enrolment/options', { email, code });

  expect(response.body.error.code).toBe('code_expired');
});

it("rejects a credential that was created for another account's code", async () => {
  const otherMember = await createMember(await createProperty(), 'resident');
  const options = await postAuth('enrolment/options', {
    email: otherMember.email,
    code: await requestCode(otherMember.email),
  });
  await requestCode(email);

  const response = await postAuth('enrolment/verify', {
    email,
    credential: createCredential(options.body),
  });

  expect(response.status).toBe(401);
});

it('limits an account to five codes an hour', async () => {
  await Promise.all(
    Array.from({ length: 5 }, () => postAuth('enrolment/code', { email }).expect(204)),
  );

  const response = await postAuth('enrolment/code', { email });

  expect(response.body.error).toMatchObject({
    code: 'rate_limited',
    message: 'Too many attempts. Try again in 60 minutes.',
  });
});
