import { siteEndpoints } from '@foyer/contract/sites';
import { fireEvent, screen } from '@testing-library/react-native';
import { setAppState } from '../support/appState';
import { buildSiteTree } from '../support/siteFixtures';
import { launchSignedIn, navigateTo, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(async () => {
  api.setResponse(siteEndpoints.getSiteTree, buildSiteTree());
  await launchSignedIn('engineer');
  navigateTo('AddDevice');
});

function getScanner() {
  return screen.getByTestId('qr-scanner', { includeHiddenElements: true });
}

it('shows the serial of a scanned label', async () => {
  fireEvent(getScanner(), 'scan', 'ctrl:v1:FC-1001:K7M2');

  expect(await screen.findByText('FC-1001')).toBeOnTheScreen();
});

it('rejects another format', async () => {
  fireEvent(getScanner(), 'scan', 'https://example.com');

  expect(await screen.findByText('Not a controller label')).toBeOnTheScreen();
});

it('plays one haptic while the same code stays in view', () => {
  fireEvent(getScanner(), 'scan', 'https://example.com');
  fireEvent(getScanner(), 'scan', 'https://example.com');

  expect(services.haptics.playedFeedback).toEqual(['error']);
});

it('turns the torch on', async () => {
  await pressButton('Turn torch on');

  expect(getScanner()).toHaveProp('isTorchOn', true);
});

it('stops the camera and the torch during typed entry', async () => {
  await pressButton('Turn torch on');

  await pressButton('Type the details instead');

  await screen.findByLabelText('Claim code');
  expect(getScanner().props).toMatchObject({ isActive: false, isTorchOn: false });
});

it('offers the system settings after a refused permission', async () => {
  fireEvent(getScanner(), 'error', 'permissionDenied');

  await pressButton('Open settings');

  expect(services.permissions.openedSettings).toEqual(['app']);
});

it('restarts the scanner on return from the system settings', async () => {
  fireEvent(getScanner(), 'error', 'permissionDenied');
  await pressButton('Open settings');

  setAppState('active');

  expect(getScanner()).toBeOnTheScreen();
});

it('retries an unavailable camera', async () => {
  fireEvent(getScanner(), 'error', 'unavailable');

  await pressButton('Try again');

  expect(getScanner()).toBeOnTheScreen();
});
