import { ROLE_LABELS } from '@foyer/contract/roles';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { LocationResult } from '../../../mobile/src/services/device';
import { TEST_LOGINS, type SamplePerson } from '../../seed/people';
import { ENTRANCE_POSITION } from '../../seed/properties';

const SYNC_INTERVAL_MS = 250;
const DEGREES_PER_KM = 0.009;

const LOCATIONS = {
  'At the door': { status: 'available', location: { ...ENTRANCE_POSITION, accuracyM: 10 } },
  '1 km away': {
    status: 'available',
    location: { ...ENTRANCE_POSITION, lat: ENTRANCE_POSITION.lat + DEGREES_PER_KM, accuracyM: 10 },
  },
  'Poor accuracy': { status: 'available', location: { ...ENTRANCE_POSITION, accuracyM: 900 } },
  'Location refused': { status: 'permissionDenied' },
} satisfies Record<string, LocationResult>;

type LocationName = keyof typeof LOCATIONS;

function formatLogin({ name, role, unitName }: SamplePerson): string {
  return [ROLE_LABELS[role], name, unitName].filter(Boolean).join(' · ');
}

interface Props {
  title: string;
  initialEmail: string;
  hasWatch?: boolean;
}

export function PhoneFrame({ title, initialEmail, hasWatch }: Props): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [email, setEmail] = useState(initialEmail);
  const [locationName, setLocationName] = useState<LocationName>('At the door');
  // Prevents the watch from also reaching a phone with the same login in another frame or tab.
  const [pairingId] = useState(() => crypto.randomUUID());
  const query = new URLSearchParams(email ? { login: email, pairingId } : { pairingId });

  // The frame creates new services each time it loads, so the location is applied repeatedly.
  useEffect(() => {
    const timer = setInterval(() => {
      const services = frameRef.current?.contentWindow?.previewServices;
      if (services) services.location.result = LOCATIONS[locationName];
    }, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [locationName]);

  return (
    <>
      <section className="column phone" aria-label={title}>
        <select
          aria-label="Test login"
          value={email}
          onChange={(event) => setEmail(event.target.value)}
        >
          {Object.values(TEST_LOGINS).map((login) => (
            <option key={login.email} value={login.email}>
              {formatLogin(login)}
            </option>
          ))}
          <option value="">New phone (sign in yourself, as hannah@example.com)</option>
        </select>
        <iframe ref={frameRef} title={title} src={`/phone.html?${query}`} />
        <div className="row" key={email}>
          <select
            aria-label="Location"
            value={locationName}
            onChange={(event) => setLocationName(event.target.value as LocationName)}
          >
            {Object.keys(LOCATIONS).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
          <select
            aria-label="Network"
            onChange={(event) =>
              frameRef.current?.contentWindow?.previewServices.connectivity.setNetworkType(
                event.target.value as 'wifi' | 'cellular' | 'none',
              )
            }
          >
            <option value="wifi">Wi-Fi</option>
            <option value="cellular">Mobile data</option>
            <option value="none">No network</option>
          </select>
          <button onClick={() => frameRef.current?.contentWindow?.closeApp()}>Close app</button>
        </div>
      </section>
      {hasWatch && <iframe className="watch" title="Watch" src={`/watch.html?${query}`} />}
    </>
  );
}
