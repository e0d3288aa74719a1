import type { ReactNode } from 'react';
import { RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from '../../services/views';

export function VideoView({ streamUrl, objectFit, style }: VideoViewProps): ReactNode {
  return <RTCView streamURL={streamUrl} objectFit={objectFit} style={style} />;
}
