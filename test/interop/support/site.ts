import { DEVICE_PASSWORD } from '../../../connector/tests/drivers/support/FakeDevice';
import { startFakeDevice } from '../../../connector/tests/drivers/support/fixtures';
import { createSipSection } from '../../../connector/tests/drivers/support/sipContext';
import { createMember, createUnit, createWiredEntrance } from '../../support/factories';
import { startConnectorProcess } from './connectorProcess';

export const PULSE_REQUEST = 'GET /rpc/Switch.Set?id=0&on=true&toggle_after=5';

/** Starts a connector for a new site with one entrance, a Shelly relay and a resident in unit 12. */
export async function startSite(backendUrl: string, extraConfig: object = {}) {
  const { property, controller, entrance } = await createWiredEntrance();
  const resident = await createMember(property, 'resident', { entranceIds: [entrance.id] });
  await createUnit(property, '12', [resident]);
  const relayDevice = await startFakeDevice('{"was_on":false}');
  relayDevice.authentication = 'SHA-256';
  const sip = await createSipSection();
  const connector = await startConnectorProcess({
    backendUrl,
    serial: controller.serial,
    secret: controller.secret,
    sip: { ...sip, panels: sip.panels.map((panel) => ({ ...panel, relay: 1 })) },
    relays: [{ relay: 1, type: 'shelly', url: relayDevice.url, password: DEVICE_PASSWORD }],
    ...extraConfig,
  });
  return { property, controller, entrance, resident, relayDevice, sip, connector };
}
