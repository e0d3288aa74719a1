import { AUDIT_SUBJECT_LABELS } from '@foyer/contract/audit';
import {
  ACCESS_RESULT_LABELS,
  CAPTURE_TRIGGER_LABELS,
  type AccessEvent,
  type AuditEvent,
  type CameraCapture,
} from '@foyer/contract/logs';
import type { ComponentType } from 'react';
import { accessLog, auditLog, captureLog, type Log } from '../../store/logStore';
import type { EmptyStateProps } from '../ui/EmptyState';
import { AccessEventRow } from './AccessEventRow';
import { AuditEventRow } from './AuditEventRow';
import { CaptureRow } from './CaptureRow';

export interface LogTab<Row> {
  log: Log<Row>;
  RowComponent: ComponentType<{ row: Row }>;
  /** The singular noun that follows the row count. */
  rowNoun: string;
  /** The filter that the chips set. */
  category: {
    field: 'result' | 'trigger' | 'subjectType';
    label: string;
    labels: Record<string, string>;
  };
  emptyState: EmptyStateProps;
}

export const accessTab: LogTab<AccessEvent> = {
  log: accessLog,
  RowComponent: AccessEventRow,
  rowNoun: 'event',
  category: { field: 'result', label: 'Result', labels: ACCESS_RESULT_LABELS },
  emptyState: {
    icon: 'text-box-search-outline',
    title: 'No activity yet',
    message: 'Every unlock and every denied attempt will be listed here.',
  },
};

export const captureTab: LogTab<CameraCapture> = {
  log: captureLog,
  RowComponent: CaptureRow,
  rowNoun: 'capture',
  category: { field: 'trigger', label: 'Trigger', labels: CAPTURE_TRIGGER_LABELS },
  emptyState: {
    icon: 'camera-outline',
    title: 'No captures yet',
    message:
      'A camera linked to an entrance takes a picture at each call, unlock, denial and alarm.',
  },
};

export const auditTab: LogTab<AuditEvent> = {
  log: auditLog,
  RowComponent: AuditEventRow,
  rowNoun: 'change',
  category: { field: 'subjectType', label: 'Type', labels: AUDIT_SUBJECT_LABELS },
  emptyState: {
    icon: 'history',
    title: 'No changes yet',
    message: 'Changes to people, PINs, entrances and devices will be listed here.',
  },
};
