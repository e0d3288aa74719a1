import { RTCDtlsTransport } from 'werift';
import { submitKeypadCode } from './calls/keypad';
import { createCommandHandlers } from './commandHandlers';
import type { Drivers } from './drivers/types';
import { assertLocalAddress } from './media/iceConfig';
import { createServices, type ConnectorOptions, type Services } from './services';

export interface Connector {
  stop(): Promise<void>;
}

function subscribeServices({
  alarms,
  backend,
  cameras,
  heartbeat,
  outbox,
  relays,
}: Services): void {
  alarms.on('change', () => void heartbeat.reportStatus());
  cameras.on('change', () => void heartbeat.reportStatus());
  heartbeat.on('success', () => {
    backend.retryReports();
    outbox.flushEvents();
  });
  backend.on('connect', () => {
    void heartbeat.reportStatus();
    void relays.resendRecentResults();
  });
  // A disconnected backend cannot send `media:close` when a viewer's access ends.
  backend.on('disconnect', () => void cameras.abortSessions('backend is disconnected'));
}

async function startDrivers(services: Services, options: ConnectorOptions): Promise<void> {
  const { backend, calls, cameras, inputs, outbox } = services;
  const { drivers, logger } = options;
  await drivers.inputs?.start((change) => inputs.handleChange(change));
  await drivers.panel?.start({
    handleCall: (panelCall) => calls.startCall(panelCall),
    handleKeypadCode: (relay, code) => submitKeypadCode({ backend, logger }, relay, code),
    handleDeviceEvent: (event) => outbox.addEvent(event),
  });
  await cameras.monitorCameras();
}

function connectBackend(services: Services, drivers: Drivers): Promise<void> {
  const { backend, heartbeat } = services;
  return new Promise((resolve) => {
    heartbeat.once('success', resolve).once('failure', resolve);
    backend.once('disconnect', resolve);
    heartbeat.start();
    backend.connect(createCommandHandlers(services, drivers));
  });
}

async function stopConnector(services: Services, drivers: Drivers): Promise<void> {
  services.heartbeat.stop();
  // Calls end first, so that `call:end` is sent before the connection closes.
  await services.calls.stop();
  services.backend.close();
  await Promise.all([
    drivers.panel?.stop(),
    drivers.inputs?.stop(),
    services.cameras.stop(),
    services.mediaSessions.stop(),
    services.relays.waitUntilIdle(),
  ]);
  services.inputs.stop();
  await Promise.all([services.alarms.waitUntilIdle(), services.outbox.waitUntilIdle()]);
}

/**
 * Resolves after the first heartbeat, or after the first failed connection attempt. The connector
 * then reconnects until it is stopped.
 */
export async function startConnector(options: ConnectorOptions): Promise<Connector> {
  const { drivers, mediaAddress } = options;
  if (mediaAddress) assertLocalAddress(mediaAddress);
  // werift would otherwise generate its process-wide certificate during the first call.
  await RTCDtlsTransport.SetupCertificate();

  const services = await createServices(options);
  subscribeServices(services);
  try {
    await startDrivers(services, options);
    services.outbox.addEvent({ code: 'controller_started', detail: '', relay: null });
    await connectBackend(services, drivers);
  } catch (error) {
    await stopConnector(services, drivers).catch((stopError: unknown) => {
      options.logger.warn({ err: stopError }, 'cleanup after a failed start also failed');
    });
    throw error;
  }

  let shutdown: Promise<void> | undefined;
  return { stop: () => (shutdown ??= stopConnector(services, drivers)) };
}
