import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { backend, setUpBackend } from '../support/testBackend';
import { createOnlineEntrance, postUnlock } from '../support/unlock';

setUpBackend({ METRICS_PORT: '0' });

async function listMetricLines() {
  const response = await supertest(`http://127.0.0.1:${backend.metricsPort}`).get('/metrics');
  return response.text.split('\n');
}

describe('GET /metrics', () => {
  it.each([
    'foyer_http_request_duration_seconds_count{method="POST",route="/entrances/:entranceId/unlock",status="200"} 1',
    'foyer_socket_request_duration_seconds_count{event="controller:heartbeat",result="ok"} 1',
    'foyer_connected_sockets{kind="controller"} 1',
  ])('reports %s after one unlock', async (expectedLine) => {
    backend.context.metrics.registry.resetMetrics();
    const { resident, entrance } = await createOnlineEntrance();

    await postUnlock(resident, entrance);

    await expect.poll(listMetricLines).toContain(expectedLine);
  });

  it('is not served on the public port', async () => {
    expect((await supertest(backend.url).get('/metrics')).status).toBe(404);
  });
});
