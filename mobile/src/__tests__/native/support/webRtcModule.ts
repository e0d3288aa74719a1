import { createEmitterMethods } from './nativeEvents';

const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

export function buildTransceiver(peerConnectionId: number, kind: string, direction: string) {
  const track = { id: `remote-${kind}`, kind, remote: true, peerConnectionId };
  return {
    peerConnectionId,
    direction,
    sender: { id: `${kind}-sender`, peerConnectionId, rtpParameters },
    receiver: { id: `${kind}-receiver`, peerConnectionId, rtpParameters, track },
  };
}

export function createWebRtcModule() {
  const setDescription = async (_peerConnectionId, sdpInfo) => ({ sdpInfo, transceiversInfo: [] });
  return {
    ...createEmitterMethods(),
    peerConnectionInit: jest.fn().mockReturnValue(true),
    peerConnectionAddTransceiver: jest.fn((peerConnectionId, { type, init }) => ({
      transceiverOrder: type === 'audio' ? 0 : 1,
      transceiver: buildTransceiver(peerConnectionId, type, init.direction),
    })),
    peerConnectionCreateOffer: async () => ({
      sdpInfo: { type: 'offer', sdp: 'v=0 offer' },
      transceiversInfo: [],
    }),
    peerConnectionSetLocalDescription: jest.fn(setDescription),
    peerConnectionSetRemoteDescription: jest.fn(setDescription),
    peerConnectionGetStats: jest.fn().mockResolvedValue('[]'),
    peerConnectionClose: jest.fn(),
    getUserMedia: jest.fn((_constraints, onSuccess) =>
      onSuccess('microphone-stream', [
        { id: 'microphone', kind: 'audio', remote: false, enabled: true },
      ]),
    ),
    senderReplaceTrack: jest.fn().mockResolvedValue(true),
    mediaStreamCreate: jest.fn(),
    mediaStreamAddTrack: jest.fn(),
    mediaStreamRemoveTrack: jest.fn(),
    mediaStreamRelease: jest.fn(),
    mediaStreamTrackRelease: jest.fn(),
    mediaStreamTrackSetEnabled: jest.fn(),
    checkPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue(true),
    audioSessionDidActivate: jest.fn(),
    audioSessionDidDeactivate: jest.fn(),
  };
}
