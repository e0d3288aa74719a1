import type { TestItem } from '@foyer/contract/controllerProtocol';
import { TEST_STATUS_LABELS, type TestReport } from '@foyer/contract/deviceHistory';
import type { ReactNode } from 'react';
import { resendTestReport } from '../api/devices';
import { TestReportCard } from '../components/devices/TestReportCard';
import { Badge } from '../components/ui/Badge';
import { Banner } from '../components/ui/Banner';
import { ListItem } from '../components/ui/ListItem';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { useDeviceEventRefresh } from '../hooks/useDeviceEventRefresh';
import type { ScreenProps } from '../navigation/types';
import { testReportStore } from '../store/deviceStore';
import { runMutation } from '../store/mutations';
import { useQuery } from '../store/query/queryStore';
import type { Tone } from '../theme/tokens';

const STATUS_TONES: Record<TestItem['status'], Tone> = {
  passed: 'success',
  warning: 'warning',
  failed: 'error',
  skipped: 'neutral',
};

const STATUS_ORDER: TestItem['status'][] = ['failed', 'warning', 'passed', 'skipped'];

function sortByStatus(items: TestItem[]): TestItem[] {
  return STATUS_ORDER.flatMap((status) => items.filter((item) => item.status === status));
}

function DeliveryBanner({ report }: { report: TestReport }): ReactNode {
  const { controllerId, id: reportId, emailedTo, deliveryStatus } = report;
  switch (deliveryStatus) {
    case 'pending':
      return <Banner tone="neutral" icon="email-outline" message={`Sending to ${emailedTo}…`} />;
    case 'sent':
      return (
        <Banner tone="neutral" icon="email-check-outline" message={`Emailed to ${emailedTo}`} />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          message={`The email to ${emailedTo} was not delivered.`}
          action={{
            label: 'Retry',
            onPress: () =>
              runMutation(() => resendTestReport({ controllerId, reportId }), 'Sending again'),
          }}
        />
      );
  }
}

export function TestReportScreen({ route }: ScreenProps<'TestReport'>): ReactNode {
  const query = useQuery(testReportStore, route.params);
  useDeviceEventRefresh(testReportStore, route.params.controllerId);
  const report = query.data;
  return (
    <Screen title="Test report" subtitle={report?.siteName}>
      <QueryStatus query={query} />
      {report && (
        <>
          <TestReportCard report={report} />
          <DeliveryBanner report={report} />
          <Section title="Checks">
            {sortByStatus(report.items).map(({ name, status, detail }, index) => (
              <ListItem
                key={index}
                title={name}
                caption={detail || undefined}
                trailing={<Badge label={TEST_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
              />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
