import { randomUUID } from 'node:crypto';
import { emitNativeEvent } from './nativeEvents';

/** Follows ios/WatchConnectivity.mm of react-native-watch-connectivity. No watch is paired. */
export function createWatchConnectivityModule() {
  const replyHandlers = new Map();
  const pendingMessages: object[] = [];
  let hasObservers = false;

  function emitPendingMessages() {
    for (const body of pendingMessages.splice(0)) emitNativeEvent('WatchReceiveMessage', body);
  }

  return {
    addListener: jest.fn(() => {
      hasObservers = true;
      queueMicrotask(emitPendingMessages);
    }),
    removeListeners: jest.fn(),
    getIsWatchAppInstalled: jest.fn().mockResolvedValue(false),
    getReachability: jest.fn().mockResolvedValue(false),
    updateApplicationContext: jest.fn(),
    sendMessage: jest.fn().mockResolvedValue({}),
    replyToMessageWithId: (messageId, message) => replyHandlers.get(messageId)(message),

    /** Does what `session:didReceiveMessage:replyHandler:` does, and resolves with the reply. */
    receiveMessage: (message: object) =>
      new Promise((resolve) => {
        const id = randomUUID();
        replyHandlers.set(id, resolve);
        pendingMessages.push({ ...message, id });
        if (hasObservers) emitPendingMessages();
      }),
  };
}
