import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import packageJson from '../package.json' with { type: 'json' };
import { loadAnnouncements } from './assets';
import { BackendClient } from './client/BackendClient';
import { Heartbeat } from './client/Heartbeat';
import { CallRegistry } from './calls/CallRegistry';
import { CameraService } from './cameras/CameraService';
import type { Drivers } from './drivers/types';
import { EventOutbox } from './events/EventOutbox';
import { AlarmStore } from './inputs/AlarmStore';
import { InputMonitor } from './inputs/InputMonitor';
import { MediaSessionRegistry } from './media/MediaSessionRegistry';
import { CommandJournal } from './relays/CommandJournal';
import { RelayService } from './relays/RelayService';

export interface ConnectorOptions {
  backendUrl: string;
  serial: string;
  secret: string;
  /** Holds the command journal, the event outbox and the active alarms. Created if missing. */
  stateDirectory: string;
  drivers: Drivers;
  logger: Logger;
  /** Restricts ICE to this local IP address. By default every interface but loopback is used. */
  mediaAddress?: string;
  /** How long a door may stay open before `door_held_open`. */
  heldOpenTimeoutMs?: number;
  /** How long after a pulse or an exit request a door may open without `door_forced`. */
  unlockGracePeriodMs?: number;
  cameraCheckIntervalMs?: number;
}

export interface Services {
  alarms: AlarmStore;
  backend: BackendClient;
  calls: CallRegistry;
  cameras: CameraService;
  heartbeat: Heartbeat;
  inputs: InputMonitor;
  mediaSessions: MediaSessionRegistry;
  outbox: EventOutbox;
  relays: RelayService;
}

/** Constructs the services and loads their state. It opens no socket and starts no timer. */
export async function createServices({
  backendUrl,
  serial,
  secret,
  stateDirectory,
  drivers,
  logger,
  mediaAddress,
  heldOpenTimeoutMs = 60_000,
  unlockGracePeriodMs = 10_000,
  cameraCheckIntervalMs = 30_000,
}: ConnectorOptions): Promise<Services> {
  const announcements = await loadAnnouncements();
  const backend = new BackendClient({ backendUrl, serial, secret, logger });
  const journal = new CommandJournal(stateDirectory);
  const outbox = new EventOutbox({ backend, stateDirectory, logger });
  const alarms = new AlarmStore({ outbox, stateDirectory, logger });
  const relays = new RelayService({ backend, drivers: drivers.relays, journal, outbox, logger });
  const inputs = new InputMonitor({
    alarms,
    outbox,
    relays,
    heldOpenTimeoutMs,
    unlockGracePeriodMs,
  });
  const mediaSessions = new MediaSessionRegistry({ backend, mediaAddress, logger });
  const calls = new CallRegistry({ announcements, backend, mediaSessions, logger });
  const cameras = new CameraService({
    drivers: drivers.cameras,
    mediaSessions,
    outbox,
    checkIntervalMs: cameraCheckIntervalMs,
    logger,
  });
  const heartbeat = new Heartbeat({
    backend,
    logger,
    getStatus: () => ({
      firmware: packageJson.version,
      hasActiveAlarm: alarms.hasActiveAlarm,
      relays: relays.listRelays(),
      cameras: cameras.listCameras(),
    }),
  });

  await mkdir(stateDirectory, { recursive: true, mode: 0o700 });
  await Promise.all([journal.loadEntries(), outbox.loadEvents(), alarms.loadAlarms()]);
  return { alarms, backend, calls, cameras, heartbeat, inputs, mediaSessions, outbox, relays };
}
