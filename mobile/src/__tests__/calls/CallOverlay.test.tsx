import { callEndpoints } from '@foyer/contract/calls';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { waitUntil } from '../../../../test/support/waitUntil';
import { CallApp } from '../../../App';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { buildEntrance, buildPage } from '../support/fixtures';
import { fillField, launchSignedIn, navigateTo, pressButton, services } from '../support/testApp';
import {
  emitRing,
  launchConnected,
  launchInBackground,
  serveCall,
  startConversation,
} from '../support/testCalls';
import { api, socketServer } from '../support/testServers';

const CONFIRMATION = {
  title: 'Delete account?',
  message: 'This is final.',
  confirmLabel: 'Delete',
};

function listButtonLabels() {
  return screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);
}

describe('above the app', () => {
  beforeEach(async () => {
    api.setResponse(entranceEndpoints.listEntrances, buildPage([buildEntrance()]));
    await launchSignedIn();
  });

  it('hides every other control, and dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await emitRing();

    await screen.findByText('Incoming call');
    await waitUntil(() => dismissKeyboard.mock.calls.length > 0);
    expect(listButtonLabels()).toEqual(['Zoom in', 'Unlock', 'Decline', 'Answer']);
  });

  it('retains typed text', async () => {
    await fillField('Search entrances', 'front');
    await emitRing();

    await pressButton('Decline');

    expect(await screen.findByLabelText('Search entrances')).toHaveDisplayValue('front');
  });

  it('closes an open sheet for the duration of the call', async () => {
    void requestConfirmation(CONFIRMATION);
    await emitRing();
    await screen.findByText('Incoming call');
    expect(screen.queryByText('Delete account?', { includeHiddenElements: true })).toBeNull();

    await pressButton('Decline');

    expect(await screen.findByText('Delete account?')).toBeOnTheScreen();
  });

  it.each(['Tabs', 'Settings'])('returns to a minimized call from %s', async (routeName) => {
    navigateTo(routeName);
    await startConversation();
    await pressButton('Minimise call');
    await screen.findByText('Call from Front door');

    await pressButton('Return to call');

    expect(await screen.findByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
  });
});

describe('on the lock screen', () => {
  it('offers only the controls of the call', async () => {
    await launchConnected();
    void requestConfirmation(CONFIRMATION);
    showToast({ tone: 'error', message: 'Failed', action: { label: 'Retry', onPress: jest.fn() } });
    await startConversation();

    render(<CallApp />);

    await screen.findByText('Live');
    expect(listButtonLabels()).toEqual(['Zoom in', 'Unlock', 'Mute', 'Hang up', 'Speaker']);
  });

  it('is dismissed, with no other screen reachable, when the call ends', async () => {
    await launchConnected();
    const call = await emitRing();
    render(<CallApp />);

    await socketServer.emitEvent('call:ended', { callId: call.id, outcome: 'missed' });

    await waitUntil(() => services.systemCallUi.dismissCount > 0);
    expect(listButtonLabels()).toEqual([]);
  });

  it('loads the ringing call in a new process', async () => {
    api.setResponse(callEndpoints.listLiveCalls, buildPage([serveCall()]));
    await launchInBackground();

    render(<CallApp />);

    await screen.findByText('Live');
    expect(services.systemCallUi.dismissCount).toBe(0);
  });

  it('is dismissed if no call is live', async () => {
    await launchInBackground();

    render(<CallApp />);

    expect(await waitUntil(() => services.systemCallUi.dismissCount)).toBe(1);
  });
});
