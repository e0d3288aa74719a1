import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/App';
import { initializeApp } from '../../mobile/src/initializeApp';
import { isSignedIn, restoreSession } from '../../mobile/src/store/sessionStore';
import { signInWithPasskey } from '../../mobile/src/store/signInActions';
import { loadIconFont } from './loadIconFont';
import { LockScreen } from './LockScreen';
import { pushArrivals } from './services/browserCalling';
import { watchRequestArrivals } from './services/BrowserWatch';
import { createPreviewServices, type PreviewServices } from './services/createPreviewServices';

const CLOSED_APP_HASH = '#closed';

declare global {
  interface Window {
    /** Lets the dev page and the acceptance tests operate the phone's fakes. */
    previewServices: PreviewServices;
    isAppRunning: boolean;
    /** Reloads the page with only the push connection running. */
    closeApp(): void;
  }
}

// Each `login` is a separate phone with its own storage.
const loginEmail = new URLSearchParams(location.search).get('login');
const root = createRoot(document.getElementById('root') as HTMLElement);

function startAppProcess(): void {
  if (!window.isAppRunning) initializeApp(window.previewServices);
  window.isAppRunning = true;
}

async function openApp(): Promise<void> {
  history.replaceState(null, '', location.pathname + location.search);
  startAppProcess();
  await restoreSession();
  if (loginEmail && !isSignedIn()) await signInWithPasskey(loginEmail).catch(console.error);
  root.render(<App />);
}

function closeApp(): void {
  history.replaceState(null, '', CLOSED_APP_HASH);
  location.reload();
}

await loadIconFont();

window.isAppRunning = false;
window.closeApp = closeApp;
window.previewServices = createPreviewServices(loginEmail ?? 'new-phone');
pushArrivals.addListener(startAppProcess);
watchRequestArrivals.addListener(startAppProcess);

if (location.hash === CLOSED_APP_HASH) root.render(<LockScreen onOpenApp={openApp} />);
else await openApp();
