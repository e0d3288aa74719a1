export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
}

/** Images require the bearer token, and are cached only where sign-out can delete them. */
export interface ImageCache {
  /** Returns a URI for `Image`, downloading `url` unless it is cached. */
  loadImage(request: DownloadRequest): Promise<string>;
  removeImage(url: string): Promise<void>;
  clearImages(): Promise<void>;
}

export interface DownloadedFile {
  path: string;
  statusCode: number;
  byteCount: number;
  /** Response headers, with lower-case names. */
  headers: Record<string, string>;
}

export type PickedFile =
  { status: 'picked'; name: string; contentBase64: string } | { status: 'cancelled' | 'tooLarge' };

/** Temporary files in the app's cache directory. */
export interface FileStorage {
  /**
   * Rejects, and deletes the partial file, if the transfer is interrupted. With a status other than
   * 2xx it writes no file and may report no headers.
   */
  downloadFile(
    request: DownloadRequest & { fileName: string; onProgress: (byteCount: number) => void },
  ): Promise<DownloadedFile>;
  /** Writes UTF-8 and returns the path. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  readTextFile(path: string): Promise<string>;
  clearFiles(): Promise<void>;
  pickCsvFile(maxBytes: number): Promise<PickedFile>;
}
