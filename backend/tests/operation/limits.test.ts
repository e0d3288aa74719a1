import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMember, createProperty } from '../../../test/support/factories';
import { createAddressRateLimiter } from '../../src/middleware/rateLimiter';
import { Session } from '../../src/models/credentials';
import { disconnectRevokedSockets } from '../../src/realtime/socketSessions';
import { backend, connectPhone, setUpBackend } from '../support/testBackend';

setUpBackend();

async function createConnectedResident() {
  const resident = await createMember(await createProperty(), 'resident');
  return { resident, socket: (await connectPhone(resident)).socket };
}

/** A limiter that has counted 20,000 requests from 192.0.2.1. */
async function createExhaustedLimiter() {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const middleware = createAddressRateLimiter();
  const handleRequest = (ip) => middleware({ ip }, {}, () => undefined);
  await Promise.all(Array.from({ length: 20_000 }, () => handleRequest('192.0.2.1')));
  return handleRequest;
}

describe('the HTTP rate limit', () => {
  it('refuses request 20,001 from one address', async () => {
    const handleRequest = await createExhaustedLimiter();

    await expect(handleRequest('192.0.2.1')).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
    });
  });

  it('does not affect another address', async () => {
    const handleRequest = await createExhaustedLimiter();

    await expect(handleRequest('192.0.2.2')).resolves.toBeUndefined();
  });
});

describe("a phone's socket", () => {
  it('is refused for an unknown token', async () => {
    await expect(connectPhone({ token: 'unknown' })).rejects.toThrow('unauthenticated');
  });

  it.each([
    ['call:answer', [{ callId: 7 }], 'invalid_input'],
    ['call:answer', [], 'invalid_input'],
    ['constructor', [{}], 'not_found'],
  ])('acknowledges %s with the arguments %j as %s', async (name, args, expectedCode) => {
    const { socket } = await createConnectedResident();

    expect((await socket.emitWithAck(name, ...args)).error.code).toBe(expectedCode);
  });

  it('refuses event 201 within 10 s', async () => {
    const { socket } = await createConnectedResident();

    const responses = await Promise.all(
      Array.from({ length: 201 }, () => socket.emitWithAck('call:answer', {})),
    );

    expect(responses.slice(199).map(({ error }) => error.code)).toEqual([
      'invalid_input',
      'rate_limited',
    ]);
  });

  it('is closed by a message over 3,000,000 bytes', async () => {
    const { socket } = await createConnectedResident();

    socket.emit('call:answer', 'a'.repeat(3_000_000));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('is closed when its session is deleted without a message to this node', async () => {
    const { resident, socket } = await createConnectedResident();
    await Session.destroy({ where: { userId: resident.userId } });

    await disconnectRevokedSockets(backend.context);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
