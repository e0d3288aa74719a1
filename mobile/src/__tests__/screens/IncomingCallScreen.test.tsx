import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../../../test/support/waitUntil';
import { findOngoingCall } from '../../store/calls/callStore';
import { buildAnsweredCall, buildCall } from '../support/callFixtures';
import { launchSignedIn, pressButton, services } from '../support/testApp';
import {
  emitRing,
  enableFakeTimers,
  pushRing,
  serveCall,
  startConversation,
  waitForEndReason,
  waitForMicrophone,
  waitForSocketRequests,
} from '../support/testCalls';
import { socketServer } from '../support/testServers';

const SNAPSHOT_LABEL = 'Snapshot of the visitor';

beforeEach(() => launchSignedIn());

describe('while ringing', () => {
  it('shows the entrance, the flat and live video', async () => {
    await emitRing({ entranceName: 'Main lobby', unitName: 'Flat 4' });

    await screen.findByText('Live');
    expect(screen.getByRole('heading', { name: 'Main lobby' })).toBeOnTheScreen();
    expect(screen.getByText('Riverside · Flat 4')).toBeOnTheScreen();
    expect(screen.getByTestId('video-view')).toHaveProp('streamUrl', 'fake-stream');
  });

  it('shows a late snapshot until the first frame', async () => {
    services.webRtc.isVideoAvailable = false;
    const call = await emitRing();
    await socketServer.emitEvent('call:snapshot', {
      callId: call.id,
      snapshotUrl: '/snapshot',
      thumbnailUrl: '/thumbnail',
    });
    await screen.findByLabelText(SNAPSHOT_LABEL);

    services.webRtc.isVideoAvailable = true;

    await screen.findByText('Live');
    expect(screen.queryByLabelText(SNAPSHOT_LABEL)).toBeNull();
  });

  it("never shows the previous visitor when the next call's snapshot fails", async () => {
    services.webRtc.isVideoAvailable = false;
    const firstCall = await emitRing({ snapshotUrl: '/first', thumbnailUrl: '/first' });
    await screen.findByLabelText(SNAPSHOT_LABEL);
    await socketServer.emitEvent('call:ended', { callId: firstCall.id, outcome: 'missed' });

    await emitRing({ entranceName: 'Side gate', snapshotUrl: null });

    await screen.findByRole('heading', { name: 'Side gate' });
    expect(screen.queryAllByRole('img', { includeHiddenElements: true })).toEqual([]);
  });

  it('declines, and returns to the previous screen', async () => {
    const call = await emitRing();

    await pressButton('Decline');

    expect(await waitForSocketRequests('call:decline')).toContainEqual({ callId: call.id });
    expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
  });

  it.each([
    ['Answered elsewhere', 'call:answered-elsewhere', {}],
    ['Missed call', 'call:ended', { outcome: 'missed' }],
  ])('replaces the controls with "%s" on %s', async (expectedText, eventName, fields) => {
    const call = await emitRing();

    await socketServer.emitEvent(eventName, { callId: call.id, ...fields });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('offers Answer again after it fails', async () => {
    const call = await emitRing();
    socketServer.setError('call:answer', 'internal', 'Something went wrong.');
    await pressButton('Answer');
    await screen.findByText('Something went wrong.');
    serveCall(call);

    await pressButton('Answer');

    expect(await screen.findByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
  });

  it('unlocks and ends the call without starting the microphone', async () => {
    const call = await emitRing();
    await screen.findByText('Live');

    await pressButton('Unlock');

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
    expect(await waitForSocketRequests('call:hang-up')).toEqual([{ callId: call.id }]);
    expect(services.webRtc.peers).toMatchObject([{ isMicrophoneStarted: false, isClosed: true }]);
  });

  it('hangs up on Decline after an unconfirmed unlock has won the answer', async () => {
    const call = await emitRing();
    serveCall(buildAnsweredCall(call));
    socketServer.setError('call:unlock', 'unconfirmed', 'The door did not confirm.');
    await pressButton('Unlock');
    await waitUntil(() => findOngoingCall(call.id).call.isAnsweredOnThisPhone);

    await pressButton('Decline');

    expect(await waitForSocketRequests('call:hang-up')).toContainEqual({ callId: call.id });
  });
});

describe('after Answer', () => {
  it('shows "Door open" with one haptic, and stays in the call', async () => {
    const call = await startConversation();

    await pressButton('Unlock');

    await screen.findByText('Door open');
    expect(socketServer.listRequests('call:unlock')).toMatchObject([
      { callId: call.id, method: 'call' },
    ]);
    expect(services.haptics.playedFeedback).toEqual(['success']);
    expect(screen.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
  });

  it.each([
    ['denied_offline', 'Entrance offline'],
    ['unconfirmed', 'The door did not confirm.'],
  ])('shows the message of %s as given, and no "Door open"', async (code, message) => {
    await startConversation();
    socketServer.setError('call:unlock', code, message);

    await pressButton('Unlock');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Door open')).toBeNull();
  });

  it('shows "Door open" when the confirmation arrives late', async () => {
    const call = await startConversation();

    await socketServer.emitEvent('call:door-open', { callId: call.id });

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
  });

  it('offers the settings when the location permission is refused', async () => {
    services.location.result = { status: 'permissionDenied' };
    await startConversation({ requireNearby: true });
    await pressButton('Unlock');

    await pressButton('Open settings');

    expect(services.permissions.openedSettings).toEqual(['app']);
    expect(socketServer.listRequests('call:unlock')).toEqual([]);
  });

  it('mutes both the microphone and the system call', async () => {
    await startConversation();
    const peer = await waitForMicrophone();

    await pressButton('Mute');

    await screen.findByRole('button', { name: 'Unmute' });
    expect([peer.isMicrophoneMuted, services.systemCallUi.isMuted]).toEqual([true, true]);
  });

  it('turns the speaker off', async () => {
    await startConversation();
    await screen.findByRole('button', { name: 'Speaker', selected: true });

    await pressButton('Speaker');

    expect(services.systemCallUi.isSpeakerEnabled).toBe(false);
  });

  it('hangs up', async () => {
    const call = await startConversation();

    await pressButton('Hang up');

    expect(await waitForSocketRequests('call:hang-up')).toEqual([{ callId: call.id }]);
  });

  it('shows "Call ended" when the visitor hangs up', async () => {
    const call = await startConversation();

    await socketServer.emitEvent('call:ended', { callId: call.id, outcome: 'answered' });

    expect(await screen.findByText('Call ended')).toBeOnTheScreen();
  });

  it('shows video and unlocks without the microphone', async () => {
    services.webRtc.isMicrophoneAvailable = false;
    await startConversation();
    await screen.findByText(/The visitor cannot hear you/);

    await pressButton('Unlock');

    expect(await screen.findByText('Door open')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('falls back to audio with the snapshot after 10 s without video', async () => {
    services.webRtc.isVideoAvailable = false;
    enableFakeTimers();
    await startConversation({ snapshotUrl: '/snapshot' });
    await waitForMicrophone();
    expect(screen.queryByText('Audio only')).toBeNull();

    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();

    expect(await screen.findByText('Audio only')).toBeOnTheScreen();
    expect(screen.getByLabelText(SNAPSHOT_LABEL)).toBeOnTheScreen();
  });

  it('shows that it is reconnecting', async () => {
    await startConversation();

    (await waitForMicrophone()).options.onStateChange('disconnected');

    expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  });
});

describe('a second call', () => {
  let firstCall;
  let secondCall;

  beforeEach(async () => {
    firstCall = await startConversation({ entranceName: 'Main lobby' });
    await waitForMicrophone();
    secondCall = await emitRing({ entranceName: 'Side gate' });
  });

  it('is shown without replacing the first', async () => {
    expect(await screen.findByText('Side gate')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Main lobby' })).toBeOnTheScreen();
    expect(services.webRtc.peers).toMatchObject([{ isClosed: false }]);
  });

  it.each([
    ['Unlock Side gate', 'call:unlock'],
    ['Decline Side gate', 'call:decline'],
  ])('"%s" sends %s for that call only', async (buttonName, requestName) => {
    await pressButton(buttonName);

    await waitForEndReason(secondCall);
    expect(await waitForSocketRequests(requestName)).toMatchObject([{ callId: secondCall.id }]);
    expect([...services.systemCallUi.callStates]).toEqual([[firstCall.id, 'answered']]);
  });

  it('replaces the first call when it is answered', async () => {
    await pressButton('Answer Side gate');

    await waitForMicrophone(1);
    expect(await screen.findByRole('heading', { name: 'Side gate' })).toBeOnTheScreen();
    expect(await waitForSocketRequests('call:hang-up')).toEqual([{ callId: firstCall.id }]);
  });

  it('leaves the first call connected when its answer is lost', async () => {
    socketServer.setError('call:answer', 'answered_elsewhere', 'Answered elsewhere');

    await pressButton('Answer Side gate');

    expect(await waitForEndReason(secondCall)).toBe('answeredElsewhere');
    expect(services.systemCallUi.callStates.get(firstCall.id)).toBe('answered');
  });
});

it('shows a test ring until the user stops it', async () => {
  const ring = buildCall();
  await pushRing(ring, 'test:ring');

  await pressButton('Stop ringing');

  expect(await waitForEndReason(ring)).toBe('local');
});
