import { ACCESS_METHOD_LABELS, ACCESS_RESULT_LABELS, type AccessEvent } from '@foyer/contract/logs';
import type { AccessMethod, AccessResult } from '@foyer/contract/unlock';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/tokens';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { LogRowSummary } from './LogRowSummary';

const METHOD_ICONS: Record<AccessMethod, IconName> = {
  app: 'cellphone',
  pin: 'dialpad',
  call: 'phone-outline',
  watch: 'watch-variant',
};

const RESULT_TONES: Record<AccessResult, Tone> = {
  granted: 'success',
  denied_scope: 'error',
  denied_location: 'error',
  denied_offline: 'warning',
  unconfirmed: 'warning',
};

export function AccessEventRow({ row }: { row: AccessEvent }): ReactNode {
  const tone = RESULT_TONES[row.result];
  return (
    <Card accessible>
      <LogRowSummary
        row={row}
        leading={<IconTile icon={METHOD_ICONS[row.method]} tone={tone} />}
        title={row.userName ?? 'Unknown code'}
        caption={`${ACCESS_METHOD_LABELS[row.method]} · ${row.entranceName}, ${row.siteName}`}
        badge={{ label: ACCESS_RESULT_LABELS[row.result], tone }}
      />
    </Card>
  );
}
