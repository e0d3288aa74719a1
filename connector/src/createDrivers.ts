import type { Logger } from 'pino';
import type { Config } from './config';
import { RtspCameraDriver } from './drivers/cameras/RtspCameraDriver';
import { ActionUrlInputDriver } from './drivers/inputs/ActionUrlInputDriver';
import { createRelayDriver } from './drivers/relays/createRelayDriver';
import { SipPanelDriver } from './drivers/sip/SipPanelDriver';
import type { Drivers } from './drivers/types';

export function createDrivers(config: Config, logger: Logger): Drivers {
  const { lanAddress, sip, relays, cameras, mediaMtx, actionUrls } = config;
  return {
    panel: sip ? new SipPanelDriver(sip, lanAddress, logger) : null,
    relays: new Map(relays.map((relay) => [relay.relay, createRelayDriver(relay)])),
    cameras: cameras.map((camera) => new RtspCameraDriver(camera, mediaMtx)),
    inputs: actionUrls ? new ActionUrlInputDriver(actionUrls, lanAddress, logger) : null,
  };
}
