import { createHash } from 'node:crypto';

export function parseDigestHeader(header: string): Record<string, string> {
  const matches = [...header.matchAll(/(\w+)=(?:"([^"]*)"|([^, ]*))/g)];
  return Object.fromEntries(matches.map((match) => [match[1], match[2] ?? match[3]]));
}

/** RFC 7616, section 3.4.1, written independently of the libraries under test. */
export function calculateDigest(fields: Record<string, string | undefined>) {
  const { username, realm, password, method, uri, nonce, nc, cnonce, qop, algorithm } = fields;
  const hashFields = (...values: unknown[]) =>
    createHash(algorithm === 'SHA-256' ? 'sha256' : 'md5')
      .update(values.join(':'))
      .digest('hex');
  const qopFields = qop ? [nc, cnonce, qop] : [];
  return hashFields(
    hashFields(username, realm, password),
    nonce,
    ...qopFields,
    hashFields(method, uri),
  );
}
