import { createEmitterMethods, createNativeError, emitNativeEvent } from './nativeEvents';

export function createFileSystemModule() {
  const contents = new Map<string, Buffer>();

  function listPaths(path: string) {
    return [...contents.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  function completeDownload({ jobId, toFile }, text = 'content', headers = {}) {
    emitNativeEvent('DownloadBegin', { jobId, statusCode: 200, contentLength: -1, headers });
    emitNativeEvent('DownloadProgress', { jobId, contentLength: -1, bytesWritten: text.length });
    contents.set(toFile, Buffer.from(text));
    return { jobId, statusCode: 200, bytesWritten: text.length };
  }

  return {
    ...createEmitterMethods(),
    contents,
    completeDownload,
    RNFSCachesDirectoryPath: '/caches',
    RNFSDocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(async (options) => completeDownload(options)),
    mkdir: jest.fn().mockResolvedValue(null),
    exists: async (path) => listPaths(path).length > 0,
    stat: async (path) => ({ size: contents.get(path).length }),
    readFile: async (path) => contents.get(path).toString('base64'),
    writeFile: async (path, base64) => contents.set(path, Buffer.from(base64, 'base64')),
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, contents.get(sourcePath));
      contents.delete(sourcePath);
    },
    async unlink(path) {
      if (listPaths(path).length === 0) throw createNativeError('ENOENT');
      listPaths(path).forEach((key) => contents.delete(key));
    },
  };
}
