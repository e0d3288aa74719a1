import { describe, expect, it } from 'vitest';
import { relayConfigSchema } from '../../src/drivers/relays/config';
import { createRelayDriver } from '../../src/drivers/relays/createRelayDriver';
import { DEVICE_PASSWORD, type FakeDevice } from './support/FakeDevice';
import { createCertificate, startFakeDevice } from './support/fixtures';

const VENDORS = [
  {
    config: { type: '2n', output: '2' },
    supportsPulseSeconds: false,
    checkPath: '/api/switch/caps?switch=2',
    checkBody:
      '{"success":true,"result":{"switches":[{"switch":2,"enabled":true,"mode":"monostable"}]}}',
    pulseRequest: 'GET /api/switch/ctrl?switch=2&action=trigger',
    successBody: '{"success":true}',
    errorBody: '{"success":false,"error":{"code":14,"description":"action failed"}}',
    errorMessage: 'the device reported error code 14',
  },
  {
    config: { type: 'akuvox', authentication: 'basic' },
    authentication: 'basic',
    supportsPulseSeconds: true,
    checkPath: '/api/relay/status',
    checkBody: '{"retcode":0,"data":{"RelayA":0}}',
    pulseRequest:
      'POST /api/relay/trig {"target":"relay","action":"trig","data":{"num":1,"mode":0,"level":0,"delay":7}}',
    successBody: '{"retcode":0,"message":"OK"}',
    errorBody: '{"retcode":-1,"message":"error param"}',
    errorMessage: 'the device reported retcode -1',
  },
  {
    config: { type: 'hikvision' },
    supportsPulseSeconds: false,
    checkPath: '/ISAPI/AccessControl/RemoteControl/door/capabilities',
    checkBody: '<RemoteControlDoor version="2.0"><cmd opt="open"/></RemoteControlDoor>',
    pulseRequest:
      'PUT /ISAPI/AccessControl/RemoteControl/door/1 <RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>',
    successBody: '<ResponseStatus><statusCode>1</statusCode></ResponseStatus>',
    errorBody: '<ResponseStatus><statusCode>4</statusCode></ResponseStatus>',
    errorMessage: 'does not report success',
  },
  {
    config: { type: 'dahua' },
    supportsPulseSeconds: false,
    checkPath: '/cgi-bin/magicBox.cgi?action=getSystemInfo',
    checkBody: 'deviceType=VTO2202F\r\n',
    pulseRequest: 'GET /cgi-bin/accessControl.cgi?action=openDoor&channel=1&UserID=101&Type=Remote',
    successBody: 'OK\r\n',
    errorBody: 'Error\r\nBad Request!\r\n',
    errorMessage: 'does not report success',
  },
  {
    config: { type: 'shelly' },
    authentication: 'SHA-256',
    supportsPulseSeconds: true,
    checkPath: '/rpc/Switch.GetStatus?id=0',
    checkBody: '{"id":0,"output":false}',
    pulseRequest: 'GET /rpc/Switch.Set?id=0&on=true&toggle_after=7',
    successBody: '{"was_on":false}',
    errorBody: '{"code":-105,"message":"not found"}',
    errorMessage: 'does not report success',
  },
  {
    config: {
      type: 'url',
      pulsePath: '/pulse?s={seconds}&action=2%3A%2F{milliseconds}%5C',
      successPattern: '"RETURNCODE":\\s*"1"',
      checkPath: '/info',
    },
    supportsPulseSeconds: true,
    checkPath: '/info',
    checkBody: '',
    pulseRequest: 'GET /pulse?s=7&action=2%3A%2F7000%5C',
    successBody: '{"BHA":{"RETURNCODE": "1"}}',
    errorBody: '{"BHA":{"RETURNCODE": "0"}}',
    errorMessage: 'does not report success',
  },
] as const;
const [TWO_N, , , DAHUA] = VENDORS;

function createDriver(device: FakeDevice, config: object) {
  return createRelayDriver(
    relayConfigSchema.parse({ relay: '1', url: device.url, password: DEVICE_PASSWORD, ...config }),
  );
}

async function startRelay(
  vendor: (typeof VENDORS)[number],
  sendPulseResponse: FakeDevice['sendResponse'] = (response) => response.end(vendor.successBody),
) {
  const device = await startFakeDevice();
  device.authentication = 'authentication' in vendor ? vendor.authentication : 'MD5';
  device.sendResponse = (response, path) =>
    path === vendor.checkPath ? response.end(vendor.checkBody) : sendPulseResponse(response, path);
  const expiry = new AbortController();
  return {
    device,
    expiry,
    pulseRelay: (overrides = {}) =>
      createDriver(device, { ...vendor.config, ...overrides }).pulseRelay(7, expiry.signal),
    listPulseRequests: () =>
      device.requests.filter((request) => request !== `GET ${vendor.checkPath}`),
  };
}

describe.each(VENDORS)('$config.type relay', (vendor) => {
  it('sends one pulse request', async () => {
    const { pulseRelay, listPulseRequests } = await startRelay(vendor);

    expect(await pulseRelay()).toBe('pulsed');
    expect(listPulseRequests()).toEqual([vendor.pulseRequest]);
  });

  it('rejects on 401', async () => {
    const { pulseRelay } = await startRelay(vendor);

    await expect(pulseRelay({ password: 'incorrect' })).rejects.toEqual(
      new Error('the device rejected the username or password (HTTP 401)'),
    );
  });

  it('rejects on an error inside a 200', async () => {
    const { pulseRelay } = await startRelay(vendor, (response) => response.end(vendor.errorBody));

    await expect(pulseRelay()).rejects.toThrow(vendor.errorMessage);
  });

  it('returns unknown on a timeout, without a second request', async () => {
    const { pulseRelay, listPulseRequests, expiry } = await startRelay(vendor, () =>
      expiry.abort(),
    );

    expect(await pulseRelay()).toBe('unknown');
    expect(listPulseRequests()).toHaveLength(1);
  });

  it('checks the connection without a pulse', async () => {
    const { device } = await startRelay(vendor);

    await createDriver(device, vendor.config).checkConnection();

    expect(device.requests).toEqual([`GET ${vendor.checkPath}`]);
  });

  it(`has supportsPulseSeconds ${vendor.supportsPulseSeconds}`, async () => {
    const { device } = await startRelay(vendor);

    expect(createDriver(device, vendor.config).supportsPulseSeconds).toBe(
      vendor.supportsPulseSeconds,
    );
  });
});

describe('relay requests', () => {
  it('does not trigger a bistable 2N switch', async () => {
    const { device, pulseRelay, listPulseRequests } = await startRelay(TWO_N);
    device.sendResponse = (response) =>
      response.end(TWO_N.checkBody.replace('monostable', 'bistable'));

    await expect(pulseRelay()).rejects.toThrow('switch 2 must be enabled and monostable');
    expect(listPulseRequests()).toEqual([]);
  });

  it('sends nothing after the command has expired', async () => {
    const { device, pulseRelay, expiry } = await startRelay(DAHUA);

    expiry.abort();

    await expect(pulseRelay()).rejects.toThrow('cannot connect to the device (timeout)');
    expect(device.requests).toEqual([]);
  });

  it('rejects when the device refuses the connection', async () => {
    const { device, pulseRelay } = await startRelay(DAHUA);

    await device.stop();

    await expect(pulseRelay()).rejects.toThrow('cannot connect to the device (ECONNREFUSED)');
  });

  it('returns unknown when the connection closes before a response', async () => {
    const { pulseRelay } = await startRelay(DAHUA, (response) => response.destroy());

    expect(await pulseRelay()).toBe('unknown');
  });

  it('does not follow a redirect', async () => {
    const { device, pulseRelay } = await startRelay(DAHUA, (response) =>
      response.writeHead(307, { Location: '/other' }).end(),
    );

    await expect(pulseRelay()).rejects.toThrow('the device responded with HTTP 307');
    expect(device.requests).toHaveLength(1);
  });

  it('pulses once when a device with a configured password sends no challenge', async () => {
    const { device, pulseRelay } = await startRelay(DAHUA);
    device.authentication = 'none';

    await pulseRelay();

    expect(device.requests).toHaveLength(1);
  });

  it('does not downgrade from digest to basic authentication', async () => {
    const { device, pulseRelay } = await startRelay(DAHUA);
    device.authentication = 'basic';

    await expect(pulseRelay()).rejects.toThrow('the device does not offer digest authentication');
  });
});

describe('relay requests over HTTPS', () => {
  async function startHttpsRelay(isPinned: boolean) {
    const { paths, ...tls } = await createCertificate();
    const device = await startFakeDevice('OK', tls);
    const driver = createDriver(device, {
      type: 'dahua',
      certificate: isPinned ? paths.certificate : undefined,
    });
    const expiry = new AbortController();
    return { device, expiry, pulseRelay: () => driver.pulseRelay(7, expiry.signal) };
  }

  it('accepts the configured certificate', async () => {
    const { pulseRelay } = await startHttpsRelay(true);

    expect(await pulseRelay()).toBe('pulsed');
  });

  it('rejects an unknown self-signed certificate', async () => {
    const { pulseRelay } = await startHttpsRelay(false);

    await expect(pulseRelay()).rejects.toThrow('(DEPTH_ZERO_SELF_SIGNED_CERT)');
  });

  it('returns unknown on a timeout', async () => {
    const { device, expiry, pulseRelay } = await startHttpsRelay(true);
    device.sendResponse = () => expiry.abort();

    expect(await pulseRelay()).toBe('unknown');
  });
});
