import type { DeviceEventKind } from '@foyer/contract/controllerProtocol';
import type { Controller } from '@foyer/contract/devices';
import { useState, type ReactNode } from 'react';
import { ControllerRow } from '../components/devices/ControllerRow';
import { DeviceEventList } from '../components/devices/DeviceEventList';
import { ReleaseButton } from '../components/devices/ReleaseButton';
import { RunTestButton } from '../components/devices/RunTestButton';
import { TestReportList } from '../components/devices/TestReportList';
import { DetailRow } from '../components/ui/DetailRow';
import type { Option } from '../components/ui/options';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useLiveStatus } from '../hooks/useLiveStatus';
import type { ScreenProps } from '../navigation/types';
import { usePermission } from '../store/accountStore';
import { controllerStore } from '../store/deviceStore';
import { useQuery } from '../store/query/queryStore';

type HistoryTab = DeviceEventKind | 'tests';

const TABS: Option<HistoryTab>[] = [
  { value: 'event', label: 'Events' },
  { value: 'alarm', label: 'Alarms' },
  { value: 'io', label: 'I/O' },
  { value: 'tests', label: 'Tests' },
];

function DeviceDetail({ controller }: { controller: Controller }): ReactNode {
  const canRelease = usePermission('devices:release', controller.orgId);
  const [tab, setTab] = useState<HistoryTab>(controller.status === 'alarm' ? 'alarm' : 'event');
  const entranceNames = controller.entrances.map(({ name }) => name).join(', ');

  const header = (
    <>
      <Section>
        <ControllerRow controller={controller} />
        <DetailRow label="Model" value={controller.model} />
        {controller.firmware !== null && <DetailRow label="Firmware" value={controller.firmware} />}
        <DetailRow label="Entrances" value={entranceNames || 'None yet. Assign them in Sites.'} />
      </Section>
      <SegmentedControl label="History" options={TABS} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen
      title="Device"
      isScrollable={false}
      actions={canRelease && <ReleaseButton controller={controller} />}
      footer={<RunTestButton controller={controller} />}
    >
      {tab === 'tests' ? (
        <TestReportList controllerId={controller.id} header={header} />
      ) : (
        <DeviceEventList controller={controller} kind={tab} header={header} />
      )}
    </Screen>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactNode {
  const query = useQuery(controllerStore, route.params.controllerId);
  const applyLiveStatus = useLiveStatus();
  if (query.data) return <DeviceDetail controller={applyLiveStatus(query.data)} />;
  return (
    <Screen title="Device">
      <QueryStatus query={query} />
    </Screen>
  );
}
