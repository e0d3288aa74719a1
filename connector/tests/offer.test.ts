import { describe, expect, it } from 'vitest';
import { prepareOffer } from '../src/media/offer';

/** Each entry is `profile-level-id/packetization-mode`, in the order offered. */
const H264_FORMATS = {
  iOS: ['640c34/1', '42e034/1'],
  Android: ['42e01f/1'],
  Chromium: ['42001f/0', '42001f/1', '42e01f/1', '4d001f/1', 'f4001f/1', '64001f/0', '64001f/1'],
};

function createVideoOffer(formats: string[]) {
  const codecLines = formats.flatMap((format, index) => {
    const [profile, mode] = format.split('/');
    return [
      `a=rtpmap:${100 + index} H264/90000`,
      `a=fmtp:${100 + index} packetization-mode=${mode};profile-level-id=${profile}`,
    ];
  });
  const mediaLine = ['m=video 9 UDP/TLS/RTP/SAVPF 96', ...formats.map((_, index) => 100 + index)];
  return ['v=0', mediaLine.join(' '), 'a=mid:0', 'a=rtpmap:96 VP8/90000', ...codecLines, ''].join(
    '\r\n',
  );
}

describe('prepareOffer', () => {
  it.each([
    ['iOS', '42801e', '42e034'],
    ['iOS', '4D0028', '640c34'],
    ['Android', '640028', '42e01f'],
    ['Chromium', '42e01f', '42001f'],
    ['Chromium', '640028', '64001f'],
  ] as const)(
    'for %s and a source with profile %s, selects %s',
    (platform, sourceProfile, expectedProfile) => {
      const video = {
        name: 'H264',
        formatParameters: `profile-level-id=${sourceProfile}`,
      } as const;

      const offer = prepareOffer(createVideoOffer(H264_FORMATS[platform]), { audio: null, video });

      expect(offer.media[0].rtp.codecs).toMatchObject([
        { parameters: `packetization-mode=1;profile-level-id=${expectedProfile}` },
      ]);
    },
  );

  it("rejects an offer that lacks the source's codec", () => {
    expect(() =>
      prepareOffer(createVideoOffer([]), { audio: null, video: { name: 'H264' } }),
    ).toThrow('This phone cannot play the format that the device sends');
  });
});
