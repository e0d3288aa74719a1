import type { ReactNode } from 'react';
import { CallApp } from '../../mobile/App';
import { notificationTaps, useSystemUiStore } from './services/browserCalling';

/** The simulated OS while the app is closed. A ring shows the call screen above it. */
export function LockScreen({ onOpenApp }: { onOpenApp(): Promise<void> }): ReactNode {
  const { isCallScreenShown, missedCalls } = useSystemUiStore();
  if (isCallScreenShown) return <CallApp />;

  async function openMissedCall(callId: string): Promise<void> {
    await onOpenApp();
    await notificationTaps.emitEvent({ type: 'missedCall', callId });
  }

  return (
    <main className="lock-screen">
      <h1>Foyer is closed</h1>
      <p>A call still wakes this phone.</p>
      {missedCalls.map(({ callId, entranceName }) => (
        <button key={callId} className="notification" onClick={() => openMissedCall(callId)}>
          <strong>Missed call</strong> {entranceName}
        </button>
      ))}
      <button className="open-app" onClick={onOpenApp}>
        Open Foyer
      </button>
    </main>
  );
}
