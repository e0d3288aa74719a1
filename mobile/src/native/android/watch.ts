import { z } from 'zod';
import type { Watch, WatchRequestHandler } from '../../services/watch';
import { BufferedEmitter } from '../BufferedEmitter';
import { NativeWatch } from '../specs/NativeWatchAndroid';
import { registerJsTask } from './jsTasks';

const taskPayloadSchema = z.object({ requestId: z.string(), requestJson: z.string() });

async function respondToRequest(payload: string, handler: WatchRequestHandler): Promise<void> {
  const { requestId, requestJson } = taskPayloadSchema.parse(JSON.parse(payload));
  NativeWatch.sendResponse(requestId, JSON.stringify(await handler(requestJson)));
}

/** The watch app posts the call notification itself, because a changed data item starts it. */
export function createWatch(): Watch {
  const taskPayloads = new BufferedEmitter<string>();
  registerJsTask('WatchRequest', (payload) => taskPayloads.emit(payload));
  return {
    publishState: (state) => NativeWatch.putState(JSON.stringify(state)),
    onRequest: (handler) => taskPayloads.subscribe((payload) => respondToRequest(payload, handler)),
  };
}
