import type { Call } from '@foyer/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnswerButton } from '../components/calls/AnswerButton';
import { CALL_OUTCOMES, formatCallDuration } from '../components/calls/callLabels';
import { ENTRANCE_TYPES } from '../components/entrances/entranceLabels';
import { AuthorizedImage } from '../components/ui/AuthorizedImage';
import { Badge } from '../components/ui/Badge';
import { Banner } from '../components/ui/Banner';
import { DetailRow } from '../components/ui/DetailRow';
import { ListItem } from '../components/ui/ListItem';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import type { ScreenProps } from '../navigation/types';
import { callDetailStore, callListStore } from '../store/calls/callHistoryStore';
import { isCallRinging } from '../store/calls/callRules';
import { usePagedQuery } from '../store/query/pagedStore';
import { useQuery } from '../store/query/queryStore';
import { radii } from '../theme/tokens';
import { getServerTime } from '../utils/serverClock';
import { formatDateTime } from '../utils/time';

function CallDetail({ call }: { call: Call }): ReactNode {
  const { answeredAt, answeredByName, endedAt, snapshotUrl, unitName } = call;
  return (
    <>
      {snapshotUrl === null ? (
        <Banner tone="neutral" icon="image-off-outline" message="This call has no snapshot." />
      ) : (
        <AuthorizedImage
          url={snapshotUrl}
          label="Snapshot of the visitor"
          resizeMode="contain"
          style={styles.snapshot}
        />
      )}
      <Section>
        <ListItem
          icon={ENTRANCE_TYPES[call.entranceType].icon}
          title={call.entranceName}
          caption={call.siteName}
          trailing={<Badge {...CALL_OUTCOMES[call.outcome]} />}
        />
        <DetailRow label="Time" value={formatDateTime(call.startedAt, call.timezone)} />
        {unitName !== null && <DetailRow label="Called" value={unitName} />}
        {answeredByName !== null && <DetailRow label="Answered by" value={answeredByName} />}
        {answeredAt !== null && endedAt !== null && (
          <DetailRow
            label="Duration"
            value={formatCallDuration(Date.parse(endedAt) - Date.parse(answeredAt))}
          />
        )}
      </Section>
    </>
  );
}

export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>): ReactNode {
  const { callId } = route.params;
  const query = useQuery(callDetailStore, callId);
  // The cached history lets the screen open at once, and offline.
  const listedCall = usePagedQuery(callListStore, null).data?.find(({ id }) => id === callId);
  const call = query.data ?? listedCall;
  return (
    <Screen
      title="Call"
      footer={call && isCallRinging(call, getServerTime()) && <AnswerButton call={call} />}
    >
      <QueryStatus query={{ ...query, data: call }} />
      {call && <CallDetail call={call} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ snapshot: { aspectRatio: 4 / 3, borderRadius: radii.lg } });
