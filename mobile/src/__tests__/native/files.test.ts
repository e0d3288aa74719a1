import { native } from './support/nativeModules';
import { files } from '../../native/files';
import { createNativeError, emitNativeEvent } from './support/nativeEvents';

const fileSystem = native.RNFSManager;
const picker = native.RNDocumentPicker;

describe('downloadFile', () => {
  const request = {
    url: 'https://foyer.example.com/export',
    headers: { authorization: 'Bearer token' },
    fileName: 'log.csv',
    onProgress: jest.fn(),
  };

  it('returns the file, with lower-case header names', async () => {
    fileSystem.downloadFile.mockImplementation(async (options) =>
      fileSystem.completeDownload(options, 'a,b', { 'X-Row-Count': '251' }),
    );

    expect(await files.downloadFile(request)).toEqual({
      path: '/caches/files/log.csv',
      statusCode: 200,
      byteCount: 3,
      headers: { 'x-row-count': '251' },
    });
  });

  it('reports progress in bytes', async () => {
    const onProgress = jest.fn();

    await files.downloadFile({ ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith(7);
  });

  it('deletes the partial file of an interrupted transfer', async () => {
    fileSystem.downloadFile.mockImplementation(async ({ toFile }) => {
      fileSystem.contents.set(toFile, Buffer.from('a,'));
      throw createNativeError('EUNSPECIFIED', 'unexpected end of stream');
    });

    await expect(files.downloadFile(request)).rejects.toThrow('unexpected end of stream');
    expect(fileSystem.contents.size).toBe(0);
  });

  it('rejects when an interruption is reported only as resumable', async () => {
    fileSystem.downloadFile.mockImplementation(
      ({ jobId }) => new Promise(() => emitNativeEvent('DownloadResumable', { jobId })),
    );

    await expect(files.downloadFile(request)).rejects.toThrow('was interrupted');
  });

  it('leaves no earlier file at the path of a refused download', async () => {
    await files.writeTextFile('log.csv', 'earlier export');
    fileSystem.downloadFile.mockResolvedValue({ statusCode: 403, bytesWritten: 0 });

    expect(await files.downloadFile(request)).toMatchObject({ statusCode: 403 });
    expect(fileSystem.contents.size).toBe(0);
  });
});

describe('writeTextFile', () => {
  it('writes UTF-8', async () => {
    const path = await files.writeTextFile('people.csv', '\uFEFFZoë');

    expect(fileSystem.contents.get(path).toString('hex')).toBe('efbbbf5a6fc3ab');
  });

  it('replaces path separators in fileName', async () => {
    expect(await files.writeTextFile('../08/01.csv', '')).toBe('/caches/files/..-08-01.csv');
  });
});

describe('clearFiles', () => {
  it('deletes the written files', async () => {
    await files.writeTextFile('log.csv', 'a,b');

    await files.clearFiles();

    expect(fileSystem.contents.size).toBe(0);
  });

  it('resolves if no file was written', async () => {
    await expect(files.clearFiles()).resolves.toBeUndefined();
  });
});

describe('pickCsvFile', () => {
  function selectFile(text: string, size: number | null = text.length) {
    const uri = 'content://documents/42';
    picker.pick.mockResolvedValue([{ uri, name: 'Flats.csv', type: 'text/csv', size }]);
    picker.keepLocalCopy.mockImplementation(async () => {
      fileSystem.contents.set('/caches/1/picked.csv', Buffer.from(text));
      return [{ status: 'success', sourceUri: uri, localUri: 'file:///caches/1/picked.csv' }];
    });
  }

  it("returns the file's name and bytes", async () => {
    selectFile('a,b');

    expect(await files.pickCsvFile(3)).toEqual({
      status: 'picked',
      name: 'Flats.csv',
      contentBase64: 'YSxi',
    });
  });

  it('deletes its local copy', async () => {
    selectFile('a,b');

    await files.pickCsvFile(3);

    expect(fileSystem.contents.size).toBe(0);
  });

  it.each([4, null])(
    'returns tooLarge above maxBytes when the provider reports size %s',
    async (size) => {
      selectFile('a,bc', size);

      expect(await files.pickCsvFile(3)).toEqual({ status: 'tooLarge' });
    },
  );

  it('returns cancelled when the user closes the picker', async () => {
    picker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await files.pickCsvFile(3)).toEqual({ status: 'cancelled' });
  });

  it('rejects if the file cannot be copied', async () => {
    selectFile('a,b');
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(files.pickCsvFile(3)).rejects.toThrow('Cannot copy Flats.csv: No space left');
  });
});
