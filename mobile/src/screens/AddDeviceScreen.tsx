import { parseControllerLabel } from '@foyer/contract/controllerLabel';
import { useState, type ReactNode } from 'react';
import { LabelScanner } from '../components/devices/LabelScanner';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/types';
import { getServices } from '../services';

export function AddDeviceScreen({ navigation }: ScreenProps<'AddDevice'>): ReactNode {
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  // The scanner reports a code repeatedly while it is in view.
  function handleScan(text: string): void {
    if (!navigation.isFocused() || text === rejectedText) return;
    const label = parseControllerLabel(text);
    getServices().haptics.playFeedback(label ? 'success' : 'error');
    setRejectedText(label ? null : text);
    if (label) navigation.navigate('ClaimDevice', { label });
  }

  return (
    <Screen
      title="Add device"
      footer={
        <Button
          label="Type the details instead"
          icon="keyboard-outline"
          variant="tonal"
          onPress={() => navigation.navigate('ClaimDevice', {})}
        />
      }
    >
      {rejectedText === null ? (
        <Banner tone="primary" icon="qrcode-scan" message="Scan the controller’s QR label." />
      ) : (
        <Banner tone="error" message="Not a controller label" />
      )}
      <LabelScanner onScan={handleScan} />
    </Screen>
  );
}
