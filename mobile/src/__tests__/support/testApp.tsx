import { accountEndpoints } from '@foyer/contract/account';
import type { Role } from '@foyer/contract/roles';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { FakeServices } from '../../../../dev/fakes/FakeServices';
import { App } from '../../../App';
import { initializeApp } from '../../initializeApp';
import { navigationRef } from '../../navigation/stack';
import { dismissToast } from '../../store/feedbackStore';
import { clearSession, useSessionStore } from '../../store/sessionStore';
import { buildAccount, buildMembership } from './fixtures';
import { api, serverUrl } from './testServers';

// Importing this module gives each test of the file a new phone.

export let services: FakeServices;
let removeSubscriptions: (() => void) | undefined;

beforeEach(() => {
  services = new FakeServices(serverUrl);
});

afterEach(async () => {
  cleanup();
  if (removeSubscriptions) await clearSession();
  removeSubscriptions?.();
  removeSubscriptions = undefined;
  dismissToast();
});

/** Starts the app's logic with no screen mounted. */
export function launchHeadless() {
  useSessionStore.setState({ status: 'restoring' });
  removeSubscriptions = initializeApp(services);
}

/** Starts the whole app with whatever `services` has stored. */
export function launchApp() {
  launchHeadless();
  render(<App />);
}

/** Starts the app signed in, and waits for Home. `role` replaces the account fixture. */
export async function launchSignedIn(role?: Role) {
  if (role) api.setResponse(accountEndpoints.getAccount, buildAccount(buildMembership({ role })));
  await services.tokenStorage.writeToken('fixture-token');
  launchApp();
  await screen.findByLabelText('Settings');
}

export function navigateTo(name: string, params?: object) {
  act(() => navigationRef.navigate(name, params));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Android only. It first runs the pending effects, because they add the listeners. */
export async function pressHardwareBack() {
  await act(async () => {});
  DeviceEventEmitter.emit('hardwareBackPress');
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickWallClock(fieldLabel: string, value: string) {
  await pressButton(fieldLabel);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value);
}
