import type { TokenStorage } from '../../mobile/src/services/security';
import type {
  DownloadRequest,
  ImageCache,
  KeyValueStorage,
} from '../../mobile/src/services/storage';

export class FakeKeyValueStorage implements KeyValueStorage {
  private readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }

  async listKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }
}

const TOKEN_KEY = 'keychain:token';

export class FakeTokenStorage implements TokenStorage {
  isReadable = true;

  constructor(private readonly storage: KeyValueStorage) {}

  async readToken(): Promise<string | null> {
    if (!this.isReadable) throw new Error('The keychain is locked');
    return this.storage.getItem(TOKEN_KEY);
  }

  writeToken(token: string): Promise<void> {
    return this.storage.setItem(TOKEN_KEY, token);
  }

  deleteToken(): Promise<void> {
    return this.storage.removeItem(TOKEN_KEY);
  }
}

export class FakeImageCache implements ImageCache {
  readonly urisByUrl = new Map<string, string>();

  async loadImage({ url, headers }: DownloadRequest): Promise<string> {
    const cachedUri = this.urisByUrl.get(url);
    if (cachedUri) return cachedUri;
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const uri = URL.createObjectURL(await response.blob());
    this.urisByUrl.set(url, uri);
    return uri;
  }

  async removeImage(url: string): Promise<void> {
    this.urisByUrl.delete(url);
  }

  async clearImages(): Promise<void> {
    this.urisByUrl.clear();
  }
}
