import type { WatchRequest, WatchResponse, WatchState } from '@foyer/contract/watch';

type ChannelMessage =
  | { kind: 'state'; state: WatchState }
  | { kind: 'request'; requestId: string; request: WatchRequest }
  | { kind: 'response'; requestId: string; response: WatchResponse };

/** Pairs watch.html with the phone.html that has the same query string. */
const channel = new BroadcastChannel(`watch${location.search}`);

export function postChannelMessage(message: ChannelMessage): void {
  channel.postMessage(message);
}

export function onChannelMessage(
  listener: (message: ChannelMessage) => void,
  signal?: AbortSignal,
): void {
  channel.addEventListener('message', ({ data }) => listener(data), { signal });
}
