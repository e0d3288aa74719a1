import type { DownloadedFile, FileStorage, PickedFile } from '../../mobile/src/services/storage';

export class FakeFileStorage implements FileStorage {
  /** A file's path is its name. */
  readonly filesByPath = new Map<string, Blob>();
  pickedFile: PickedFile = { status: 'cancelled' };

  async downloadFile({
    url,
    headers,
    fileName,
    onProgress,
  }: Parameters<FileStorage['downloadFile']>[0]): Promise<DownloadedFile> {
    const response = await fetch(url, { headers });
    const content = await response.blob();
    onProgress(content.size);
    this.filesByPath.set(fileName, content);
    return {
      path: fileName,
      statusCode: response.status,
      byteCount: content.size,
      headers: Object.fromEntries(response.headers),
    };
  }

  async writeTextFile(fileName: string, text: string): Promise<string> {
    this.filesByPath.set(fileName, new Blob([text]));
    return fileName;
  }

  async readTextFile(path: string): Promise<string> {
    const content = this.filesByPath.get(path);
    if (!content) throw new Error(`No file exists at path ${path}`);
    return content.text();
  }

  async clearFiles(): Promise<void> {
    this.filesByPath.clear();
  }

  async pickCsvFile(_maxBytes: number): Promise<PickedFile> {
    return this.pickedFile;
  }
}
