import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { answerCall, endCall, setMuted } from '../../store/calls/callActions';
import { setSpeakerEnabled } from '../../store/calls/callLifecycle';
import type { TrackedCall } from '../../store/calls/callStore';
import { radii, spacing } from '../../theme/tokens';
import { logError } from '../../utils/errors';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { CallButton } from './CallButton';
import { getEndNotice, type CallNotice } from './callLabels';
import { CallUnlockButton } from './CallUnlockButton';

/** Shared by the controls and the end notice, so that the picture does not move between them. */
const MIN_HEIGHT = 164;

interface Props {
  trackedCall: TrackedCall;
}

function RingingButtons({ trackedCall: { call, phase } }: Props): ReactNode {
  return (
    <>
      <CallButton
        label="Decline"
        icon="phone-hangup"
        color="error"
        onPress={() => endCall(call.id)}
      />
      <CallButton
        label="Answer"
        icon="phone"
        color="success"
        isLoading={phase === 'answering'}
        onPress={() => answerCall(call)}
      />
    </>
  );
}

/** Hang up is in the centre, where a double tap on Answer cannot reach it. */
function ConversationButtons({ trackedCall }: Props): ReactNode {
  const { call, isMuted, isSpeakerEnabled } = trackedCall;
  return (
    <>
      <CallButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? 'microphone-off' : 'microphone'}
        color={isMuted ? 'text' : 'border'}
        onPress={() => setMuted(call.id, !isMuted)}
      />
      <CallButton
        label="Hang up"
        icon="phone-hangup"
        color="error"
        onPress={() => endCall(call.id)}
      />
      <CallButton
        label="Speaker"
        icon={isSpeakerEnabled ? 'volume-high' : 'volume-low'}
        color={isSpeakerEnabled ? 'text' : 'border'}
        isSelected={isSpeakerEnabled}
        onPress={() => setSpeakerEnabled(call.id, !isSpeakerEnabled).catch(logError)}
      />
    </>
  );
}

function EndNotice({ label, tone, icon }: CallNotice): ReactNode {
  useAnnouncement(label);
  return (
    <View style={styles.endNotice}>
      <IconTile icon={icon} tone={tone} variant="hero" />
      <AppText variant="heading" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function CallControls({ trackedCall }: Props): ReactNode {
  const endNotice = getEndNotice(trackedCall);
  if (endNotice) return <EndNotice {...endNotice} />;
  const isActive = trackedCall.phase === 'active';
  const PhaseButtons = isActive ? ConversationButtons : RingingButtons;
  return (
    <View style={styles.controls}>
      <CallUnlockButton
        trackedCall={trackedCall}
        icon="lock-open-variant"
        variant={isActive ? 'filled' : 'tonal'}
        style={styles.unlockButton}
      />
      <View style={styles.buttons}>
        <PhaseButtons trackedCall={trackedCall} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: MIN_HEIGHT, gap: spacing.lg, paddingHorizontal: spacing.lg },
  unlockButton: { minHeight: 56, borderRadius: radii.full },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: '7%' },
  endNotice: {
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
