import { describe, expect, it } from 'vitest';
import { createSipSection } from '../../connector/tests/drivers/support/sipContext';
import { startFakeBackend } from '../../connector/tests/support/connectorContext';
import { startBaresip } from './support/baresip';
import { spawnConnector, startConnectorProcess } from './support/connectorProcess';

describe('connector process', () => {
  it('ends a ringing call and exits with 0 on SIGTERM', async () => {
    const [backend, sip] = await Promise.all([startFakeBackend(), createSipSection()]);
    const connector = await startConnectorProcess({ backendUrl: backend.url, sip });
    const panel = await startBaresip(sip, { transport: 'tls' });
    panel.dialNumber('12');
    await panel.program.waitForOutput(/183 Session Progress/);

    await connector.stop('SIGTERM');

    expect(await connector.exitCode).toBe(0);
    expect(await panel.program.waitForOutput(/session closed: \d+/)).toBe('session closed: 480');
  });

  it('names an invalid key and exits with 1', async () => {
    const connector = await spawnConnector({ backendUrl: 'foyer' });

    expect(await connector.exitCode).toBe(1);
    expect(connector.output).toContain('backendUrl: must be a URL');
  });

  it('exits with 1 when its SIP port is in use', async () => {
    const [backend, sip] = await Promise.all([startFakeBackend(), createSipSection()]);
    await startConnectorProcess({ backendUrl: backend.url, sip });

    const secondConnector = await spawnConnector({ backendUrl: backend.url, sip });

    expect(await secondConnector.exitCode).toBe(1);
    expect(secondConnector.output).toContain('EADDRINUSE');
  });
});
