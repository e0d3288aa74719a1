import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config';

const exampleSettings = parseEnv(readFileSync('.env.example', 'utf8'));
const validSettings = {
  ...exampleSettings,
  PIN_SECRET: 'p'.repeat(32),
  TURN_SECRET: 't'.repeat(32),
};

describe('loadConfig', () => {
  it('refuses .env.example until its secrets are set', () => {
    expect(() => loadConfig(exampleSettings)).toThrow('PIN_SECRET: is required');
  });

  it('listens on loopback, trusts no proxy and serves no metrics by default', () => {
    expect(loadConfig(validSettings)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
      METRICS_PORT: undefined,
    });
  });

  it('does not require TURN when PUBLIC_URL is localhost', () => {
    const config = loadConfig({
      ...validSettings,
      PUBLIC_URL: 'http://localhost:3000',
      TURN_URLS: '',
      TURN_SECRET: '',
    });

    expect(config.TURN_URLS).toEqual([]);
  });

  it.each([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PIN_SECRET',
    'TURN_URLS',
    'TURN_SECRET',
  ])('names %s when it is empty', (name) => {
    expect(() => loadConfig({ ...validSettings, [name]: '' })).toThrow(`${name}: is required`);
  });

  it.each([
    [
      'DATABASE_URL',
      'mysql://db/foyer',
      'DATABASE_URL: must be a URL that starts with postgres://',
    ],
    ['PUBLIC_URL', 'foyer.example.com', 'PUBLIC_URL: must be a URL that starts with https://'],
    ['PUBLIC_URL', 'http://foyer.example.com', 'PUBLIC_URL: must use HTTPS'],
    ['PUBLIC_URL', 'https://192.0.2.1', 'PUBLIC_URL: must have a domain name'],
    ['PUBLIC_URL', 'https://example.com/foyer', 'PUBLIC_URL: must have no path'],
    ['MAIL_FROM', 'Foyer', 'MAIL_FROM: must be an address'],
    ['PIN_SECRET', 'short', 'PIN_SECRET: must have at least 32 characters'],
    ['TURN_URLS', 'turn://turn.example.com', 'TURN_URLS: must be URLs such as'],
    [
      'PUSH_RELAY_URL',
      'http://user:password@relay/api/push',
      'PUSH_RELAY_URL: must have no credentials',
    ],
    ['IOS_APP_ID', 'app.foyer', 'IOS_APP_ID: must be <team id>.<bundle id>'],
    ['IOS_APP_ID', 'ABCDE12345.app.foyer', 'PUSH_RELAY_URL: is required with IOS_APP_ID'],
    ['ANDROID_APP_ID', 'app.foyer', 'ANDROID_CERT_FINGERPRINTS: is required with ANDROID_APP_ID'],
    ['HOST', 'http://0.0.0.0', 'HOST: must be an IP address or a host name'],
    ['PORT', '70000', 'PORT: must be an integer from 0 to 65535'],
    ['METRICS_PORT', '3000', 'METRICS_PORT: must differ from PORT'],
    ['TRUST_PROXY', 'true', 'TRUST_PROXY: must be an integer from 0 to 10'],
  ])('refuses %s=%s', (name, value, expectedMessage) => {
    expect(() => loadConfig({ ...validSettings, [name]: value })).toThrow(expectedMessage);
  });

  it.each([
    ['PUBLIC_URL', ' https://Foyer.Example.com/ ', 'https://foyer.example.com'],
    ['TURN_URLS', 'turn:a.example, turns:b.example:443', ['turn:a.example', 'turns:b.example:443']],
    ['ANDROID_CERT_FINGERPRINTS', `${'ab:'.repeat(31)}ab`, [`${'AB:'.repeat(31)}AB`]],
  ])('normalises %s', (name, value, expectedValue) => {
    expect(loadConfig({ ...validSettings, [name]: value })[name]).toEqual(expectedValue);
  });

  it('lists every invalid setting without its value', () => {
    expect(() =>
      loadConfig({ ...validSettings, SMTP_URL: 'user:password', PIN_SECRET: 'password' }),
    ).toThrow(
      /^Invalid settings \(see .env.example\):\n {2}SMTP_URL: must be a URL that starts with smtp:\/\/ or smtps:\/\/\n {2}PIN_SECRET: must have at least 32 characters$/,
    );
  });
});
