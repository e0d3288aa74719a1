import { z } from 'zod';
import { emailSchema, nameSchema, removeCodeSeparators } from './common';
import type { EndpointTable } from './endpoint';

export const enrolmentCodeSchema = z
  .string()
  .overwrite(removeCodeSeparators)
  .regex(/^\d{8}$/, 'Enter the 8-digit code from the email');

/** WebAuthn creation or request options in their JSON form. The authenticator reads the rest. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });
export type PasskeyOptions = z.output<typeof passkeyOptionsSchema>;

/** A WebAuthn credential in its JSON form. The backend's WebAuthn library validates the rest. */
export const passkeyCredentialSchema = z.looseObject({
  id: z.base64url().max(1400),
  response: z.looseObject({
    clientDataJSON: z
      .string()
      .max(10_000)
      .regex(/^[\w+/=-]*$/),
  }),
});
export type PasskeyCredential = z.output<typeof passkeyCredentialSchema>;

const emailBodySchema = z.object({ email: emailSchema });
const verifyBodySchema = emailBodySchema.extend({
  credential: passkeyCredentialSchema,
  phoneName: nameSchema.default('Phone'),
});
const tokenResponseSchema = z.object({ token: z.string() });

export const authEndpoints = {
  sendEnrolmentCode: {
    method: 'post',
    path: '/auth/enrolment/code',
    summary: 'Email a code that enrols a passkey',
    isPublic: true,
    body: emailBodySchema,
  },
  getEnrolmentOptions: {
    method: 'post',
    path: '/auth/enrolment/options',
    summary: 'Exchange the emailed code for WebAuthn creation options',
    isPublic: true,
    body: emailBodySchema.extend({ code: enrolmentCodeSchema }),
    response: passkeyOptionsSchema,
  },
  verifyEnrolment: {
    method: 'post',
    path: '/auth/enrolment/verify',
    summary: 'Store a new passkey and create a session',
    isPublic: true,
    body: verifyBodySchema,
    response: tokenResponseSchema,
  },
  getPasskeyOptions: {
    method: 'post',
    path: '/auth/passkey/options',
    summary: 'Get WebAuthn request options',
    isPublic: true,
    body: emailBodySchema,
    response: passkeyOptionsSchema,
  },
  verifyPasskey: {
    method: 'post',
    path: '/auth/passkey/verify',
    summary: 'Verify a passkey assertion and create a session',
    isPublic: true,
    body: verifyBodySchema,
    response: tokenResponseSchema,
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'Revoke the current session' },
} as const satisfies EndpointTable;
