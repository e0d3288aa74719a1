import { randomUUID } from 'node:crypto';
import { Call } from '../../backend/src/models/calls';
import { sendRequest } from '../../backend/tests/authorization/support/requests';
import { createJpeg } from '../support/logFactories';

const PIN_CODE = '730194';
const jpegBase64 = (await createJpeg()).toString('base64');

function getTimestamp() {
  return new Date().toISOString();
}

async function getCallSession({ values }) {
  return { sessionId: (await Call.findByPk(values.callId)).sessionId };
}

/** Ends the current call, so that the panel is free. */
async function createCallStart(site) {
  await site.controller.sendReport('call:end', await getCallSession(site));
  return { sessionId: randomUUID(), relay: 1, dialCode: '1', sentAt: getTimestamp() };
}

async function restartCall(site) {
  const report = await createCallStart(site);
  await site.controller.sendReport('call:start', report);
  site.values.callId = (await Call.findOne({ where: { sessionId: report.sessionId } })).id;
  return { callId: site.values.callId };
}

// Each function prepares the site for one event, and returns the payload. They run in this order.

const PHONE_PAYLOADS = {
  'call:answer': ({ values }) => ({ callId: values.callId }),
  'call:unlock': ({ values }) => ({ callId: values.callId, requestId: randomUUID() }),
  'call:hang-up': ({ values }) => ({ callId: values.callId }),
  'call:decline': restartCall,
};

const CONTROLLER_PAYLOADS = {
  'controller:heartbeat': ({ controller }) => controller.heartbeat,
  'device:event': () => ({
    id: randomUUID(),
    kind: 'alarm',
    code: 'door_forced',
    detail: '',
    relay: 1,
    at: getTimestamp(),
  }),
  'keypad:code': async ({ fixtures }) => {
    await sendRequest(fixtures, 'POST /pins', 'admin', {
      'body.code': PIN_CODE,
      'body.schedule': null,
    });
    return { id: randomUUID(), relay: 1, code: PIN_CODE, sentAt: getTimestamp() };
  },
  'relay:result': ({ controller }) => ({
    commandId: [...controller.pulsedCommandIds].at(-1),
    status: 'pulsed',
  }),
  'media:closed': ({ values }) => ({ mediaSessionId: values.mediaSessionId }),
  'call:snapshot': async (site) => {
    await restartCall(site);
    return { ...(await getCallSession(site)), jpegBase64 };
  },
  'call:end': getCallSession,
  'call:start': createCallStart,
};

function listSocketCases(client: 'phone' | 'controller', payloadFactories) {
  return Object.entries(payloadFactories).map(([name, createPayload]) => ({
    name,
    createPayload,
    async sendRequest(site, payload) {
      const response = await site[client].socket.emitWithAck(name, payload);
      return response.ok ? null : JSON.stringify(response.error);
    },
  }));
}

export const PHONE_CASES = listSocketCases('phone', PHONE_PAYLOADS);
export const CONTROLLER_CASES = listSocketCases('controller', CONTROLLER_PAYLOADS);
