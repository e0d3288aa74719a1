import { createHmac, randomBytes } from 'node:crypto';
import { isEqualSecret } from '../secrets';

const NONCE_LIFETIME_MS = 60_000;

function isExpired(nonce: string): boolean {
  return performance.now() - parseInt(nonce) > NONCE_LIFETIME_MS;
}

/** Issues signed nonces that are bound to one address, and stores only those that were used. */
export class NonceStore {
  private readonly secret = randomBytes(32);
  private readonly highestCounts = new Map<string, number>();

  createNonce(address: string): string {
    const prefix = `${Math.floor(performance.now())}-${randomBytes(6).toString('hex')}`;
    return this.signNonce(prefix, address);
  }

  /** Returns false for a nonce that is forged or expired, or for a replayed `nonceCount`. */
  consumeNonce(nonce: string, nonceCount: number, address: string): boolean {
    for (const usedNonce of this.highestCounts.keys()) {
      if (isExpired(usedNonce)) this.highestCounts.delete(usedNonce);
    }
    const [prefix = ''] = nonce.split('.');
    if (!isEqualSecret(nonce, this.signNonce(prefix, address)) || isExpired(nonce)) return false;
    if (nonceCount <= (this.highestCounts.get(nonce) ?? 0)) return false;
    this.highestCounts.set(nonce, nonceCount);
    return true;
  }

  private signNonce(prefix: string, address: string): string {
    const signature = createHmac('sha256', this.secret)
      .update(`${prefix} ${address}`)
      .digest('hex');
    return `${prefix}.${signature.slice(0, 32)}`;
  }
}
