import type { ReactNode } from 'react';
import { View } from 'react-native';
import { endCall } from '../../store/calls/callActions';
import type { TrackedCall } from '../../store/calls/callStore';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { AnswerButton } from './AnswerButton';
import { CallErrorBanner } from './CallErrorBanner';
import { getEndNotice } from './callLabels';
import { CallThumbnail } from './CallThumbnail';
import { CallUnlockButton } from './CallUnlockButton';

/** A call that rings while another fills the screen. */
export function WaitingCallCard({ trackedCall }: { trackedCall: TrackedCall }): ReactNode {
  const { call, phase, error } = trackedCall;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListItem
        leading={<CallThumbnail call={call} />}
        title={call.entranceName}
        caption={getEndNotice(trackedCall)?.label ?? `Also calling · ${call.siteName}`}
      />
      {phase !== 'ended' && (
        <View style={styles.footer}>
          <CallErrorBanner error={error} />
          <View style={styles.buttons}>
            <Button
              label="Decline"
              accessibilityLabel={`Decline ${call.entranceName}`}
              variant="tonal"
              tone="error"
              isCompact
              style={styles.button}
              onPress={() => endCall(call.id)}
            />
            <CallUnlockButton
              trackedCall={trackedCall}
              accessibilityLabel={`Unlock ${call.entranceName}`}
              variant="tonal"
              isCompact
              style={styles.button}
            />
            <AnswerButton
              call={call}
              isCompact
              isLoading={phase === 'answering'}
              style={styles.button}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginHorizontal: spacing.lg, borderWidth: 1, borderColor: colors.inputBorder },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
