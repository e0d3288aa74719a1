import type {
  Connectivity,
  Haptics,
  LocationProvider,
  LocationResult,
  Sharing,
  Unsubscribe,
} from '../../mobile/src/services/device';
import { Listeners } from './Listeners';

interface NetworkState {
  isConnected: boolean;
  networkType: string;
}

export class FakeConnectivity implements Connectivity {
  private state: NetworkState = { isConnected: true, networkType: 'wifi' };
  private readonly listeners = new Listeners<NetworkState>();

  onChange(listener: (state: NetworkState) => void): Unsubscribe {
    listener(this.state);
    return this.listeners.addListener(listener);
  }

  setNetworkType(networkType: 'wifi' | 'cellular' | 'none'): Promise<void> {
    this.state = { isConnected: networkType !== 'none', networkType };
    return this.listeners.emitEvent(this.state);
  }
}

export class FakeLocationProvider implements LocationProvider {
  result: LocationResult = { status: 'unavailable' };

  async getLocation(): Promise<LocationResult> {
    return this.result;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedFeedback: string[] = [];

  playFeedback(type: string): void {
    this.playedFeedback.push(type);
  }
}

export class FakeSharing implements Sharing {
  clipboardText: string | null = null;
  readonly sharedTexts: string[] = [];
  readonly sharedPaths: string[] = [];

  copyText(text: string): void {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareCsvFiles(paths: string[]): Promise<void> {
    this.sharedPaths.push(...paths);
  }
}
