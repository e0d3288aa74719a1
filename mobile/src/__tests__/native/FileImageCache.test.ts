import { native } from './support/nativeModules';
import { FileImageCache } from '../../native/FileImageCache';

const fileSystem = native.RNFSManager;
const imageCache = new FileImageCache();
const request = {
  url: 'https://foyer.example.com/calls/1/snapshot?size=full',
  headers: { authorization: 'Bearer token' },
};

it('returns the URI of the downloaded file', async () => {
  expect(await imageCache.loadImage(request)).toBe(
    'file:///caches/images/calls_1_snapshot_size_full.jpg',
  );
  expect([...fileSystem.contents.keys()]).toEqual([
    '/caches/images/calls_1_snapshot_size_full.jpg',
  ]);
});

it('sends the request headers', async () => {
  await imageCache.loadImage(request);

  expect(fileSystem.downloadFile.mock.lastCall[0].headers).toEqual({
    authorization: 'Bearer token',
  });
});

it('does not download an image that an earlier launch cached', async () => {
  await imageCache.loadImage(request);

  await new FileImageCache().loadImage(request);

  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

it('shares one download between concurrent loads', async () => {
  await Promise.all([imageCache.loadImage(request), imageCache.loadImage(request)]);

  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

it('downloads again after an error status', async () => {
  fileSystem.downloadFile.mockResolvedValueOnce({ statusCode: 404, bytesWritten: 0 });

  await expect(imageCache.loadImage(request)).rejects.toThrow('returned status 404');
  await expect(imageCache.loadImage(request)).resolves.toMatch(/^file:/);
});

it('deletes a removed image', async () => {
  await imageCache.loadImage(request);

  await imageCache.removeImage(request.url);

  expect(fileSystem.contents.size).toBe(0);
});

it('deletes every image on clearImages', async () => {
  await imageCache.loadImage(request);

  await imageCache.clearImages();

  expect(fileSystem.contents.size).toBe(0);
});

it('deletes an image whose download completes after clearImages', async () => {
  fileSystem.downloadFile.mockImplementation(async (options) => {
    await imageCache.clearImages();
    return fileSystem.completeDownload(options);
  });

  await expect(imageCache.loadImage(request)).rejects.toThrow('was cleared');
  expect(fileSystem.contents.size).toBe(0);
});
