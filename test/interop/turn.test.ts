import type { Page } from '@playwright/test';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { POLL_OPTIONS, startAnsweredCall, startAppStack, type AppStack } from './support/app';
import { startCoturn } from './support/coturn';
import { measureMedia } from './support/measureMedia';

let coturn: Awaited<ReturnType<typeof startCoturn>>;
let stack: AppStack;
beforeAll(async () => {
  coturn = await startCoturn();
  stack = await startAppStack(coturn.backendSettings);
});
afterAll(() => Promise.all([coturn.stop(), stack.stop()]));

/** Restricts the app to relay candidates, from the TURN URL with `protocol`. */
function createRelayOnlyScript(protocol: string) {
  return `window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(config) {
      const iceServers = config.iceServers.filter((server) => server.credential).map((server) => ({
        ...server,
        urls: server.urls.filter((url) => url.endsWith('transport=${protocol}')),
      }));
      super({ ...config, iceServers, iceTransportPolicy: 'relay' });
    }
  };`;
}

function getSelectedCandidate(phone: Page) {
  return phone.evaluate(async () => {
    const [connection] = window.peerConnections;
    const reports = await connection!.getStats();
    const transport = [...reports.values()].find(({ type }) => type === 'transport');
    return reports.get(reports.get(transport.selectedCandidatePairId).localCandidateId);
  });
}

describe('a phone that can reach only coturn', () => {
  it.each(['udp', 'tcp'])('has video, and audio in both directions, over %s', async (protocol) => {
    const call = await startAnsweredCall(
      stack,
      { transport: 'tls' },
      createRelayOnlyScript(protocol),
    );

    await expect
      .poll(await measureMedia(call), POLL_OPTIONS)
      .toEqual({ videoAtPhone: true, audioAtPhone: true, audioAtPanel: true });
    expect(await getSelectedCandidate(call.phone)).toMatchObject({
      candidateType: 'relay',
      relayProtocol: protocol,
    });
  });
});
