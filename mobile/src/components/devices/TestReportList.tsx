import type { ReactNode } from 'react';
import { useDeviceEventRefresh } from '../../hooks/useDeviceEventRefresh';
import { useStackNavigation } from '../../navigation/stack';
import { testReportListStore } from '../../store/deviceStore';
import { usePagedQuery } from '../../store/query/pagedStore';
import type { EmptyStateProps } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';
import { TestReportCard } from './TestReportCard';

const NO_REPORTS: EmptyStateProps = {
  icon: 'clipboard-check-outline',
  title: 'No tests yet',
  message: 'Run a test to check this controller and email a report.',
};

interface Props {
  controllerId: string;
  header: ReactNode;
}

export function TestReportList({ controllerId, header }: Props): ReactNode {
  const navigation = useStackNavigation();
  const query = usePagedQuery(testReportListStore, controllerId);
  useDeviceEventRefresh(testReportListStore, controllerId);
  return (
    <QueryList
      query={query}
      renderItem={(report) => (
        <TestReportCard
          report={report}
          onPress={() => navigation.navigate('TestReport', { controllerId, reportId: report.id })}
        />
      )}
      emptyState={NO_REPORTS}
      header={header}
    />
  );
}
