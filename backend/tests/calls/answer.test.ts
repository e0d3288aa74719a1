import { describe, expect, it } from 'vitest';
import { createMember, createProperty, createUnit } from '../../../test/support/factories';
import { AccessGrant } from '../../src/models/grants';
import {
  createAnsweredCall,
  createRingingCall,
  flushEvents,
  getCallState,
  sendCallRequest,
  startCall,
} from '../support/calls';
import { createSecondSession } from '../support/sessions';
import { connectPhone, requestAs, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance } from '../support/unlock';

setUpBackend();

describe('call:answer', () => {
  it('gives one winner for fifty simultaneous answers', async () => {
    const { controller, property, entrance } = await createOnlineEntrance();
    const phones = await Promise.all(
      Array.from({ length: 50 }, async () =>
        connectPhone(await createMember(property, 'resident', { entranceIds: [entrance.id] })),
      ),
    );
    const call = await startCall(controller);

    const responses = await Promise.all(
      phones.map((phone) => sendCallRequest(phone, 'call:answer', call)),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
    expect(responses.filter(({ error }) => error?.code === 'answered_elsewhere')).toHaveLength(49);
    expect(controller.listEvents('call:answered')).toHaveLength(1);
  });

  it('returns the call as answered on this phone', async () => {
    const { phone, call } = await createRingingCall();

    const response = await sendCallRequest(phone, 'call:answer', call);

    expect(response.data).toMatchObject({
      outcome: 'answered',
      answeredByName: 'Sam Taylor',
      isAnsweredOnThisPhone: true,
    });
  });

  it('sets callDeadline 10 minutes after answeredAt', async () => {
    const { call } = await createAnsweredCall();

    const { callDeadline, answeredAt } = await call.reload();

    expect(Number(callDeadline) - Number(answeredAt)).toBe(600_000);
  });

  it('succeeds again for the phone that holds the answer', async () => {
    const { phone, call } = await createAnsweredCall();

    expect((await sendCallRequest(phone, 'call:answer', call)).ok).toBe(true);
  });

  it('sends call:answered-elsewhere to the other phone only', async () => {
    const { phone, otherPhone, call } = await createAnsweredCall();

    await flushEvents(phone);

    expect(await otherPhone.waitForEvent('call:answered-elsewhere')).toEqual({ callId: call.id });
    expect(phone.listEvents('call:answered-elsewhere')).toEqual([]);
  });

  it("treats the answerer's second phone as another phone", async () => {
    const { resident, phone, call } = await createRingingCall();
    const secondPhone = await connectPhone(await createSecondSession(resident));

    await sendCallRequest(phone, 'call:answer', call);
    await secondPhone.waitForEvent('call:answered-elsewhere');

    expect((await sendCallRequest(secondPhone, 'call:answer', call)).error).toEqual({
      code: 'answered_elsewhere',
      message: 'Answered elsewhere',
    });
  });

  it('lets an operator answer a unit call that did not ring them', async () => {
    const { controller, property, resident } = await createOnlineEntrance();
    await createUnit(property, '12', [resident]);
    const operatorPhone = await connectPhone(await createMember(property, 'operator'));
    const call = await startCall(controller, { dialCode: '12' });

    expect((await sendCallRequest(operatorPhone, 'call:answer', call)).ok).toBe(true);
  });

  it('returns not_found to an admin of another organisation', async () => {
    const { call } = await createRingingCall();
    const foreignPhone = await connectPhone(await createMember(await createProperty(), 'admin'));

    expect((await sendCallRequest(foreignPhone, 'call:answer', call)).error.code).toBe('not_found');
  });

  it('is refused after the grant is removed, and leaves the call ringing', async () => {
    const { resident, phone, call } = await createRingingCall();
    await AccessGrant.destroy({ where: { membershipId: resident.membershipId } });

    expect((await sendCallRequest(phone, 'call:answer', call)).ok).toBe(false);
    expect(await getCallState(call)).toEqual({ outcome: 'ringing', isEnded: false });
  });

  it('returns call_ended after ringDeadline', async () => {
    const { phone, call } = await createRingingCall();
    await call.update({ ringDeadline: new Date(Date.now() - 1000) });

    expect((await sendCallRequest(phone, 'call:answer', call)).error.code).toBe('call_ended');
  });

  it('returns call_ended when the controller no longer has the call', async () => {
    const { controller, phone, call } = await createRingingCall();
    controller.socket
      .offAny()
      .onAny((_name, _payload, acknowledge) =>
        acknowledge({ ok: false, error: { code: 'call_ended', message: 'unknown sessionId' } }),
      );

    expect((await sendCallRequest(phone, 'call:answer', call)).error.code).toBe('call_ended');
  });
});

describe('call:decline', () => {
  it("ends the ring on the user's other phones", async () => {
    const { resident, phone, call } = await createRingingCall();
    const secondPhone = await connectPhone(await createSecondSession(resident));

    await sendCallRequest(phone, 'call:decline', call);

    expect(await secondPhone.waitForEvent('call:ended')).toEqual({
      callId: call.id,
      outcome: 'declined',
    });
  });

  it('leaves the call ringing for the other recipients', async () => {
    const { resident, otherResident, phone, call } = await createRingingCall();

    await sendCallRequest(phone, 'call:decline', call);

    expect((await requestAs(resident).get('/calls/live')).body.items).toEqual([]);
    expect((await requestAs(otherResident).get('/calls/live')).body.items).toMatchObject([
      { outcome: 'ringing' },
    ]);
  });

  it('ends the call as declined when all recipients decline simultaneously', async () => {
    const { controller, phone, otherPhone, call } = await createRingingCall();

    await Promise.all([
      sendCallRequest(phone, 'call:decline', call),
      sendCallRequest(otherPhone, 'call:decline', call),
    ]);

    expect(await getCallState(call)).toEqual({ outcome: 'declined', isEnded: true });
    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });
});

describe('ending a call', () => {
  it('sends call:ended to the controller when the answerer hangs up', async () => {
    const { controller, phone, call } = await createAnsweredCall();

    await sendCallRequest(phone, 'call:hang-up', call);

    expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: true });
    expect(await controller.waitForEvent('call:ended')).toEqual({ sessionId: call.sessionId });
  });

  it.each(['call:hang-up', 'call:decline'])(
    'ignores %s from a phone without the answer',
    async (name) => {
      const { otherPhone, call } = await createAnsweredCall();

      await sendCallRequest(otherPhone, name, call);

      expect(await getCallState(call)).toEqual({ outcome: 'answered', isEnded: false });
    },
  );

  it.each(['call:hang-up', 'call:decline'])('accepts %s for an ended call', async (name) => {
    const { phone, call } = await createAnsweredCall();
    await sendCallRequest(phone, 'call:hang-up', call);

    expect(await sendCallRequest(phone, name, call)).toEqual({ ok: true, data: null });
  });

  it('sends one call:ended as missed when the controller reports call:end twice', async () => {
    const { controller, phone, call } = await createRingingCall();

    await controller.sendReport('call:end', { sessionId: call.sessionId });
    await controller.sendReport('call:end', { sessionId: call.sessionId });
    await flushEvents(phone);

    expect(phone.listEvents('call:ended')).toEqual([{ callId: call.id, outcome: 'missed' }]);
  });

  it('ignores call:end from another controller', async () => {
    const { call } = await createRingingCall();
    const { controller: foreignController } = await createOnlineEntrance();

    const response = await foreignController.sendReport('call:end', { sessionId: call.sessionId });

    expect(response).toEqual({ ok: true, data: null });
    expect(await getCallState(call)).toEqual({ outcome: 'ringing', isEnded: false });
  });
});
