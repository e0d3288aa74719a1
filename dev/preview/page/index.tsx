import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { SAMPLE_PIN_CODE, TEST_LOGINS } from '../../seed/people';
import type { DevState } from '../../server/stateRouter';
import { fetchDevState } from './devApi';
import { HardwareColumn } from './HardwareColumn';
import { Mailbox } from './Mailbox';
import { PhoneFrame } from './PhoneFrame';

const POLL_INTERVAL_MS = 500;

function useDevState(): DevState {
  const [state, setState] = useState<DevState>({ installations: [], mail: [] });
  useEffect(() => {
    const timer = setInterval(() => fetchDevState().then(setState, console.warn), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function DevPage(): ReactNode {
  const { installations, mail } = useDevState();
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  return (
    <main>
      <PhoneFrame title="Phone" initialEmail={TEST_LOGINS.resident.email} hasWatch />
      {hasSecondPhone && (
        <PhoneFrame title="Second phone" initialEmail={TEST_LOGINS.flatmate.email} />
      )}
      <HardwareColumn installations={installations} />
      <div className="column">
        <section className="card">
          <h2>Foyer development</h2>
          <p>
            Press <b>Flat 12</b> on the door panel to ring Maya and Tom. Answer, talk, then unlock.
            Maya’s PIN is {SAMPLE_PIN_CODE}.
          </p>
          <button onClick={() => setHasSecondPhone(!hasSecondPhone)}>
            {hasSecondPhone ? 'Remove the second phone' : 'Add a second phone'}
          </button>
        </section>
        <Mailbox mail={mail} />
        <section className="card">
          <h2>Unclaimed controller</h2>
          <p>Save this label and choose it in Add device, or type its serial and claim code.</p>
          <a href="/dev-api/label.png" download>
            <img className="label-image" src="/dev-api/label.png" alt="Controller label" />
          </a>
        </section>
      </div>
    </main>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<DevPage />);
