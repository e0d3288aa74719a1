import { REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import RNFS from 'react-native-fs';
import type { DownloadedFile, DownloadRequest } from '../services/storage';

const PROGRESS_INTERVAL_MS = 200;

export function convertToFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Deletes a file or a directory. `RNFS.unlink` alone rejects if `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

function runDownload(
  { url, headers }: DownloadRequest,
  path: string,
  onProgress?: (byteCount: number) => void,
): Promise<DownloadedFile> {
  return new Promise((resolve, reject) => {
    const responseHeaders: Record<string, string> = {};
    const download = RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: (response) => {
        for (const [name, value] of Object.entries(response.headers)) {
          responseHeaders[name.toLowerCase()] = value;
        }
      },
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS, an interruption that could be resumed leaves download.promise pending forever.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    download.promise.then(({ statusCode, bytesWritten }) => {
      resolve({ path, statusCode, byteCount: bytesWritten, headers: responseHeaders });
    }, reject);
  });
}

/** Deletes the partial file if the transfer fails. */
export async function downloadToPath(
  request: DownloadRequest,
  path: string,
  onProgress?: (byteCount: number) => void,
): Promise<DownloadedFile> {
  try {
    return await runDownload(request, path, onProgress);
  } catch (error) {
    await deletePath(path);
    throw error;
  }
}
