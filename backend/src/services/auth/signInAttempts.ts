import type { AppContext } from '../../context';
import { HttpError } from '../../core/errors';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimit';
import { hashToken } from '../../core/secrets';
import { User } from '../../models/accounts';

// 200 residents behind one address need 600 requests to enrol.
const ADDRESS_LIMIT: RateLimit = { name: 'sign-in-address', maxAttempts: 1000, windowSeconds: 300 };
// Keyed by address as well as email, so that another client cannot lock the account's owner out.
const ACCOUNT_LIMIT: RateLimit = { name: 'sign-in-account', maxAttempts: 30, windowSeconds: 300 };

export interface SignInAttempt {
  email: string;
  ipAddress: string | undefined;
}

/** Applies the rate limits, then returns the account that the attempt names. */
export async function findSignInUser(
  context: AppContext,
  { email, ipAddress }: SignInAttempt,
): Promise<User> {
  await consumeRateLimit(context, ADDRESS_LIMIT, String(ipAddress));
  await consumeRateLimit(context, ACCOUNT_LIMIT, hashToken(`${ipAddress}:${email}`));
  const user = await User.findOne({ where: { email } });
  if (!user) {
    throw new HttpError(
      404,
      'unknown_account',
      'No account uses this email. Check it, or ask your administrator.',
    );
  }
  return user;
}
