import supertest from 'supertest';
import { expect, it } from 'vitest';
import { listExpectedOrigins } from '../../src/services/auth/relyingParty';
import { backend, setUpBackend } from '../support/testBackend';

const FINGERPRINT = Array(32).fill('FF').join(':');

setUpBackend({
  IOS_APP_ID: 'ABCDE12345.app.foyer',
  PUSH_RELAY_URL: 'http://127.0.0.1:1',
  ANDROID_APP_ID: 'app.foyer',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});

it('serves the iOS association file', async () => {
  const response = await supertest(backend.url).get('/.well-known/apple-app-site-association');

  expect(response.body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.foyer'] } });
});

it('serves the Android association file', async () => {
  const response = await supertest(backend.url).get('/.well-known/assetlinks.json');

  expect(response.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.foyer',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

it("derives the Android origin from the certificate's fingerprint", () => {
  expect(listExpectedOrigins(backend.context.config)).toEqual([
    'http://localhost:3000',
    `android:apk-key-hash:${'_'.repeat(42)}8`,
  ]);
});
