import { randomBytes } from 'node:crypto';
import { ProtectionProfileAes128CmHmacSha1_80, SrtcpSession, SrtpSession } from 'werift';

/** The suite that every SDES implementation must support (RFC 4568, 6.2.1). */
export const SRTP_SUITE = 'AES_CM_128_HMAC_SHA1_80';

const MASTER_KEY_BYTES = 16;
const MASTER_SALT_BYTES = 14;

/** The cryptographic state of one direction. */
export interface SrtpContext {
  rtp: SrtpSession;
  rtcp: SrtcpSession;
}

/** Returns a master key and salt in base64, as in an SDP `inline:` parameter. */
export function generateSrtpKey(): string {
  return randomBytes(MASTER_KEY_BYTES + MASTER_SALT_BYTES).toString('base64');
}

export function createSrtpContext(inlineKey: string): SrtpContext {
  const keyAndSalt = Buffer.from(inlineKey, 'base64');
  const key = keyAndSalt.subarray(0, MASTER_KEY_BYTES);
  const salt = keyAndSalt.subarray(MASTER_KEY_BYTES);
  const config = {
    profile: ProtectionProfileAes128CmHmacSha1_80,
    keys: {
      localMasterKey: key,
      localMasterSalt: salt,
      remoteMasterKey: key,
      remoteMasterSalt: salt,
    },
  };
  return { rtp: new SrtpSession(config), rtcp: new SrtcpSession(config) };
}
