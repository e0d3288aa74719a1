import RNFS from 'react-native-fs';
import type { DownloadRequest, ImageCache } from '../services/storage';
import { convertToFileUrl, deletePath, downloadToPath } from './fileSystem';

const IMAGES_DIRECTORY = `${RNFS.CachesDirectoryPath}/images`;

function getImagePath(url: string): string {
  const fileName = url.replace(/^https?:\/\/[^/]+\//, '').replace(/[^\w-]/g, '_');
  return `${IMAGES_DIRECTORY}/${fileName}.jpg`;
}

export class FileImageCache implements ImageCache {
  private readonly pendingLoads = new Map<string, Promise<string>>();
  private clearCount = 0;

  loadImage(request: DownloadRequest): Promise<string> {
    const pendingLoad =
      this.pendingLoads.get(request.url) ??
      this.resolveImageUri(request).finally(() => this.pendingLoads.delete(request.url));
    this.pendingLoads.set(request.url, pendingLoad);
    return pendingLoad;
  }

  async removeImage(url: string): Promise<void> {
    await deletePath(getImagePath(url));
  }

  async clearImages(): Promise<void> {
    this.clearCount += 1;
    await deletePath(IMAGES_DIRECTORY);
  }

  private async resolveImageUri(request: DownloadRequest): Promise<string> {
    const initialClearCount = this.clearCount;
    const path = getImagePath(request.url);
    if (!(await RNFS.exists(path))) await this.downloadImage(request, path);
    if (this.clearCount !== initialClearCount) {
      await deletePath(path);
      throw new Error(`The image cache was cleared while loading ${request.url}`);
    }
    return convertToFileUrl(path);
  }

  private async downloadImage(request: DownloadRequest, path: string): Promise<void> {
    // The rename prevents a killed process from leaving a truncated image at path.
    const partialPath = `${path}.part`;
    await RNFS.mkdir(IMAGES_DIRECTORY);
    const { statusCode } = await downloadToPath(request, partialPath);
    if (statusCode !== 200) throw new Error(`GET ${request.url} returned status ${statusCode}`);
    await RNFS.moveFile(partialPath, path);
  }
}
