import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { darkTheme } from '../../../mobile/src/theme/themes';
import { loadIconFont } from '../loadIconFont';
import { Toggle } from '../page/Toggle';
import { WatchScreen } from './WatchScreen';
import { connectToPhone, setInRange, useWatchStore } from './watchStore';

function WatchPage(): ReactNode {
  const { isInRange } = useWatchStore();
  return (
    <>
      <div className="strap">
        <div className="case">
          <main>
            <header>Foyer</header>
            <WatchScreen />
          </main>
        </div>
      </div>
      <Toggle label="Phone in range" isOn={isInRange} onChange={setInRange} />
    </>
  );
}

for (const [name, color] of Object.entries(darkTheme.colors)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}
connectToPhone();
await loadIconFont();
createRoot(document.getElementById('root') as HTMLElement).render(<WatchPage />);
