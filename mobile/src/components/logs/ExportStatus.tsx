import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  cancelLogExport,
  type ExportProgress,
  type LogExportState,
} from '../../store/logExportStore';
import { useTheme } from '../../theme/ThemeProvider';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';

function formatProgress({ fileNumber, fileCount, byteCount }: ExportProgress): string {
  const size = `${Math.ceil(byteCount / 1000).toLocaleString('en-GB')} kB`;
  return fileCount > 1 ? `File ${fileNumber} of ${fileCount} · ${size}` : `${size} downloaded`;
}

export function ExportStatus({
  state,
}: {
  state: Exclude<LogExportState, { status: 'idle' }>;
}): ReactNode {
  const { colors } = useTheme();
  if (state.status === 'failed') {
    return (
      <Banner
        tone="error"
        message={state.errorMessage}
        action={{ label: 'Retry', onPress: state.retryExport }}
      />
    );
  }
  return (
    <Card>
      <ListItem
        title="Exporting…"
        caption={state.progress ? formatProgress(state.progress) : 'Counting rows'}
        leading={<ActivityIndicator color={colors.primary} />}
        action={
          <Button
            label="Cancel"
            accessibilityLabel="Cancel export"
            variant="text"
            isCompact
            onPress={cancelLogExport}
          />
        }
      />
    </Card>
  );
}
