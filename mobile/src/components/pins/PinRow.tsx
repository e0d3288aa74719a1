import type { Pin } from '@foyer/contract/pins';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../store/accountStore';
import { requestConfirmation } from '../../store/feedbackStore';
import { runMutation } from '../../store/mutations';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { PinDetails } from './PinDetails';
import { formatPinTime, PIN_BADGES } from './pinLabels';

interface Props {
  pin: Pin;
  onRevoke(pinId: string): Promise<unknown>;
}

export function PinRow({ pin, onRevoke }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { user } = useAccount();
  const title = pin.label ?? pin.userName;
  const captionLines = [
    pin.label !== null && pin.userId !== user.id && `Visitor of ${pin.userName}`,
    pin.entranceNames.join(', '),
    formatPinTime(pin),
  ];

  async function confirmRevocation(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this PIN?',
      message: `The PIN for ${title} stops working at once. This cannot be undone.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await runMutation(() => onRevoke(pin.id), 'PIN revoked');
  }

  return (
    <Card>
      <ListItem
        icon="dialpad"
        title={title}
        caption={captionLines.filter(Boolean).join('\n')}
        trailing={<Badge {...PIN_BADGES[pin.status]} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={
            !pin.revoked && (
              <Button label="Revoke PIN" variant="tonal" tone="error" onPress={confirmRevocation} />
            )
          }
        >
          <PinDetails pin={pin} />
        </BottomSheet>
      )}
    </Card>
  );
}
