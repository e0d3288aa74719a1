import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  setCallScreenMinimized,
  type CallPhase,
  type TrackedCall,
} from '../../store/calls/callStore';
import { maxFontScales, spacing } from '../../theme/tokens';
import { getServerTime } from '../../utils/serverClock';
import { formatDateTime } from '../../utils/time';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { formatCallDuration, formatCallLocation } from './callLabels';

const PHASE_LABELS: Record<Exclude<CallPhase, 'ended'>, string> = {
  ringing: 'Incoming call',
  answering: 'Answering…',
  active: 'In call',
};

function ElapsedTime({ startTime }: { startTime: string }): ReactNode {
  const [serverTime, setServerTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setServerTime(getServerTime()), 1000);
    return () => clearInterval(timer);
  }, []);
  return ` · ${formatCallDuration(serverTime - Date.parse(startTime))}`;
}

interface Props {
  trackedCall: TrackedCall;
  canMinimize: boolean;
}

export function CallHeader({ trackedCall: { call, phase }, canMinimize }: Props): ReactNode {
  const isActive = phase === 'active';
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="label" color="primary" style={styles.phase}>
          {phase === 'ended' ? formatDateTime(call.startedAt, call.timezone) : PHASE_LABELS[phase]}
          {isActive && call.answeredAt !== null && <ElapsedTime startTime={call.answeredAt} />}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {call.entranceName}
        </AppText>
        <AppText variant="small" color="neutral" numberOfLines={2}>
          {formatCallLocation(call)}
        </AppText>
      </View>
      {canMinimize && isActive && (
        <IconButton
          icon="chevron-down"
          label="Minimise call"
          onPress={() => setCallScreenMinimized(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  titles: { flex: 1 },
  phase: { fontVariant: ['tabular-nums'] },
});
