import { useEffect, useState, type ReactNode } from 'react';
import type { SimulatedRelayState } from '../../hardware/SimulatedController';
import { TEST_LOGINS } from '../../seed/people';
import type { Installation } from '../../server/stateRouter';
import { sendHardwareAction } from './devApi';
import { Keypad } from './Keypad';
import { playPanelAudio } from './panelAudio';
import { Toggle } from './Toggle';

const CALL_STATE_LABELS = { idle: 'Ready', ringing: 'Ringing…', connected: 'Connected' };

interface Props {
  panelPath: string;
  units: Installation['units'];
  relayState: SimulatedRelayState;
  isOnline: boolean;
}

export function DoorPanel({ panelPath, units, relayState, isOnline }: Props): ReactNode {
  const [isSpeakerOn, setIsSpeakerOn] = useState(false);
  const { callState, isOpen, pulseCount, announcements } = relayState;
  const canCall = isOnline && callState === 'idle';

  useEffect(() => (isSpeakerOn ? playPanelAudio(panelPath) : undefined), [isSpeakerOn, panelPath]);

  function startCall(dialCode: string | null): void {
    void sendHardwareAction(panelPath, { type: 'call', dialCode });
  }

  return (
    <section className="card" aria-label="Door panel">
      <h2>Door panel</h2>
      <div className="display" role="status">
        <p>
          <b>{isOnline ? CALL_STATE_LABELS[callState] : 'Offline'}</b>
        </p>
        <p className={isOpen ? 'open' : undefined}>
          Relay: {isOpen ? 'unlocked' : 'locked'} · pulses: {pulseCount}
        </p>
        <p>Visitor last heard: {announcements.at(-1) ?? 'nothing yet'}</p>
      </div>
      <Toggle
        label="Play the panel’s speaker (use headphones)"
        isOn={isSpeakerOn}
        onChange={setIsSpeakerOn}
      />
      <div className="grid">
        {units.map(({ name, dialCode }) => (
          <button
            key={dialCode}
            className={name === TEST_LOGINS.resident.unitName ? 'primary' : undefined}
            disabled={!canCall}
            onClick={() => startCall(dialCode)}
          >
            {name}
          </button>
        ))}
        <button disabled={!canCall} onClick={() => startCall(null)}>
          Concierge
        </button>
        <button
          disabled={callState === 'idle'}
          onClick={() => sendHardwareAction(panelPath, { type: 'hangUp' })}
        >
          Hang up
        </button>
      </div>
      <Keypad panelPath={panelPath} isEnabled={canCall} onDial={startCall} />
    </section>
  );
}
