import type { Services } from '../../../mobile/src/services';
import type { PickedFile } from '../../../mobile/src/services/storage';
import { FakeFileStorage } from '../../fakes/files';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

class BrowserFileStorage extends FakeFileStorage {
  override async pickCsvFile(maxBytes: number): Promise<PickedFile> {
    const file = await chooseFile('.csv,.tsv,.txt');
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    const binaryString = Array.from(await file.bytes(), (byte) => String.fromCharCode(byte)).join(
      '',
    );
    return { status: 'picked', name: file.name, contentBase64: btoa(binaryString) };
  }
}

/** Sharing a file downloads it, and sharing text copies it. */
export function createBrowserFileServices(): Pick<Services, 'files' | 'sharing'> {
  const files = new BrowserFileStorage();

  async function downloadFiles(paths: string[]): Promise<void> {
    for (const [path, content] of files.filesByPath) {
      if (paths.includes(path)) {
        Object.assign(document.createElement('a'), {
          href: URL.createObjectURL(content),
          download: path,
        }).click();
      }
    }
  }

  function copyText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }

  return { files, sharing: { copyText, shareText: copyText, shareCsvFiles: downloadFiles } };
}
