import { createHash, timingSafeEqual } from 'node:crypto';

function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** Compares in constant time. Hashing gives both operands the same length. */
export function isEqualSecret(received: string, expected: string): boolean {
  return timingSafeEqual(hashSecret(received), hashSecret(expected));
}
