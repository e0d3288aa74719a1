import type { DeviceEventCode, DeviceEventKind } from '@foyer/contract/controllerProtocol';
import type { Controller, ControllerStatus } from '@foyer/contract/devices';
import type { Tone } from '../../theme/tokens';
import { formatDateTime } from '../../utils/time';
import type { IconName } from '../ui/Icon';

export interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCES: Record<ControllerStatus, Appearance> = {
  online: { label: 'Online', icon: 'server-outline', tone: 'success' },
  offline: { label: 'Offline', icon: 'server-off', tone: 'neutral' },
  alarm: { label: 'Alarm', icon: 'alarm-light-outline', tone: 'error' },
};

const EVENT_APPEARANCES = new Map<string, Appearance>(
  Object.entries({
    controller_started: { label: 'Controller started', icon: 'power', tone: 'primary' },
    panel_registered: { label: 'Panel connected', icon: 'doorbell-video', tone: 'success' },
    panel_unregistered: { label: 'Panel disconnected', icon: 'doorbell-video', tone: 'warning' },
    camera_online: { label: 'Camera online', icon: 'cctv', tone: 'success' },
    camera_offline: { label: 'Camera offline', icon: 'cctv-off', tone: 'warning' },
    relay_failed: { label: 'Relay failed', icon: 'lock-alert-outline', tone: 'error' },
    door_forced: { label: 'Door forced open', icon: 'door-open', tone: 'error' },
    door_forced_cleared: { label: 'Forced door closed', icon: 'check', tone: 'success' },
    door_held_open: { label: 'Door held open', icon: 'timer-alert-outline', tone: 'error' },
    door_held_open_cleared: { label: 'Held door closed', icon: 'check', tone: 'success' },
    tamper: { label: 'Tampering detected', icon: 'shield-alert-outline', tone: 'error' },
    tamper_cleared: { label: 'Tamper alarm cleared', icon: 'check', tone: 'success' },
    keypad_locked: { label: 'Keypad locked', icon: 'dialpad', tone: 'error' },
    relay_pulsed: { label: 'Lock released', icon: 'lock-open-variant-outline', tone: 'primary' },
    door_opened: { label: 'Door opened', icon: 'door-open', tone: 'primary' },
    door_closed: { label: 'Door closed', icon: 'door-closed', tone: 'neutral' },
    input_on: { label: 'Input on', icon: 'toggle-switch-outline', tone: 'primary' },
    input_off: { label: 'Input off', icon: 'toggle-switch-off-outline', tone: 'neutral' },
  } satisfies Record<DeviceEventCode, Appearance>),
);

/** A code from other firmware, such as `mains_lost`, is shown as "Mains lost". */
export function getEventAppearance(code: string, kind: DeviceEventKind): Appearance {
  const words = code.replace(/[_-]+/g, ' ').toLowerCase();
  return (
    EVENT_APPEARANCES.get(code) ?? {
      label: words.charAt(0).toUpperCase() + words.slice(1),
      icon: 'information-outline',
      tone: kind === 'alarm' ? 'error' : 'neutral',
    }
  );
}

export function getReportAppearance(isPassed: boolean): Appearance {
  return isPassed
    ? { label: 'Test passed', icon: 'clipboard-check-outline', tone: 'success' }
    : { label: 'Test failed', icon: 'clipboard-alert-outline', tone: 'error' };
}

export function formatLastSeen({ lastSeen, timezone }: Controller): string {
  return lastSeen ? `Last seen: ${formatDateTime(lastSeen, timezone)}` : 'Never connected';
}
