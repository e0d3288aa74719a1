import type { PasskeyOptions } from '@foyer/contract/auth';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { Op } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { HttpError } from '../../core/errors';
import { enqueueJob } from '../../core/jobs';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimit';
import { hashCode } from '../../core/secrets';
import { EnrolmentCode, Passkey } from '../../models/credentials';
import { acceptPendingInvites } from '../guests/inviteAcceptance';
import { enrolmentCodeJob, newPasskeyNoticeJob } from './enrolmentMail';
import type { CredentialAttempt } from './passkeySignIn';
import {
  getRelyingPartyId,
  listExpectedOrigins,
  PasskeyRejectedError,
  rejectPasskey,
} from './relyingParty';
import { createSession } from './sessions';
import { findSignInUser, type SignInAttempt } from './signInAttempts';

const MAX_CODE_ATTEMPTS = 5;
const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'enrolment-code',
  maxAttempts: 5,
  windowSeconds: 3600,
};

class CodeExpiredError extends HttpError {
  constructor() {
    super(401, 'code_expired', 'That code is no longer valid. Ask for a new one.');
  }
}

export async function requestEnrolmentCode(
  context: AppContext,
  attempt: SignInAttempt,
): Promise<void> {
  const user = await findSignInUser(context, attempt);
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, user.id);
  await enqueueJob(context, enrolmentCodeJob, { userId: user.id });
}

// One statement compares and counts, so that concurrent guesses cannot exceed MAX_CODE_ATTEMPTS.
async function checkCode(context: AppContext, userId: string, code: string): Promise<void> {
  const [row] = await selectRows<{ isMatch: boolean }>(
    context,
    `UPDATE enrolment_codes SET failed_attempt_count = failed_attempt_count + (code_hash <> $codeHash)::integer
     WHERE user_id = $userId AND expires_at > now() AND failed_attempt_count < $maxAttempts
     RETURNING code_hash = $codeHash AS "isMatch"`,
    {
      userId,
      codeHash: hashCode(context.config.PIN_SECRET, userId, code),
      maxAttempts: MAX_CODE_ATTEMPTS,
    },
  );
  if (!row) throw new CodeExpiredError();
  if (!row.isMatch) {
    throw new HttpError(
      401,
      'code_incorrect',
      'That code is not right. Check the newest email and try again.',
    );
  }
}

export async function createEnrolmentOptions(
  context: AppContext,
  attempt: SignInAttempt & { code: string },
): Promise<PasskeyOptions> {
  const user = await findSignInUser(context, attempt);
  await checkCode(context, user.id, attempt.code);
  const options = await generateRegistrationOptions({
    rpName: 'Foyer',
    rpID: getRelyingPartyId(context.config),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.name,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await EnrolmentCode.update({ challenge: options.challenge }, { where: { userId: user.id } });
  return { ...options };
}

/** Returns the new session's token. The code is consumed here, so a cancelled prompt can be retried. */
export async function verifyEnrolment(
  context: AppContext,
  attempt: CredentialAttempt,
): Promise<string> {
  const { id: userId } = await findSignInUser(context, attempt);
  const enrolmentCode = await EnrolmentCode.findOne({
    where: { userId, expiresAt: { [Op.gt]: new Date() } },
  });
  const challenge = enrolmentCode?.challenge;
  if (!challenge) throw new CodeExpiredError();

  const verification = await verifyRegistrationResponse({
    response: attempt.credential as unknown as RegistrationResponseJSON,
    expectedChallenge: challenge,
    expectedOrigin: listExpectedOrigins(context.config),
    expectedRPID: getRelyingPartyId(context.config),
  }).catch((error: unknown) => rejectPasskey(context, error));
  if (!verification.verified) throw new PasskeyRejectedError();

  const { phoneName } = attempt;
  const { id: credentialId, publicKey, counter } = verification.registrationInfo.credential;
  const passkey = await context.sequelize.transaction(async (transaction) => {
    const deletedCount = await EnrolmentCode.destroy({ where: { userId, challenge }, transaction });
    if (deletedCount === 0) throw new CodeExpiredError();
    await enqueueJob(context, newPasskeyNoticeJob, { userId, phoneName }, transaction);
    return Passkey.create(
      {
        userId,
        credentialId,
        publicKey: Buffer.from(publicKey),
        signCount: String(counter),
        phoneName,
      },
      { transaction },
    );
  });
  await acceptPendingInvites(context, userId);
  return createSession({ userId, passkeyId: passkey.id, phoneName });
}
