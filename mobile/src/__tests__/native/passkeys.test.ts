import { native } from './support/nativeModules';
import { passkeys } from '../../native/passkeys';
import { createNativeError } from './support/nativeEvents';

const requestOptions = { challenge: 'Y2hhbGxlbmdl', rpId: 'foyer.example.com' };
const nativeCredential = { id: 'Y3JlZA', response: { clientDataJSON: 'e30' } };

it('passes the request options to the OS', async () => {
  native.Passkey.get.mockResolvedValue(nativeCredential);

  await passkeys.getAssertion(requestOptions);

  expect(native.Passkey.get.mock.lastCall[0]).toBe(
    '{"challenge":"Y2hhbGxlbmdl","rpId":"foyer.example.com"}',
  );
});

it.each([
  ['an object', nativeCredential],
  ['a JSON string', JSON.stringify(nativeCredential)],
])('returns a complete WebAuthn credential when the native result is %s', async (_form, result) => {
  native.Passkey.create.mockResolvedValue(result);

  expect(await passkeys.createPasskey({ ...requestOptions, user: { id: 'dXNlcg' } })).toEqual({
    status: 'success',
    credential: {
      id: 'Y3JlZA',
      rawId: 'Y3JlZA',
      type: 'public-key',
      clientExtensionResults: {},
      response: { clientDataJSON: 'e30' },
    },
  });
});

it.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredential'],
  ['NotSupported', 'unsupported'],
  ['NoCreateOption', 'unsupported'],
  ['BadConfiguration', 'failed'],
  ['RequestFailed', 'failed'],
])('reports error %s as %s', async (code, expectedStatus) => {
  native.Passkey.get.mockRejectedValue(createNativeError(code));

  expect(await passkeys.getAssertion(requestOptions)).toEqual({ status: expectedStatus });
});
