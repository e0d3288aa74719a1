import { pino } from 'pino';
import { startConnector } from '../../../connector/src/connector';
import { SimulatedPanelDriver } from '../../../dev/hardware/SimulatedPanelDriver';
import { SimulatedRelayDriver } from '../../../dev/hardware/SimulatedRelayDriver';

// The child process of ConnectorProcess: the production connector with one panel and one relay.

const panel = new SimulatedPanelDriver([1]);
const relay = new SimulatedRelayDriver();

await startConnector({
  ...JSON.parse(process.argv[2]),
  drivers: { panel, relays: new Map([[1, relay]]), cameras: [] },
  logger: pino({ level: 'error' }),
  mediaAddress: '127.0.0.1',
});

const actions = {
  pressCallButton: () => panel.pressCallButton(1, null),
  hangUp: () => panel.hangUp(1),
  reportPulseCount: () => process.send(relay.pulseCount),
};
process.on('message', (name: keyof typeof actions) => actions[name]());
process.on('disconnect', () => process.exit());
process.send('started');
