import { MAX_EXPORT_ROWS } from '@foyer/contract/logCsv';
import type { LogName, LogRow } from '@foyer/contract/logs';
import dayjs from 'dayjs';
import { create } from 'zustand';
import { ApiError, convertToApiError } from '../api/ApiError';
import { countLogRows, downloadLogFile, type LogFilter, type LogQuery } from '../api/logs';
import { getServices } from '../services';
import { formatLogCsv } from '../utils/logCsv';
import { formatCount } from '../utils/text';
import { useConnectivityStore } from './connectivityStore';
import { requestConfirmation } from './feedbackStore';
import type { Log } from './logStore';

/** iOS cannot present the share sheet while the confirmation's modal is still being dismissed. */
const MODAL_DISMISSAL_MS = 500;

export interface ExportProgress {
  fileNumber: number;
  fileCount: number;
  byteCount: number;
}

export type LogExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress | null }
  | { status: 'failed'; errorMessage: string; retryExport(): void };

interface ExportRequest<Row> {
  log: Log<Row>;
  filter: LogFilter;
  /** The rows that the list has loaded, which are all that can be exported offline. */
  cachedRows: Row[];
}

export const useLogExportStore = create<LogExportState>(() => ({ status: 'idle' }));

let currentExport: AbortController | undefined;

function createFileName(logName: LogName, startTime: number, suffix: string): string {
  return `foyer-${logName}-${dayjs(startTime).format('YYYY-MM-DD-HHmmss')}${suffix}.csv`;
}

/** Resolves null if the backend cannot be reached. */
async function fetchRowCount(query: LogQuery): Promise<number | null> {
  if (!useConnectivityStore.getState().isConnected) return null;
  return countLogRows(query).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'no_connection') return null;
    throw error;
  });
}

async function writeCachedRows<Row extends LogRow>({
  log,
  cachedRows,
}: ExportRequest<Row>): Promise<string[]> {
  const isConfirmed = await requestConfirmation({
    title: 'Export saved rows only?',
    message: `You are offline. The file will have only the ${formatCount(cachedRows.length, 'row')} saved on this phone, which may not be the whole log.`,
    confirmLabel: 'Export saved rows',
  });
  if (!isConfirmed) return [];
  await new Promise<void>((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
  const fileName = createFileName(log.name, Date.now(), '-offline');
  return [
    await getServices().files.writeTextFile(fileName, formatLogCsv(log.csvColumns, cachedRows)),
  ];
}

function confirmMultipleFiles(rowCount: number, fileCount: number): Promise<boolean> {
  return requestConfirmation({
    title: `Export ${formatCount(rowCount, 'row')}?`,
    message: `A file holds up to ${formatCount(MAX_EXPORT_ROWS, 'row')}, so you will get ${fileCount} numbered files.`,
    confirmLabel: `Export ${fileCount} files`,
  });
}

async function downloadFiles(
  query: LogQuery,
  rowCount: number,
  signal: AbortSignal,
): Promise<string[]> {
  const expectedFileCount = Math.ceil(rowCount / MAX_EXPORT_ROWS);
  if (expectedFileCount > 1 && !(await confirmMultipleFiles(rowCount, expectedFileCount))) {
    return [];
  }

  const startTime = Date.now();
  const paths: string[] = [];
  let cursor: string | undefined;
  do {
    const fileNumber = paths.length + 1;
    // Events that arrive after the count can add a file.
    const fileCount = Math.max(expectedFileCount, fileNumber);
    const onProgress = (byteCount: number): void => {
      if (!signal.aborted) {
        useLogExportStore.setState({
          status: 'running',
          progress: { fileNumber, fileCount, byteCount },
        });
      }
    };
    onProgress(0);
    const fileName = createFileName(
      query.logName,
      startTime,
      fileCount > 1 ? `-part-${fileNumber}` : '',
    );
    const file = await downloadLogFile({ ...query, cursor, fileName, onProgress });
    paths.push(file.path);
    cursor = file.nextCursor;
  } while (cursor !== undefined && !signal.aborted);
  return paths;
}

/** Also dismisses a failure. A download in progress finishes, and its file is not shared. */
export function cancelLogExport(): void {
  currentExport?.abort();
  useLogExportStore.setState({ status: 'idle' }, true);
}

/** Opens the share sheet once every file is complete. Never rejects. */
export async function exportLog<Row extends LogRow>(request: ExportRequest<Row>): Promise<void> {
  if (useLogExportStore.getState().status === 'running') return;
  currentExport = new AbortController();
  const { signal } = currentExport;
  const { files, sharing } = getServices();
  const query = { logName: request.log.name, filter: request.filter };
  useLogExportStore.setState({ status: 'running', progress: null }, true);
  try {
    await files.clearFiles();
    const rowCount = await fetchRowCount(query);
    if (signal.aborted) return;
    const paths =
      rowCount === null
        ? await writeCachedRows(request)
        : await downloadFiles(query, rowCount, signal);
    if (signal.aborted) return;
    useLogExportStore.setState({ status: 'idle' }, true);
    if (paths.length > 0) await sharing.shareCsvFiles(paths);
  } catch (error) {
    if (signal.aborted) return;
    const errorMessage = convertToApiError(error).message;
    useLogExportStore.setState(
      { status: 'failed', errorMessage, retryExport: () => exportLog(request) },
      true,
    );
  }
}
