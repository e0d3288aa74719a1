import { CallDetailScreen } from '../../screens/CallDetailScreen';
import { Stack } from '../stack';

export type CallParamList = { CallDetail: { callId: string } };

export const callRoutes = <Stack.Screen name="CallDetail" component={CallDetailScreen} />;
