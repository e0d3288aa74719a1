import type { Logger } from 'pino';
import digest from 'sip/digest.js';
import { z } from 'zod';
import { isEqualSecret } from '../secrets';
import type { PanelConfig } from './config';
import { NonceStore } from './NonceStore';
import { sendStatelessResponse, type IncomingRequest } from './SipEndpoint';
import type { Flow } from './SipTransport';

const REALM = 'foyer';

const valueSchema = z.string().overwrite((value) => value.replace(/^"|"$/g, ''));
const credentialsSchema = z.object({
  realm: valueSchema.pipe(z.literal(REALM)),
  username: valueSchema,
  nonce: valueSchema.min(1),
  uri: valueSchema,
  response: valueSchema,
  // Panels that implement only RFC 2069 omit the following three.
  qop: valueSchema.pipe(z.literal('auth')).optional(),
  nc: valueSchema.regex(/^[\da-f]{1,8}$/i).default('1'),
  cnonce: valueSchema.optional(),
});
type Credentials = z.output<typeof credentialsSchema>;

function isFlowPermitted({ unencryptedAddress }: PanelConfig, flow: Flow): boolean {
  return unencryptedAddress ? flow.remoteAddress === unencryptedAddress : flow.protocol === 'TLS';
}

function isDigestValid(panel: PanelConfig, method: string, credentials: Credentials): boolean {
  const ha1 = digest.calculateHA1({ user: panel.username, realm: REALM, password: panel.password });
  const expectedResponse = digest.calculateDigest({ ...credentials, ha1, method });
  return isEqualSecret(credentials.response, expectedResponse);
}

/** Digest authentication (RFC 3261, 22.4), and each panel's transport restriction. */
export class Authenticator {
  private readonly nonces = new NonceStore();

  constructor(
    private readonly panels: PanelConfig[],
    private readonly logger: Logger,
  ) {}

  /** Returns the authenticated panel, or sends a 401 or 403 and returns null. */
  authenticateRequest(incoming: IncomingRequest): PanelConfig | null {
    const { request, flow } = incoming;
    const permittedPanels = this.panels.filter((panel) => isFlowPermitted(panel, flow));
    // A challenge would make a misconfigured panel send its digest in clear text.
    if (permittedPanels.length === 0) {
      return this.rejectRequest(incoming, 'no panel may use this protocol from this address');
    }

    const credentials = request.headers.authorization
      .map((header) => credentialsSchema.safeParse(header).data)
      .find(Boolean);
    if (!credentials) return this.sendChallenge(incoming, false);

    const panel = permittedPanels.find(({ username }) => username === credentials.username);
    if (!panel || !isDigestValid(panel, request.method, credentials)) {
      return this.rejectRequest(incoming, 'incorrect username or password');
    }
    // Without qop the digest does not cover nc, so the nonce is valid once.
    const nonceCount = credentials.qop ? parseInt(credentials.nc, 16) : 1;
    const isFresh = this.nonces.consumeNonce(credentials.nonce, nonceCount, flow.remoteAddress);
    return isFresh ? panel : this.sendChallenge(incoming, true);
  }

  private sendChallenge(incoming: IncomingRequest, isStale: boolean): null {
    const nonce = this.nonces.createNonce(incoming.flow.remoteAddress);
    const challenge = `Digest realm="${REALM}", nonce="${nonce}", algorithm=MD5, qop="auth", stale=${isStale}`;
    sendStatelessResponse(incoming, 401, { headers: { 'WWW-Authenticate': challenge } });
    return null;
  }

  private rejectRequest(incoming: IncomingRequest, reason: string): null {
    const { protocol, remoteAddress } = incoming.flow;
    this.logger.warn({ protocol, remoteAddress, reason }, 'SIP request rejected');
    sendStatelessResponse(incoming, 403);
    return null;
  }
}
