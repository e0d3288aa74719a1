import type { DeviceEventKind } from '@foyer/contract/controllerProtocol';
import type { DeviceEvent } from '@foyer/contract/deviceHistory';
import type { Controller } from '@foyer/contract/devices';
import type { ReactNode } from 'react';
import { useDeviceEventRefresh } from '../../hooks/useDeviceEventRefresh';
import { deviceEventListStore } from '../../store/deviceStore';
import { usePagedQuery } from '../../store/query/pagedStore';
import { formatDateTime } from '../../utils/time';
import { Card } from '../ui/Card';
import type { EmptyStateProps } from '../ui/EmptyState';
import { ListItem } from '../ui/ListItem';
import { QueryList } from '../ui/QueryList';
import { getEventAppearance } from './deviceLabels';

const EMPTY_STATES: Record<DeviceEventKind, EmptyStateProps> = {
  event: {
    icon: 'history',
    title: 'No events yet',
    message: 'Restarts and changes to panels and cameras appear here.',
  },
  alarm: {
    icon: 'shield-check-outline',
    title: 'No alarms',
    message: 'Forced doors, held doors and tampering appear here.',
  },
  io: {
    icon: 'swap-horizontal',
    title: 'No activity yet',
    message: 'Relays, door contacts and exit buttons appear here.',
  },
};

function DeviceEventRow({ event, timezone }: { event: DeviceEvent; timezone: string }): ReactNode {
  const { label, icon, tone } = getEventAppearance(event.code, event.kind);
  const source = [event.entranceName, event.detail].filter(Boolean).join(' · ');
  const time = formatDateTime(event.at, timezone);
  return (
    <Card>
      <ListItem
        icon={icon}
        tone={tone}
        title={label}
        caption={source ? `${source}\n${time}` : time}
      />
    </Card>
  );
}

interface Props {
  controller: Controller;
  kind: DeviceEventKind;
  header: ReactNode;
}

export function DeviceEventList({ controller, kind, header }: Props): ReactNode {
  const query = usePagedQuery(deviceEventListStore, { controllerId: controller.id, kind });
  useDeviceEventRefresh(deviceEventListStore, controller.id);
  return (
    <QueryList
      query={query}
      renderItem={(event) => <DeviceEventRow event={event} timezone={controller.timezone} />}
      emptyState={EMPTY_STATES[kind]}
      header={header}
    />
  );
}
