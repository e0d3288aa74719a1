import { AppRegistry } from 'react-native';
import { App, CallApp } from './App';
import { initializeApp } from './src/initializeApp';
import { createNativeServices } from './src/native';

initializeApp(createNativeServices());

AppRegistry.registerComponent('Foyer', () => App);
AppRegistry.registerComponent('FoyerCall', () => CallApp);
