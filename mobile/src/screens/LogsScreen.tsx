import type { LogName } from '@foyer/contract/logs';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExportStatus } from '../components/logs/ExportStatus';
import { formatFilterSummary, type SheetFilter } from '../components/logs/logFilters';
import { LogFilterSheet } from '../components/logs/LogFilterSheet';
import { LogList } from '../components/logs/LogList';
import { accessTab, auditTab, captureTab } from '../components/logs/logTabs';
import { IconButton } from '../components/ui/IconButton';
import type { Option } from '../components/ui/options';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useMembership, usePermission } from '../store/accountStore';
import { cancelLogExport, useLogExportStore } from '../store/logExportStore';
import { useQuery } from '../store/query/queryStore';
import { siteTreeStore } from '../store/siteStore';
import { spacing } from '../theme/tokens';

const TAB_OPTIONS: Option<LogName>[] = [
  { value: 'access', label: 'Access' },
  { value: 'captures', label: 'Camera captures' },
  { value: 'audit', label: 'Audit' },
];

export function LogsScreen(): ReactNode {
  const { orgId } = useMembership();
  const canReadAudit = usePermission('audit:read');
  const siteTree = useQuery(siteTreeStore, orgId).data;
  const exportState = useLogExportStore();
  const [selectedLogName, setSelectedLogName] = useState<LogName>();
  const [sheetFilter, setSheetFilter] = useState<SheetFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useEffect(() => cancelLogExport, []);

  const tabOptions = TAB_OPTIONS.filter(({ value }) => value !== 'audit' || canReadAudit);
  const logName = tabOptions.find(({ value }) => value === selectedLogName)?.value ?? 'access';
  const hasEntrances = logName !== 'audit';
  const entranceId = hasEntrances ? sheetFilter.entranceId : undefined;
  const entrance = siteTree?.entrances.find(({ id }) => id === entranceId);
  const listProps = {
    baseFilter: { orgId, from: sheetFilter.from, to: sheetFilter.to, entranceId },
    filterSummary: formatFilterSummary(
      sheetFilter,
      entranceId && (entrance?.name ?? 'One entrance'),
    ),
    onClearFilter: () => setSheetFilter({}),
  };

  function applyFilter(filter: SheetFilter): void {
    setSheetFilter(filter);
    setIsSheetOpen(false);
  }

  return (
    <Screen
      title="Logs"
      isScrollable={false}
      actions={
        <IconButton
          icon="filter-variant"
          label="Filters"
          variant={listProps.filterSummary ? 'filled' : 'raised'}
          onPress={() => setIsSheetOpen(true)}
        />
      }
      footer={exportState.status !== 'idle' && <ExportStatus state={exportState} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label="Log"
          options={tabOptions}
          value={logName}
          onChange={setSelectedLogName}
        />
      </View>
      {logName === 'access' && <LogList tab={accessTab} {...listProps} />}
      {logName === 'captures' && <LogList tab={captureTab} {...listProps} />}
      {logName === 'audit' && <LogList tab={auditTab} {...listProps} />}
      {isSheetOpen && (
        <LogFilterSheet
          filter={sheetFilter}
          siteTree={siteTree}
          hasEntranceField={hasEntrances}
          onApply={applyFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
