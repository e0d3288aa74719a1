import { describe, expect, it } from 'vitest';
import { waitUntil } from '../../../test/support/waitUntil';
import { endExpiredCalls } from '../../src/services/calls/deadlines';
import {
  createAnsweredCall,
  createRingingCall,
  getCallState,
  sendCallRequest,
  sendCallStart,
} from '../support/calls';
import { backend, connectController, setUpBackend } from '../support/testBackend';

setUpBackend();

const PAST_TIME = new Date('2020-01-01T00:00:00Z');

async function createCallWithoutController() {
  const fixtures = await createAnsweredCall();
  fixtures.controller.close();
  await waitUntil(async () => (await fixtures.call.reload()).reconnectDeadline);
  return fixtures;
}

describe('ringDeadline', () => {
  it('ends an unanswered call as missed, on the phones and the panel', async () => {
    const { controller, phone, call } = await createRingingCall();

    await call.update({ ringDeadline: PAST_TIME });

    expect(await phone.waitForEvent('call:ended')).toEqual({ callId: call.id, outcome: 'missed' });
    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });

  it('does not end an answered call', async () => {
    const { call } = await createAnsweredCall();
    await call.update({ ringDeadline: PAST_TIME });

    await endExpiredCalls(backend.context);

    expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: false });
  });
});

describe('callDeadline', () => {
  it('ends an answered call', async () => {
    const { phone, call } = await createAnsweredCall();

    await call.update({ callDeadline: PAST_TIME });

    expect(await phone.waitForEvent('call:ended')).toEqual({
      callId: call.id,
      outcome: 'answered',
    });
  });
});

describe('a call whose controller disconnects', () => {
  it('stays live until reconnectDeadline', async () => {
    const { call } = await createCallWithoutController();

    await endExpiredCalls(backend.context);

    expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: false });
  });

  it('ends at reconnectDeadline', async () => {
    const { phone, call } = await createCallWithoutController();

    await call.update({ reconnectDeadline: PAST_TIME });

    expect(await phone.waitForEvent('call:ended')).toEqual({
      callId: call.id,
      outcome: 'answered',
    });
  });

  it('has no reconnectDeadline once a new connection repeats call:start', async () => {
    const { credentials, call } = await createCallWithoutController();

    await sendCallStart(await connectController(credentials), { sessionId: call.sessionId });
    await endExpiredCalls(backend.context);

    expect((await call.reload()).reconnectDeadline).toBeNull();
  });

  it('keeps its reconnectDeadline when the controller restarts without the call', async () => {
    const { credentials, call } = await createCallWithoutController();
    const { reconnectDeadline } = call;

    await connectController(credentials);
    await endExpiredCalls(backend.context);

    expect((await call.reload()).reconnectDeadline).toEqual(reconnectDeadline);
  });

  it('sends commands to the connection that repeated call:start', async () => {
    const { credentials, phone, call } = await createCallWithoutController();
    const controller = await connectController(credentials);
    await sendCallStart(controller, { sessionId: call.sessionId });

    await sendCallRequest(phone, 'call:hang-up', call);

    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });
});
