import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/App';
import { initializeApp } from '../../mobile/src/initializeApp';
import { isSignedIn, restoreSession } from '../../mobile/src/store/sessionStore';
import { signInWithPasskey } from '../../mobile/src/store/signInActions';
import { createPreviewServices, type PreviewServices } from './services/createPreviewServices';

declare global {
  interface Window {
    /** Lets the dev page and the acceptance tests operate the phone's fakes. */
    previewServices: PreviewServices;
  }
}

document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());

// Each `login` is a separate phone with its own storage.
const loginEmail = new URLSearchParams(location.search).get('login');
window.previewServices = createPreviewServices(loginEmail ?? 'new-phone');
initializeApp(window.previewServices);

await restoreSession();
if (loginEmail && !isSignedIn()) await signInWithPasskey(loginEmail).catch(console.error);

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
