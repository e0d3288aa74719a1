import { MAX_IMAGE_BYTES } from '@foyer/contract/controllerProtocol';
import { CommandError } from '../errors';

export function assertImageSize(jpeg: Buffer): void {
  if (jpeg.length > MAX_IMAGE_BYTES) throw new CommandError('image_too_large');
}

export function encodeImage(jpeg: Buffer): { jpegBase64: string } {
  // The backend closes a connection that exceeds its message size limit.
  assertImageSize(jpeg);
  return { jpegBase64: jpeg.toString('base64') };
}
