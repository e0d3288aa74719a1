import type { PasskeyCredential, PasskeyOptions } from '@foyer/contract/auth';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import dayjs from 'dayjs';
import { Op } from 'sequelize';
import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { Passkey, PasskeyChallenge } from '../../models/credentials';
import { acceptPendingInvites } from '../guests/inviteAcceptance';
import {
  getRelyingPartyId,
  listExpectedOrigins,
  PasskeyRejectedError,
  rejectPasskey,
} from './relyingParty';
import { createSession } from './sessions';
import { findSignInUser, type SignInAttempt } from './signInAttempts';

const CHALLENGE_TTL_MINUTES = 5;

export interface CredentialAttempt extends SignInAttempt {
  credential: PasskeyCredential;
  phoneName: string;
}

export async function createPasskeyOptions(
  context: AppContext,
  attempt: SignInAttempt,
): Promise<PasskeyOptions> {
  const user = await findSignInUser(context, attempt);
  const passkeys = await Passkey.findAll({ where: { userId: user.id } });
  if (passkeys.length === 0) {
    throw new HttpError(
      409,
      'no_passkey',
      'This account has no passkey yet. Set one up with an emailed code.',
    );
  }

  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    allowCredentials: passkeys.map((passkey) => ({ id: passkey.credentialId })),
    userVerification: 'required',
  });
  const expiresAt = dayjs().add(CHALLENGE_TTL_MINUTES, 'minutes').toDate();
  await PasskeyChallenge.create({ challenge: options.challenge, userId: user.id, expiresAt });
  return { ...options };
}

async function consumeChallenge(userId: string, challenge: string): Promise<boolean> {
  const deletedCount = await PasskeyChallenge.destroy({
    where: { userId, challenge, expiresAt: { [Op.gt]: new Date() } },
  });
  return deletedCount === 1;
}

/** Returns the new session's token. */
export async function verifyPasskey(
  context: AppContext,
  attempt: CredentialAttempt,
): Promise<string> {
  const user = await findSignInUser(context, attempt);
  const passkey = await Passkey.findOne({
    where: { userId: user.id, credentialId: attempt.credential.id },
  });
  if (!passkey) throw new PasskeyRejectedError();

  const verification = await verifyAuthenticationResponse({
    response: attempt.credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: Number(passkey.signCount),
    },
    expectedChallenge: (challenge) => consumeChallenge(user.id, challenge),
    expectedOrigin: listExpectedOrigins(context.config),
    expectedRPID: getRelyingPartyId(context.config),
  }).catch((error: unknown) => rejectPasskey(context, error));
  if (!verification.verified) throw new PasskeyRejectedError();

  await passkey.update({
    signCount: String(verification.authenticationInfo.newCounter),
    lastUsedAt: new Date(),
  });
  await acceptPendingInvites(context, user.id);
  return createSession({ userId: user.id, passkeyId: passkey.id, phoneName: attempt.phoneName });
}

export async function deleteExpiredChallenges(): Promise<void> {
  await PasskeyChallenge.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
}
