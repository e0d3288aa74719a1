import type { Controller } from '@foyer/contract/devices';
import type { ReactNode } from 'react';
import { Badge } from '../ui/Badge';
import { ListItem } from '../ui/ListItem';
import { formatLastSeen, STATUS_APPEARANCES } from './deviceLabels';

interface Props {
  controller: Controller;
  onPress?(): void;
}

export function ControllerRow({ controller, onPress }: Props): ReactNode {
  const { label, icon, tone } = STATUS_APPEARANCES[controller.status];
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={controller.serial}
      caption={`${controller.siteName}\n${formatLastSeen(controller)}`}
      trailing={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
