import {
  controllerStatusSchema,
  type Controller,
  type ControllerStatus,
} from '@foyer/contract/devices';
import { useState, type ReactNode } from 'react';
import { ControllerRow } from '../components/devices/ControllerRow';
import { STATUS_APPEARANCES } from '../components/devices/deviceLabels';
import { Card } from '../components/ui/Card';
import { ChipGroup } from '../components/ui/ChipGroup';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import type { Option } from '../components/ui/options';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useLiveStatus } from '../hooks/useLiveStatus';
import { useStackNavigation } from '../navigation/stack';
import { useMembership } from '../store/accountStore';
import { controllerListStore } from '../store/deviceStore';
import { useQuery } from '../store/query/queryStore';
import { matchesSearch } from '../utils/text';

const NO_DEVICES: EmptyStateProps = {
  icon: 'qrcode-scan',
  title: 'No devices yet',
  message: 'Scan the QR label on a controller to add it to a site.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No matching devices',
  message: 'Try another serial, site or status.',
};

function listStatusOptions(controllers: Controller[]): Option<ControllerStatus | null>[] {
  const statusOptions = controllerStatusSchema.options.map((status) => {
    const matchCount = controllers.filter((controller) => controller.status === status).length;
    return { value: status, label: `${STATUS_APPEARANCES[status].label} (${matchCount})` };
  });
  return [{ value: null, label: 'All' }, ...statusOptions];
}

function getSearchText({ serial, siteName, entrances }: Controller): string {
  return [serial, siteName, ...entrances.map(({ name }) => name)].join(' ');
}

export function DevicesScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { orgId, orgName } = useMembership();
  const query = useQuery(controllerListStore, orgId);
  const applyLiveStatus = useLiveStatus();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ControllerStatus | null>(null);

  const controllers = query.data?.map(applyLiveStatus) ?? [];
  const matches = controllers
    .filter((controller) => status === null || controller.status === status)
    .filter((controller) => search === '' || matchesSearch(getSearchText(controller), search));

  function openScanner(): void {
    navigation.navigate('AddDevice');
  }

  return (
    <Screen
      title="Devices"
      subtitle={orgName}
      variant="root"
      isScrollable={false}
      actions={<IconButton icon="plus" label="Add device" variant="filled" onPress={openScanner} />}
    >
      <QueryList
        query={{ ...query, data: query.data && matches }}
        renderItem={(controller) => (
          <Card>
            <ControllerRow
              controller={controller}
              onPress={() => navigation.navigate('DeviceDetail', { controllerId: controller.id })}
            />
          </Card>
        )}
        emptyState={
          controllers.length > 0
            ? NO_MATCHES
            : { ...NO_DEVICES, action: { label: 'Scan a label', onPress: openScanner } }
        }
        header={
          controllers.length > 0 && (
            <>
              <SearchField label="Search devices" value={search} onChange={setSearch} />
              <ChipGroup
                label="Status"
                options={listStatusOptions(controllers)}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
      />
    </Screen>
  );
}
