import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { waitUntil } from '../../../test/support/waitUntil';
import { createLogger } from '../../src/core/logger';
import { backend, requestAs, setUpBackend } from '../support/testBackend';

const logLines: string[] = [];
setUpBackend({}, createLogger('info', { write: (line) => logLines.push(line) }));

function postSignIn(body) {
  return requestAs(null).post('/auth/passkey/options').type('json').send(body);
}

async function renameUsersTable() {
  const { sequelize } = backend.context;
  await sequelize.query('ALTER TABLE users RENAME TO renamed_users');
  onTestFinished(async () => {
    await sequelize.query('ALTER TABLE renamed_users RENAME TO users');
  });
}

function waitForLogLine(response, message) {
  const requestId = response.headers['x-request-id'];
  return waitUntil(() =>
    logLines.find((line) => line.includes(requestId) && line.includes(message)),
  );
}

describe('the error envelope', () => {
  it.each([
    ['an unknown path', 404, 'not_found', () => requestAs(null).get('/unknown')],
    ['a missing token', 401, 'unauthenticated', () => requestAs(null).get('/me')],
    ['invalid JSON', 400, 'malformed_request', () => postSignIn('{"email":')],
    ['invalid percent-encoding', 400, 'malformed_request', () => requestAs(null).get('/calls/%E0')],
    [
      'a body over 256,000 bytes',
      413,
      'body_too_large',
      () => postSignIn({ email: 'a'.repeat(256_000) }),
    ],
  ])('reports %s as %i %s', async (_title, status, code, sendRequest) => {
    const response = await sendRequest().expect(status);

    expect(response.body).toEqual({
      error: {
        code,
        message: expect.any(String),
        requestId: response.headers['x-request-id'],
        details: [],
      },
    });
  });

  it('names each invalid field in details', async () => {
    const response = await postSignIn({ email: 'sam' }).expect(422);

    expect(response.body.error.details).toEqual([
      { field: 'email', message: 'Enter an email address, such as name@example.com' },
    ]);
  });

  it('does not disclose the cause of an internal error', async () => {
    await renameUsersTable();

    const response = await postSignIn({ email: 'sam@example.com' }).expect(500);

    expect(response.body.error.message).toBe('Something went wrong. Please try again.');
  });
});

describe('the log output', () => {
  it('has the path of a request, without its token or its query string', async () => {
    const admin = await createMember(await createProperty(), 'admin');

    const response = await requestAs(admin).get('/entrances?search=private');

    const { time, pid, hostname, requestId, durationMs, ...fields } = JSON.parse(
      await waitForLogLine(response, 'Request completed'),
    );
    expect(fields).toEqual({
      level: 30,
      msg: 'Request completed',
      method: 'GET',
      path: '/api/v1/entrances',
      status: 200,
    });
  });

  it("has a failed query's error, without the query's values", async () => {
    await renameUsersTable();

    const line = await waitForLogLine(
      await postSignIn({ email: 'private@example.com' }),
      'Request failed',
    );

    expect(JSON.parse(line).err.message).toBe('relation "users" does not exist');
    expect(line).not.toContain('private@example.com');
  });

  it.each(['authorization', 'token', 'pushToken', 'secret', 'code', 'claimCode', 'email'])(
    'redacts the field %s',
    (key) => {
      backend.context.logger.info({ [key]: 'private', body: { [key]: 'private' } }, 'Example');

      expect(JSON.parse(String(logLines.at(-1)))).toMatchObject({
        [key]: '[Redacted]',
        body: { [key]: '[Redacted]' },
      });
    },
  );
});
