import type { HardwareAction } from '../../server/hardwareRouter';
import type { DevState } from '../../server/stateRouter';

export function getPanelPath(serial: string, relay: number): string {
  return `/dev-api/controllers/${serial}/relays/${relay}`;
}

export async function fetchDevState(): Promise<DevState> {
  return (await fetch('/dev-api/state')).json();
}

export async function sendHardwareAction(
  panelPath: string,
  action: HardwareAction,
): Promise<unknown> {
  const response = await fetch(`${panelPath}/actions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(action),
  });
  return (await response.json()).result;
}
