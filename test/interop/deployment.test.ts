import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdirSync, readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
import { join } from 'node:path';
import { PUSH_PING_INTERVAL_MS } from '@foyer/contract/push';
import { describe, expect, it } from 'vitest';
import { routes } from '../../backend/src/api/v1';
import { loadConfig } from '../../backend/src/config';
import { createTestDirectory } from '../support/createTestDirectory';

const SECRETS = `PIN_SECRET=${'p'.repeat(32)}\nTURN_SECRET=${'t'.repeat(32)}\n`;

const nginxConfig = readFileSync('nginx/nginx.conf', 'utf8');

/** Copies the deployment files, so that a developer's own .env and certificates are not used. */
function createDeploymentDirectory(secrets = SECRETS) {
  const directory = createTestDirectory();
  cpSync('docker-compose.yml', join(directory, 'docker-compose.yml'));
  cpSync('nginx/nginx.conf', join(directory, 'nginx.conf'));
  cpSync('.env.example', join(directory, '.env'));
  appendFileSync(join(directory, '.env'), `TURN_EXTERNAL_IP=192.0.2.1\n${secrets}`);
  return directory;
}

function runComposeConfig(secrets = SECRETS) {
  const cwd = createDeploymentDirectory(secrets);
  const args = ['config', '--format', 'json'];
  return JSON.parse(execFileSync('docker-compose', args, { cwd, encoding: 'utf8', stdio: 'pipe' }));
}

function runNginxConfigTest() {
  const cwd = createDeploymentDirectory();
  mkdirSync(join(cwd, 'certs'));
  const certificateArgs =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout certs/privkey.pem -out certs/fullchain.pem';
  execFileSync('openssl', certificateArgs.split(' '), { cwd, stdio: 'pipe' });
  const args = ['-t', '-e', 'stderr', '-p', cwd, '-c', 'nginx.conf', '-g', 'pid nginx.pid;'];
  return spawnSync('nginx', args, { encoding: 'utf8' });
}

function isPeerDenied(address) {
  const family = isIPv6(address) ? 'ipv6' : 'ipv4';
  const deniedPeers = new BlockList();
  const ranges = readFileSync('coturn/turnserver.conf', 'utf8').matchAll(
    /^denied-peer-ip=([^-\n]+)(?:-(.+))?$/gm,
  );
  for (const [, start, end = start] of ranges) {
    if (isIPv6(start) === isIPv6(address)) deniedPeers.addRange(start, end, family);
  }
  return deniedPeers.check(address, family);
}

describe('docker-compose config', () => {
  it('gives the backend valid settings from .env.example and its secrets', () => {
    const { environment } = runComposeConfig().services.backend;

    expect(loadConfig(environment)).toMatchObject({
      HOST: '0.0.0.0',
      TRUST_PROXY: 1,
      MAIL_FROM: 'Foyer <foyer@example.com>',
    });
  });

  it('publishes no port of the backend', () => {
    expect(runComposeConfig().services.backend).not.toHaveProperty('ports');
  });

  it('fails without TURN_SECRET', () => {
    expect(() => runComposeConfig('')).toThrow('Set TURN_SECRET in .env');
  });
});

describe('nginx.conf', () => {
  it('passes nginx -t', () => {
    expect(runNginxConfigTest().stderr).toContain('test is successful');
  });

  it("has a read timeout that exceeds the push connection's ping interval", () => {
    const [, timeoutSeconds] = nginxConfig.match(/proxy_read_timeout (\d+)s;/) ?? [];

    expect(Number(timeoutSeconds) * 1000).toBeGreaterThan(PUSH_PING_INTERVAL_MS);
  });

  it('accepts the largest body that an endpoint accepts', () => {
    const [, maxMebibytes] = nginxConfig.match(/client_max_body_size (\d+)m;/) ?? [];
    const bodyLimits = routes.map(({ endpoint }) => endpoint.maxBodyBytes ?? 0);

    expect(Number(maxMebibytes) * 2 ** 20).toBeGreaterThan(Math.max(...bodyLimits));
  });
});

describe("turnserver.conf's denied-peer-ip ranges", () => {
  it.each([
    ['0.0.0.0', true],
    ['10.1.2.3', true],
    ['127.0.0.1', true],
    ['169.254.1.1', true],
    ['172.31.0.1', true],
    ['192.168.1.1', true],
    ['::1', true],
    ['::ffff:10.1.2.3', true],
    ['fd00::1', true],
    ['198.51.100.1', false],
    ['2001:db8::1', false],
  ])('include %s: %s', (address, isDenied) => {
    expect(isPeerDenied(address)).toBe(isDenied);
  });
});
