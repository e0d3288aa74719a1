import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEntrance } from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import { AccessEvent } from '../../src/models/logs';
import {
  createAnsweredCall,
  createRingingCall,
  flushEvents,
  getCallState,
  postCallOffer,
  sendCallRequest,
  sendCallUnlock,
  startCall,
} from '../support/calls';
import { setUpBackend } from '../support/testBackend';
import { listEventResults } from '../support/unlock';

setUpBackend();

async function createUnconfirmedCallUnlock() {
  const fixtures = await createAnsweredCall();
  const { controller, phone, call } = fixtures;
  controller.commandHandlers['relay:pulse'] = () => ({ status: 'unknown' });
  const response = await sendCallUnlock(phone, call);
  const commandId = String((await controller.waitForEvent('relay:pulse')).commandId);
  const confirmPulse = () => controller.sendReport('relay:result', { commandId, status: 'pulsed' });
  return { ...fixtures, response, confirmPulse };
}

describe('call:unlock during a conversation', () => {
  it('sets the outcome to unlocked and leaves the call live', async () => {
    const { phone, call } = await createAnsweredCall();

    await sendCallUnlock(phone, call);

    expect(await getCallState(call)).toEqual({ outcome: 'unlocked', isEnded: false });
  });

  it.each(['call', 'watch'])('logs a granted AccessEvent with the method %s', async (method) => {
    const { phone, call } = await createAnsweredCall();

    const response = await sendCallUnlock(phone, call, { method });

    expect(await AccessEvent.findByPk(response.data.accessEventId)).toMatchObject({
      method,
      result: 'granted',
    });
  });

  it('sends call:door-open to the panel and to the answering phone only', async () => {
    const { controller, phone, otherPhone, call } = await createAnsweredCall();

    await sendCallUnlock(phone, call);
    await flushEvents(otherPhone);

    expect(await controller.waitForEvent('call:door-open')).toEqual({ sessionId: call.sessionId });
    expect(await phone.waitForEvent('call:door-open')).toEqual({ callId: call.id });
    expect(otherPhone.listEvents('call:door-open')).toEqual([]);
  });

  it('pulses and announces once for a repeated requestId', async () => {
    const { controller, phone, call } = await createAnsweredCall();
    const requestId = randomUUID();

    await sendCallUnlock(phone, call, { requestId });
    await sendCallUnlock(phone, call, { requestId });
    await flushEvents(controller);

    expect(controller.listEvents('relay:pulse')).toHaveLength(1);
    expect(controller.listEvents('call:door-open')).toHaveLength(1);
  });

  it('does not pulse for a phone that lost the answer', async () => {
    const { controller, otherPhone, call } = await createAnsweredCall();

    expect((await sendCallUnlock(otherPhone, call)).error.code).toBe('answered_elsewhere');
    expect(controller.listEvents('relay:pulse')).toEqual([]);
  });

  it('does not pulse after the call has ended', async () => {
    const { controller, phone, call } = await createAnsweredCall();
    await controller.sendReport('call:end', { sessionId: call.sessionId });

    expect((await sendCallUnlock(phone, call)).error.code).toBe('call_ended');
    expect(controller.listEvents('relay:pulse')).toEqual([]);
  });
});

describe('call:unlock without a conversation', () => {
  it.each(['call', 'watch'])(
    'ends a ringing call after the announcement, by %s',
    async (method) => {
      const { controller, resident, phone, call } = await createRingingCall();
      await postCallOffer(resident, call);
      const commandNames: string[] = [];
      controller.socket.onAny((name) => commandNames.push(name));

      await sendCallUnlock(phone, call, { method });
      await controller.waitForEvent('call:ended');

      expect(commandNames).toEqual([
        'call:answered',
        'relay:pulse',
        'call:door-open',
        'call:ended',
      ]);
      expect(await getCallState(call)).toEqual({ outcome: 'unlocked', isEnded: true });
    },
  );

  it('ends an answered call whose phone has no media session', async () => {
    const { phone, call } = await createRingingCall();
    await sendCallRequest(phone, 'call:answer', call);

    await sendCallUnlock(phone, call);

    expect(await phone.waitForEvent('call:ended')).toEqual({
      callId: call.id,
      outcome: 'unlocked',
    });
  });

  it('pulses once when two phones unlock simultaneously', async () => {
    const { entrance, phone, otherPhone, call } = await createRingingCall();

    await Promise.all([sendCallUnlock(phone, call), sendCallUnlock(otherPhone, call)]);

    expect(await listEventResults(entrance)).toEqual(['granted']);
  });

  it('logs a denial and leaves the call ringing', async () => {
    const { entrance, phone, call } = await createRingingCall({
      requireNearby: true,
      lat: 51.5,
      lng: 0,
    });

    await sendCallUnlock(phone, call, { location: { lat: 51.509, lng: 0, accuracyM: 10 } });

    expect(await listEventResults(entrance)).toEqual(['denied_location']);
    expect(await getCallState(call)).toEqual({ outcome: 'ringing', isEnded: false });
  });

  it('pulses only the second relay when two entrances ring and the user unlocks the second', async () => {
    const { property, credentials, controller, resident, phone } = await createRingingCall();
    const gate = await createEntrance(property, {
      name: 'Gate',
      controllerId: credentials.id,
      relay: 2,
    });
    await AccessGrant.create({ membershipId: resident.membershipId, entranceId: gate.id });

    await sendCallUnlock(phone, await startCall(controller, { relay: 2 }));

    expect(controller.listEvents('relay:pulse')).toMatchObject([{ relay: 2 }]);
  });
});

describe('an unconfirmed call:unlock', () => {
  it('is not announced', async () => {
    const { controller, response, call } = await createUnconfirmedCallUnlock();

    await flushEvents(controller);

    expect(response.error.code).toBe('unconfirmed');
    expect(controller.listEvents('call:door-open')).toEqual([]);
    expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: false });
  });

  it('is announced when the pulse is confirmed late', async () => {
    const { controller, call, confirmPulse } = await createUnconfirmedCallUnlock();

    await confirmPulse();

    expect(await controller.waitForEvent('call:door-open')).toEqual({ sessionId: call.sessionId });
  });

  it('sets the outcome to unlocked when the pulse is confirmed after the call has ended', async () => {
    const { phone, call, confirmPulse } = await createUnconfirmedCallUnlock();
    await sendCallRequest(phone, 'call:hang-up', call);

    await confirmPulse();

    await expect.poll(() => getCallState(call)).toEqual({ outcome: 'unlocked', isEnded: true });
  });
});
