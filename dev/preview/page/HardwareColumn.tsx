import { useState, type ReactNode } from 'react';
import { ALDER_WHARF } from '../../seed/properties';
import type { Installation } from '../../server/stateRouter';
import { getPanelPath, sendHardwareAction } from './devApi';
import { DoorPanel } from './DoorPanel';
import { Toggle } from './Toggle';

function formatPanelName({ siteName, serial, entrances }: Installation, relay: number): string {
  const entrance = entrances.find((candidate) => candidate.relay === relay);
  return `${siteName} · ${entrance?.name ?? `${serial} relay ${relay}`}`;
}

export function HardwareColumn({ installations }: { installations: Installation[] }): ReactNode {
  const [panelPath, setPanelPath] = useState(getPanelPath(ALDER_WHARF.serial, 1));
  const panels = installations.flatMap((installation) =>
    installation.relays.map((relayState) => ({
      installation,
      relayState,
      path: getPanelPath(installation.serial, relayState.relay),
    })),
  );
  const panel = panels.find(({ path }) => path === panelPath);
  if (!panel) return <div className="column" />;

  const { installation, relayState } = panel;
  const toggles = [
    { type: 'setOnline', label: 'Online', isOn: installation.isRunning },
    { type: 'setVideo', label: 'Panel video', isOn: installation.isVideoEnabled },
    {
      type: 'setCamerasOnline',
      label: 'Cameras',
      isOn: installation.cameras.some((camera) => camera.isOnline),
    },
    { type: 'setTamper', label: 'Tamper', isOn: installation.isTamperActive },
  ] as const;

  return (
    <div className="column">
      <select
        aria-label="Entrance"
        value={panelPath}
        onChange={(event) => setPanelPath(event.target.value)}
      >
        {panels.map((option) => (
          <option key={option.path} value={option.path}>
            {formatPanelName(option.installation, option.relayState.relay)}
          </option>
        ))}
      </select>
      <DoorPanel
        key={panelPath}
        panelPath={panelPath}
        units={installation.units}
        relayState={relayState}
        isOnline={installation.isRunning}
      />
      <section className="card">
        <h2>Controller {installation.serial}</h2>
        <div className="row">
          {toggles.map(({ type, label, isOn }) => (
            <Toggle
              key={type}
              label={label}
              isOn={isOn}
              onChange={(newValue) => sendHardwareAction(panelPath, { type, isOn: newValue })}
            />
          ))}
        </div>
        <div className="grid">
          <button
            disabled={relayState.isDoorOpen}
            onClick={() => sendHardwareAction(panelPath, { type: 'setDoorOpen', isOn: true })}
          >
            Force door
          </button>
          <button
            disabled={relayState.isDoorOpen}
            onClick={() => sendHardwareAction(panelPath, { type: 'holdDoorOpen' })}
          >
            Hold open
          </button>
          <button
            disabled={!relayState.isDoorOpen}
            onClick={() => sendHardwareAction(panelPath, { type: 'setDoorOpen', isOn: false })}
          >
            Close door
          </button>
        </div>
      </section>
    </div>
  );
}
