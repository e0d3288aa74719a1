import {
  AUDIT_ACTION_LABELS,
  AUDIT_SUBJECT_LABELS,
  type AuditAction,
  type AuditChange,
  type AuditSubjectType,
} from '@foyer/contract/audit';
import type { AuditEvent } from '@foyer/contract/logs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { LogRowSummary } from './LogRowSummary';

const SUBJECT_ICONS: Record<AuditSubjectType, IconName> = {
  organisation: 'domain',
  buildingGroup: 'home-group',
  site: 'map-marker-outline',
  building: 'office-building-outline',
  entrance: 'door',
  entranceGroup: 'select-group',
  unit: 'home-outline',
  person: 'account-outline',
  pin: 'dialpad',
  invite: 'email-outline',
  device: 'chip',
  camera: 'cctv',
};

const ACTION_TONES: Record<AuditAction, Tone> = {
  created: 'success',
  claimed: 'success',
  imported: 'success',
  updated: 'primary',
  resent: 'neutral',
  deleted: 'error',
  revoked: 'error',
  released: 'error',
};

function formatValues(action: AuditAction, { oldValue, newValue }: AuditChange): string {
  // A creation has no old values, and a deletion has no new ones.
  const values = [oldValue, newValue].filter((value) => action === 'updated' || value !== null);
  return values.map((value) => value ?? 'None').join(' → ');
}

export function AuditEventRow({ row }: { row: AuditEvent }): ReactNode {
  const styles = useStyles();
  return (
    <Card accessible>
      <LogRowSummary
        row={row}
        leading={<IconTile icon={SUBJECT_ICONS[row.subjectType]} />}
        title={row.subjectName}
        caption={`${AUDIT_SUBJECT_LABELS[row.subjectType]} · by ${row.actorName}`}
        badge={{ label: AUDIT_ACTION_LABELS[row.action], tone: ACTION_TONES[row.action] }}
      />
      {row.changes.length > 0 && (
        <View style={styles.changes}>
          {row.changes.map((change) => (
            <View key={change.field} style={styles.change}>
              <AppText variant="small" color="neutral" style={styles.field}>
                {change.field}
              </AppText>
              <AppText variant="small" style={styles.values}>
                {formatValues(row.action, change)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  changes: {
    gap: spacing.xs,
    padding: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  change: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  values: { flex: 2 },
}));
