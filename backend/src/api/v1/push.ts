import { pushEndpoints } from '@foyer/contract/push';
import { issueAndroidPushToken, saveIosPushToken } from '../../services/push/pushTokens';
import { sendTestRing } from '../../services/push/testRing';
import { defineRoute, type Route } from '../route';

export const pushRoutes: Route[] = [
  defineRoute(pushEndpoints.issuePushToken, async ({ context, auth }) => ({
    pushToken: await issueAndroidPushToken(context, auth.sessionId),
  })),
  defineRoute(pushEndpoints.savePushToken, ({ context, auth, body }) =>
    saveIosPushToken(context, auth.sessionId, body.pushToken),
  ),
  defineRoute(pushEndpoints.sendTestRing, ({ context, auth }) =>
    sendTestRing(context, auth.sessionId),
  ),
];
