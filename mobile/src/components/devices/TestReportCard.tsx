import type { TestReport } from '@foyer/contract/deviceHistory';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../utils/time';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { getReportAppearance } from './deviceLabels';

interface Props {
  report: TestReport;
  onPress?(): void;
}

export function TestReportCard({ report, onPress }: Props): ReactNode {
  const { label, icon, tone } = getReportAppearance(report.passed);
  return (
    <Card>
      <ListItem
        icon={icon}
        tone={tone}
        title={label}
        caption={`${report.runByName}\n${formatDateTime(report.at, report.timezone)}`}
        trailing={
          report.deliveryStatus === 'failed' ? (
            <Badge label="Email failed" tone="error" />
          ) : undefined
        }
        onPress={onPress}
      />
    </Card>
  );
}
