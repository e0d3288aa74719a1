import { Router } from 'express';
import type { Config } from '../config';

/** Serves the association files that authorise the app to use this domain's passkeys. */
export function createWellKnownRouter(config: Config): Router {
  const router = Router();
  if (config.IOS_APP_ID) {
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: [config.IOS_APP_ID] } });
    });
  }
  if (config.ANDROID_APP_ID) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: config.ANDROID_APP_ID,
            sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
          },
        },
      ]);
    });
  }
  return router;
}
