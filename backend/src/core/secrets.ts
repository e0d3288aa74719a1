import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For high-entropy secrets only. Short numeric codes need `hashCode`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Keyed by `secret`, so that a copy of the database does not allow enumerating the codes. */
export function hashCode(secret: string, scopeId: string, code: string): string {
  return createHmac('sha256', secret).update(`${scopeId}:${code}`).digest('hex');
}
