import { denyMicrophone, native } from './support/nativeModules';
import { NativePeer } from '../../native/NativePeer';
import { emitNativeEvent } from './support/nativeEvents';
import { buildTransceiver } from './support/webRtcModule';

const webRtc = native.WebRTCModule;

function createPeer(hasAudio = true) {
  const listeners = {
    onIceCandidate: jest.fn(),
    onStateChange: jest.fn(),
    onVideoStream: jest.fn(),
  };
  const peer = new NativePeer({
    iceServers: [{ urls: ['turn:turn.example.com'] }],
    hasAudio,
    ...listeners,
  });
  const [, pcId] = webRtc.peerConnectionInit.mock.lastCall;
  return { peer, pcId, ...listeners };
}

describe('negotiation', () => {
  it('uses only the given ICE servers', () => {
    createPeer();

    expect(webRtc.peerConnectionInit.mock.lastCall[0].iceServers).toEqual([
      { urls: ['turn:turn.example.com'] },
    ]);
  });

  it.each([
    [true, ['audio sendrecv', 'video recvonly']],
    [false, ['video recvonly']],
  ])('with hasAudio %s, adds the transceivers %j', (hasAudio, expectedTransceivers) => {
    createPeer(hasAudio);

    const { calls } = webRtc.peerConnectionAddTransceiver.mock;
    expect(calls.map(([, { type, init }]) => `${type} ${init.direction}`)).toEqual(
      expectedTransceivers,
    );
  });

  it('sets and returns the offer', async () => {
    const { peer, pcId } = createPeer();

    expect(await peer.createOffer()).toBe('v=0 offer');
    expect(webRtc.peerConnectionSetLocalDescription).toHaveBeenCalledWith(pcId, {
      type: 'offer',
      sdp: 'v=0 offer',
    });
  });

  it('reports an ICE candidate as a plain object', () => {
    const { pcId, onIceCandidate } = createPeer();
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

    emitNativeEvent('peerConnectionGotICECandidate', { pcId, sdp: {}, candidate });

    expect(onIceCandidate.mock.lastCall[0]).toStrictEqual(candidate);
  });

  it('does not report the end of ICE gathering as a candidate', () => {
    const { pcId, onIceCandidate } = createPeer();

    emitNativeEvent('peerConnectionIceGatheringChanged', {
      pcId,
      sdp: {},
      iceGatheringState: 'complete',
    });

    expect(onIceCandidate).not.toHaveBeenCalled();
  });

  it('reports state changes only until close', () => {
    const { peer, pcId, onStateChange } = createPeer();

    emitNativeEvent('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
    peer.close();
    emitNativeEvent('peerConnectionStateChanged', { pcId, connectionState: 'closed' });

    expect(onStateChange.mock.calls).toEqual([['connected']]);
  });
});

describe('video', () => {
  it('reports one stream, which contains the video track', async () => {
    const { peer, pcId, onVideoStream } = createPeer();
    const audio = buildTransceiver(pcId, 'audio', 'sendrecv');
    const video = buildTransceiver(pcId, 'video', 'recvonly');
    emitNativeEvent('peerConnectionOnTrack', {
      pcId,
      streams: [],
      transceiver: audio,
      receiver: audio.receiver,
    });
    emitNativeEvent('peerConnectionOnTrack', {
      pcId,
      streams: [],
      transceiver: video,
      receiver: video.receiver,
    });

    await peer.acceptAnswer('v=0 answer');

    const [streamUrl] = onVideoStream.mock.lastCall;
    expect(webRtc.mediaStreamAddTrack.mock.calls).toEqual([[streamUrl, pcId, 'remote-video']]);
  });

  it.each([
    [0, { type: 'inbound-rtp', kind: 'audio', packetsReceived: 90 }],
    [42, { type: 'inbound-rtp', kind: 'video', framesDecoded: 42 }],
  ])('counts %i decoded frames from %j', async (expectedCount, stats) => {
    webRtc.peerConnectionGetStats.mockResolvedValue(JSON.stringify([['IT01', stats]]));

    expect(await createPeer().peer.getDecodedFrameCount()).toBe(expectedCount);
  });
});

describe('microphone', () => {
  it('is not captured during negotiation', async () => {
    await createPeer().peer.createOffer();

    expect(webRtc.getUserMedia).not.toHaveBeenCalled();
  });

  it('is attached once to the audio sender', async () => {
    const { peer, pcId } = createPeer();

    expect(await Promise.all([peer.startMicrophone(), peer.startMicrophone()])).toEqual([
      true,
      true,
    ]);
    expect(webRtc.senderReplaceTrack.mock.calls).toEqual([[pcId, 'audio-sender', 'microphone']]);
  });

  it('is unavailable without the permission', async () => {
    denyMicrophone();

    expect(await createPeer().peer.startMicrophone()).toBe(false);
  });

  it('is unavailable if the sender rejects the track', async () => {
    webRtc.senderReplaceTrack.mockRejectedValue(new Error('Could not get sender'));

    expect(await createPeer().peer.startMicrophone()).toBe(false);
  });

  it('starts disabled after an earlier mute', async () => {
    const { peer } = createPeer();
    peer.setMicrophoneMuted(true);

    await peer.startMicrophone();

    expect(webRtc.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(-1, 'microphone', false);
  });

  it('follows mute and unmute', async () => {
    const { peer } = createPeer();
    await peer.startMicrophone();

    peer.setMicrophoneMuted(true);
    peer.setMicrophoneMuted(false);

    expect(
      webRtc.mediaStreamTrackSetEnabled.mock.calls.map(([, , isEnabled]) => isEnabled),
    ).toEqual([false, true]);
  });

  it('is released on close', async () => {
    const { peer } = createPeer();
    await peer.startMicrophone();

    peer.close();

    expect(webRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  });

  it('is released if the peer closes while it is starting', async () => {
    const { peer } = createPeer();

    const microphoneStart = peer.startMicrophone();
    peer.close();

    expect(await microphoneStart).toBe(false);
    expect(webRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  });
});
