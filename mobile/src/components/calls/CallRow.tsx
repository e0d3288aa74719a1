import type { Call } from '@foyer/contract/calls';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { isCallRinging } from '../../store/calls/callRules';
import { getServerTime } from '../../utils/serverClock';
import { formatDateTime } from '../../utils/time';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { AnswerButton } from './AnswerButton';
import { CALL_OUTCOMES } from './callLabels';
import { CallThumbnail } from './CallThumbnail';

export function CallRow({ call }: { call: Call }): ReactNode {
  const navigation = useStackNavigation();
  const isRinging = isCallRinging(call, getServerTime());
  const time = isRinging ? 'Ringing now' : formatDateTime(call.startedAt, call.timezone);
  return (
    <Card>
      <ListItem
        leading={<CallThumbnail call={call} />}
        title={call.entranceName}
        caption={`${time}\n${call.unitName ?? call.siteName}`}
        trailing={!isRinging && <Badge {...CALL_OUTCOMES[call.outcome]} />}
        action={isRinging && <AnswerButton call={call} isCompact />}
        onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
      />
    </Card>
  );
}
