import type { WatchCommand, WatchRequest, WatchResponse, WatchState } from '@foyer/contract/watch';
import { create } from 'zustand';
import { onChannelMessage, postChannelMessage } from './watchChannel';

const RESPONSE_TIMEOUT_MS = 30_000;
const SUCCESS_DURATION_MS = 2_000;
const UNREACHABLE_MESSAGE = 'Your phone didn’t respond. Check that it’s nearby.';

export type CommandResult = Pick<WatchResponse, 'isSuccess' | 'message'>;

export const useWatchStore = create(() => ({
  state: null as WatchState | null,
  isInRange: true,
  isSending: false,
  result: null as CommandResult | null,
}));

/** As on a real watch, the latest state is delivered once the phone is in range again. */
let publishedState: WatchState | null = null;

function sendRequest(request: WatchRequest): Promise<WatchResponse> {
  return new Promise((resolve, reject) => {
    if (!useWatchStore.getState().isInRange) throw new Error('isInRange is false');
    const requestId = crypto.randomUUID();
    const timeoutSignal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
    timeoutSignal.addEventListener('abort', () => reject(timeoutSignal.reason));
    onChannelMessage((message) => {
      if (message.kind === 'response' && message.requestId === requestId) resolve(message.response);
    }, timeoutSignal);
    postChannelMessage({ kind: 'request', requestId, request });
  });
}

async function sendCommand(type: WatchCommand['type'], targetId: string): Promise<CommandResult> {
  const startTime = performance.now();
  const { phoneTime } = await sendRequest({ type: 'ping' });
  return sendRequest({ type, targetId, tapTime: phoneTime - (performance.now() - startTime) });
}

export function dismissResult(): void {
  useWatchStore.setState({ result: null });
}

export async function runCommand(type: WatchCommand['type'], targetId: string): Promise<void> {
  useWatchStore.setState({ isSending: true });
  const result = await sendCommand(type, targetId).catch(() => ({
    isSuccess: false,
    message: UNREACHABLE_MESSAGE,
  }));
  useWatchStore.setState({ isSending: false, result });
  if (result.isSuccess) setTimeout(dismissResult, SUCCESS_DURATION_MS);
}

function deliverState(): void {
  const { isInRange, state, result } = useWatchStore.getState();
  if (!isInRange) return;
  useWatchStore.setState({ state: publishedState });
  // An error that has not been dismissed would otherwise cover a new alert.
  const callId = publishedState?.ringingCalls[0]?.id;
  if (callId && callId !== state?.ringingCalls[0]?.id && !result?.isSuccess) dismissResult();
}

export function setInRange(isInRange: boolean): void {
  useWatchStore.setState({ isInRange });
  deliverState();
}

export function connectToPhone(): void {
  onChannelMessage((message) => {
    if (message.kind !== 'state') return;
    publishedState = message.state;
    deliverState();
  });
  // A phone that is still loading misses this request, but publishes its state once it has loaded.
  sendRequest({ type: 'refresh' }).catch(console.debug);
}
