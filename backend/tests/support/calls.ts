import { randomUUID } from 'node:crypto';
import { createMember } from '../../../test/support/factories';
import { Call, CallRecipient } from '../../src/models/calls';
import { backend, connectPhone, requestAs } from './testBackend';
import { createOnlineEntrance } from './unlock';

export function sendCallStart(controller, fields = {}) {
  return controller.sendReport('call:start', {
    sessionId: randomUUID(),
    relay: 1,
    dialCode: null,
    sentAt: new Date().toISOString(),
    ...fields,
  });
}

/** Reports a panel call, and returns its row. */
export async function startCall(controller, fields = {}) {
  const sessionId = randomUUID();
  await sendCallStart(controller, { sessionId, ...fields });
  return Call.findOne({ where: { sessionId }, rejectOnEmpty: true });
}

/** A call that rings two residents, each with a connected phone. */
export async function createRingingCall(entranceFields = {}) {
  const fixtures = await createOnlineEntrance(entranceFields);
  const otherResident = await createMember(fixtures.property, 'resident', {
    entranceIds: [fixtures.entrance.id],
  });
  const phone = await connectPhone(fixtures.resident);
  const otherPhone = await connectPhone(otherResident);
  return {
    ...fixtures,
    otherResident,
    phone,
    otherPhone,
    call: await startCall(fixtures.controller),
  };
}

/** Like `createRingingCall`, answered by `phone`, which has a media session. */
export async function createAnsweredCall() {
  const fixtures = await createRingingCall();
  await postCallOffer(fixtures.resident, fixtures.call).expect(201);
  await sendCallRequest(fixtures.phone, 'call:answer', fixtures.call);
  return fixtures;
}

export function sendCallRequest(phone, name, call) {
  return phone.socket.emitWithAck(name, { callId: call.id });
}

export function sendCallUnlock(phone, call, fields = {}) {
  return phone.socket.emitWithAck('call:unlock', {
    callId: call.id,
    requestId: randomUUID(),
    ...fields,
  });
}

export function postCallOffer(member, call) {
  return requestAs(member).post(`/media/calls/${call.id}`).send({ sdp: 'fake-offer' });
}

export async function getCallState(call) {
  const { outcome, endedAt } = await call.reload();
  return { outcome, isEnded: endedAt !== null };
}

export async function listRecipientUserIds(call) {
  const recipients = await CallRecipient.findAll({ where: { callId: call.id } });
  return recipients.map((recipient) => recipient.userId);
}

export async function issuePushToken(member) {
  const response = await requestAs(member).post('/me/push-token').expect(201);
  return response.body.pushToken;
}

/** Resolves once `client` has received every event that the backend has started to send. */
export async function flushEvents(client) {
  await backend.context.backgroundTasks.waitUntilIdle();
  await client.socket.emitWithAck('unknown-event');
}
