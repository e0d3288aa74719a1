import { createAssertion, createCredential } from '../../../dev/server/softwareAuthenticator';
import { waitUntil } from '../../../test/support/waitUntil';
import { backend, requestAs } from './testBackend';

export function postAuth(path: string, body: object) {
  return requestAs(null).post(`/auth/${path}`).send(body);
}

export async function requestCode(email: string) {
  function listCodes() {
    return backend.mailbox.listMail(email).flatMap((mail) => mail.text.match(/^\d{8}$/m) ?? []);
  }
  const index = listCodes().length;
  await postAuth('enrolment/code', { email }).expect(204);
  return waitUntil(() => listCodes()[index]);
}

export async function enrolPhone(email: string, phoneName = 'Pixel 9') {
  const code = await requestCode(email);
  const options = await postAuth('enrolment/options', { email, code }).expect(200);
  const response = await postAuth('enrolment/verify', {
    email,
    phoneName,
    credential: createCredential(options.body),
  }).expect(200);
  return { code, token: response.body.token };
}

export async function signChallenge(email: string) {
  return createAssertion((await postAuth('passkey/options', { email }).expect(200)).body);
}
