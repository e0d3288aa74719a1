import { authEndpoints } from '@foyer/contract/auth';
import {
  createEnrolmentOptions,
  requestEnrolmentCode,
  verifyEnrolment,
} from '../../services/auth/enrolment';
import { createPasskeyOptions, verifyPasskey } from '../../services/auth/passkeySignIn';
import { revokeSessions } from '../../services/auth/sessions';
import { defineRoute, type Route } from '../route';

export const authRoutes: Route[] = [
  defineRoute(authEndpoints.sendEnrolmentCode, ({ context, request, body }) =>
    requestEnrolmentCode(context, { ...body, ipAddress: request.ip }),
  ),
  defineRoute(authEndpoints.getEnrolmentOptions, ({ context, request, body }) =>
    createEnrolmentOptions(context, { ...body, ipAddress: request.ip }),
  ),
  defineRoute(authEndpoints.verifyEnrolment, async ({ context, request, body }) => ({
    token: await verifyEnrolment(context, { ...body, ipAddress: request.ip }),
  })),
  defineRoute(authEndpoints.getPasskeyOptions, ({ context, request, body }) =>
    createPasskeyOptions(context, { ...body, ipAddress: request.ip }),
  ),
  defineRoute(authEndpoints.verifyPasskey, async ({ context, request, body }) => ({
    token: await verifyPasskey(context, { ...body, ipAddress: request.ip }),
  })),
  defineRoute(authEndpoints.signOut, ({ context, auth }) =>
    revokeSessions(context, { id: auth.sessionId }),
  ),
];
