import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import type { FileStorage, PickedFile } from '../services/storage';
import { getErrorCode } from './errorCode';
import { deletePath, downloadToPath } from './fileSystem';

// On Android, react-native-share can share files only from the caches directory.
const FILES_DIRECTORY = `${RNFS.CachesDirectoryPath}/files`;

/** Returns the path for `fileName`, after deleting any earlier file with that name. */
async function prepareFilePath(fileName: string): Promise<string> {
  const path = `${FILES_DIRECTORY}/${fileName.replace(/[/\\:]/g, '-')}`;
  await RNFS.mkdir(FILES_DIRECTORY);
  await deletePath(path);
  return path;
}

async function readPickedFile(uri: string, name: string, maxBytes: number): Promise<PickedFile> {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.csv' }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') throw new Error(`Cannot copy ${name}: ${localCopy.copyError}`);
  try {
    const { size } = await RNFS.stat(localCopy.localUri);
    if (size > maxBytes) return { status: 'tooLarge' };
    const contentBase64 = await RNFS.readFile(localCopy.localUri, 'base64');
    return { status: 'picked', name, contentBase64 };
  } finally {
    await deletePath(localCopy.localUri);
  }
}

export const files: FileStorage = {
  async downloadFile({ fileName, onProgress, ...request }) {
    return downloadToPath(request, await prepareFilePath(fileName), onProgress);
  },

  async writeTextFile(fileName, text) {
    const path = await prepareFilePath(fileName);
    await RNFS.writeFile(path, text, 'utf8');
    return path;
  },

  readTextFile: (path) => RNFS.readFile(path, 'utf8'),

  clearFiles: () => deletePath(FILES_DIRECTORY),

  async pickCsvFile(maxBytes) {
    try {
      // types.csv is an array of MIME types on Android.
      const [file] = await pick({ type: [types.csv, types.plainText].flat() });
      // size is null if the document provider does not report it.
      if (file.size !== null && file.size > maxBytes) return { status: 'tooLarge' };
      return await readPickedFile(file.uri, file.name ?? 'Selected file', maxBytes);
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return { status: 'cancelled' };
      throw error;
    }
  },
};
