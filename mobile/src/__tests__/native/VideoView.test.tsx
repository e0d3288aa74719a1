import './support/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { VideoView } from '../../native/views/VideoView';

it('passes the stream to the native video view', () => {
  render(<VideoView streamUrl="stream-1" objectFit="cover" />);

  expect(screen.toJSON()).toMatchObject({
    type: 'RTCVideoView',
    props: { streamURL: 'stream-1', objectFit: 'cover' },
  });
});
