import type { Pin } from '@foyer/contract/pins';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../store/accountStore';
import { formatNameSummary } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DetailSheet } from '../ui/DetailSheet';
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
    formatNameSummary(pin.entranceNames),
    formatPinTime(pin),
  ];

  const revokeAction = {
    label: 'Revoke PIN',
    confirmation: {
      title: 'Revoke this PIN?',
      message: `The PIN for ${title} stops working at once. This cannot be undone.`,
      confirmLabel: 'Revoke',
    },
    sendRequest: () => onRevoke(pin.id),
    successMessage: 'PIN revoked',
  };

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
        <DetailSheet
          title={title}
          destructiveAction={pin.revoked ? undefined : revokeAction}
          onClose={() => setIsOpen(false)}
        >
          <PinDetails pin={pin} />
        </DetailSheet>
      )}
    </Card>
  );
}
