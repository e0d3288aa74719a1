import type { CommandHandlers } from './client/commands';
import type { Drivers } from './drivers/types';
import { encodeImage } from './media/images';
import { runSelfTest } from './selfTest';
import type { Services } from './services';

export function createCommandHandlers(services: Services, drivers: Drivers): CommandHandlers {
  const { backend, calls, cameras, heartbeat, mediaSessions, relays } = services;
  return {
    'relay:pulse': async (command) => ({ status: await relays.executeCommand(command) }),
    'call:answered': ({ sessionId, viewerId, callDeadline }) =>
      calls.getActiveCall(sessionId).connectAnswerer(viewerId, callDeadline),
    'call:door-open': ({ sessionId }) => calls.getActiveCall(sessionId).announceDoorOpen(),
    'call:ended': ({ sessionId }) => calls.findActiveCall(sessionId)?.end('ended by the backend'),
    'media:open': async (request) => {
      const { source } = request;
      const sdp =
        source.type === 'call'
          ? await calls.getActiveCall(source.sessionId).openSession(request)
          : await cameras.openSession(source.cameraKey, request);
      return { sdp };
    },
    'media:candidates': ({ mediaSessionId, candidates }) =>
      mediaSessions.getSession(mediaSessionId).addCandidates(candidates),
    'media:close': ({ mediaSessionId }) => mediaSessions.closeSession(mediaSessionId),
    'camera:snapshot': async ({ cameraKey }) =>
      encodeImage(await cameras.captureSnapshot(cameraKey)),
    'test:run': async () => ({
      items: await runSelfTest({ clock: backend.clock, drivers, heartbeat }),
    }),
  };
}
