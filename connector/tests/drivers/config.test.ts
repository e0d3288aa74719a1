import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config';
import { createDrivers } from '../../src/createDrivers';
import { createCertificate } from './support/fixtures';

const EXAMPLE = readFileSync(new URL('../../config.example.yaml', import.meta.url), 'utf8');

const MINIMAL_CONFIG = `backendUrl: https://foyer.invalid
serial: FY-1
secret: controller-secret
lanAddress: 127.0.0.1
`;
const PANEL = 'name: Gate, relay: 1, username: gate, password: twelve-chars';
const LAN_PANEL = `${PANEL}, unencryptedAddress: 127.0.0.1`;
const RELAY = 'relay: 1, type: dahua, url: "http://relay.invalid"';
const URL_RELAY = 'relay: 1, type: url, url: "http://relay.invalid", successPattern: OK';

describe('parseConfig', () => {
  it('creates drivers from the example once its placeholders are replaced', async () => {
    const { paths } = await createCertificate();
    const text = EXAMPLE.replace(/'<[\w ]+>'/g, '0123456789abcdef')
      .replace('/etc/foyer/sip.crt', paths.certificate)
      .replace('/etc/foyer/sip.key', paths.key);

    const { relays, cameras } = createDrivers(parseConfig(text), pino({ level: 'silent' }));

    expect([...relays.values()].map((relay) => relay.supportsPulseSeconds)).toEqual([
      false,
      false,
      true,
    ]);
    expect(cameras.map(({ key }) => key)).toEqual(['car-park']);
  });

  it("rejects the example's placeholder credentials", () => {
    expect(() => parseConfig(EXAMPLE)).toThrow(
      /sip.panels\[0].password: .*actionUrls.inputs\[0].token: /s,
    );
  });

  it.each(['007', '1e3', 'true', 'null'])('keeps the unquoted password %s as text', (password) => {
    const config = parseConfig(`${MINIMAL_CONFIG}relays: [{ ${RELAY}, password: ${password} }]`);

    expect(config.relays[0]?.password).toBe(password);
  });

  it.each([
    ['relay: []', 'top level: Unrecognized key: "relay"'],
    [`relays: [{ ${RELAY}, pasword: x }]`, 'relays[0]: Unrecognized key: "pasword"'],
    [`relays: [{ ${RELAY} }, { ${RELAY} }]`, 'relays[1].relay: must be unique'],
    ['relays: [{ relay: 9, type: dahua }]', 'relays[0].relay: Choose a relay from 1 to 8'],
    [
      'relays: [{ relay: 1, type: dahua, url: 192.168.1.5 }]',
      'relays[0].url: must be a URL that starts with http://',
    ],
    [
      'relays: [{ relay: 1, type: dahua, url: "http://a:b@relay.invalid" }]',
      'relays[0].url: must not contain credentials',
    ],
    [
      `relays: [{ ${URL_RELAY}, pulsePath: /a, checkPath: /a }]`,
      'relays[0].checkPath: must differ from pulsePath',
    ],
    [
      `relays: [{ ${URL_RELAY}, pulsePath: "/{secs}", checkPath: /a }]`,
      'relays[0].pulsePath: supports only the placeholders',
    ],
    [
      `sip: { panels: [{ ${PANEL} }] }`,
      'sip.tls: is required unless every panel has an unencryptedAddress',
    ],
    [
      `sip: { panels: [{ ${PANEL}, unencryptedAddress: 203.0.113.5 }] }`,
      'sip.panels[0].unencryptedAddress: must be a private IPv4 address',
    ],
    [
      `sip: { panels: [{ ${LAN_PANEL} }, { ${LAN_PANEL} }] }`,
      'sip.panels[1].username: must be unique',
    ],
    [
      `sip: { keypadNumber: 0, panels: [{ ${LAN_PANEL} }] }`,
      'sip.keypadNumber: must differ from receptionNumber',
    ],
    ['cameras: [{ key: gate }]', 'cameras[0].name: is required'],
  ])('names the key that is invalid in %s', (section, expected) => {
    expect(() => parseConfig(MINIMAL_CONFIG + section)).toThrow(expected);
  });

  it('rejects a remote backendUrl without TLS', () => {
    expect(() => parseConfig(MINIMAL_CONFIG.replace('https', 'http'))).toThrow(
      'backendUrl: must use https://',
    );
  });

  it.each(['@hunter2', '*hunter2', '!hunter2', 'hunter2: x'])(
    'reports the line of the unquoted secret %s without quoting it',
    (secret) => {
      expect(() => parseConfig(MINIMAL_CONFIG.replace('controller-secret', secret))).toThrow(
        /^invalid YAML on line 3 (?!.*hunter2)/s,
      );
    },
  );
});
