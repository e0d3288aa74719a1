import { AppRegistry } from 'react-native';
import { App, CallApp } from '../../mobile/App';
import { initializeApp } from '../../mobile/src/initializeApp';
import { createNativeServices } from '../../mobile/src/native';
import { createDevPasskeys } from '../fakes/passkeys';

// The addresses of `npm run dev`. An Android device reaches them through `adb reverse`.
const BACKEND_URL = 'http://localhost:3000';
const DEV_SERVER_URL = 'http://localhost:5173';

initializeApp({
  ...createNativeServices({ API_URL: BACKEND_URL }),
  // The OS creates passkeys only for a public HTTPS domain.
  passkeys: createDevPasskeys(DEV_SERVER_URL),
});

AppRegistry.registerComponent('Foyer', () => App);
AppRegistry.registerComponent('FoyerCall', () => CallApp);
