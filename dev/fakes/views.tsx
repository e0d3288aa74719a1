import { View } from 'react-native';
import type { NativeViews } from '../../mobile/src/services/views';

/** Each view exposes its props under a `testID`, so that a test can read them or fire its events. */
export const fakeViews: NativeViews = {
  VideoView: (props) => <View testID="video-view" {...props} />,
  QrScanner: (props) => <View testID="qr-scanner" {...props} />,
  DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
};
