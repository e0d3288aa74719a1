import { onTestFinished } from 'vitest';
import { findFreePort } from '../../../../test/support/findFreePort';
import { sipConfigSchema } from '../../../src/drivers/sip/config';
import { SipPanelDriver } from '../../../src/drivers/sip/SipPanelDriver';
import type { DeviceEventInput, PanelCall } from '../../../src/drivers/types';
import { waitUntil } from '../../../../test/support/waitUntil';
import {
  createRequest,
  FakePanel,
  getHeader,
  PANEL_PASSWORD,
  type PanelRequest,
  type Protocol,
} from './FakePanel';
import { createCertificate, createRecordingLogger } from './fixtures';
import { openPanelMedia } from './panelMedia';

/** macOS assigns only 127.0.0.1 to its loopback interface. */
export const HAS_SECOND_LOOPBACK_ADDRESS = process.platform === 'linux';

interface CallOptions extends Partial<PanelRequest> {
  protocol?: Protocol;
  lanPanel?: object;
  editOffer?: (offer: string) => string;
}

/** The `sip` section of a configuration: `lan-panel` on relay 1, and `tls-panel` on relay 2. */
export async function createSipSection(lanPanel: object = {}) {
  const { paths } = await createCertificate();
  const password = PANEL_PASSWORD;
  return {
    port: String(await findFreePort()),
    tls: { port: String(await findFreePort()), ...paths },
    keypadNumber: '9999',
    panels: [
      {
        name: 'Gate',
        relay: '1',
        username: 'lan-panel',
        password,
        unencryptedAddress: '127.0.0.1',
        ...lanPanel,
      },
      { name: 'Lobby', relay: '2', username: 'tls-panel', password },
    ],
  };
}

export async function startSipDriver({ protocol = 'UDP', lanPanel }: CallOptions = {}) {
  const config = sipConfigSchema.parse(await createSipSection(lanPanel));
  const { logger, logLines } = createRecordingLogger();
  const driver = new SipPanelDriver(config, '127.0.0.1', logger);
  const calls: PanelCall[] = [];
  const codes: [relay: number, code: string][] = [];
  const events: DeviceEventInput[] = [];
  onTestFinished(() => driver.stop());
  await driver.start({
    handleCall: (call) => calls.push(call),
    handleDeviceEvent: (event) => events.push(event),
    async handleKeypadCode(relay, code) {
      codes.push([relay, code]);
      return code === '4821';
    },
  });

  async function connectPanel(panelProtocol: Protocol, localAddress?: string) {
    const panel = new FakePanel(panelProtocol);
    if (panelProtocol === 'TLS') panel.username = 'tls-panel';
    const port = panelProtocol === 'TLS' ? config.tls!.port : config.port;
    await panel.openSocket(port, config.tls!.certificate, localAddress);
    return panel;
  }

  return {
    config,
    driver,
    calls,
    codes,
    events,
    logLines,
    connectPanel,
    panel: await connectPanel(protocol),
  };
}

export async function sendInvite(options: CallOptions = {}) {
  const { protocol, editOffer = (offer) => offer } = options;
  const context = await startSipDriver(options);
  const media = await openPanelMedia(protocol === 'TLS');
  const invite = await context.panel.signRequest(
    createRequest('INVITE', { body: editOffer(media.offer), ...options }),
  );
  context.panel.sendRequest(invite);

  let { sequence } = invite;
  function createDialogRequest(method: string, overrides: Partial<PanelRequest> = {}) {
    const toTag = getHeader(context.panel.listResponses(invite).at(-1)!, 'To')!.split('tag=')[1];
    if (method !== 'ACK') sequence++;
    return createRequest(method, { callId: invite.callId, sequence, toTag, ...overrides });
  }

  async function acknowledgeAnswer() {
    const answer = await context.panel.waitForResponse(invite);
    context.panel.sendRequest(createDialogRequest('ACK'));
    await context.panel.flushMessages();
    return answer;
  }

  return { ...context, media, invite, createDialogRequest, acknowledgeAnswer };
}

export async function startIncomingCall(options?: CallOptions) {
  const context = await sendInvite(options);
  const call = await waitUntil(() => context.calls[0]);
  const hangUps = { count: 0 };
  call.onHangUp(() => hangUps.count++);
  return { ...context, call, hangUps };
}

export async function startConnectedCall(options?: CallOptions) {
  const context = await startIncomingCall(options);
  const audioPayloads: string[] = [];
  context.call.onAudio(({ payload }) => audioPayloads.push(payload.toString('hex')));
  context.call.acceptCall();
  return { ...context, audioPayloads, answer: await context.acknowledgeAnswer() };
}
