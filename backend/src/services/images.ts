import type { ImageSize } from '@foyer/contract/common';
import sharp, { type ResizeOptions } from 'sharp';
import { NotFoundError, ValidationError } from '../core/errors';
import { Image } from '../models/logs';

const THUMBNAIL_SIZE_PX = 192;
const MAX_INPUT_PIXELS = 20_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

class InvalidJpegError extends ValidationError {
  constructor(reason: string) {
    super({ field: 'jpegBase64', message: `jpegBase64 must be a JPEG image: ${reason}` });
  }
}

/** Throws a `ValidationError` unless `content` is a decodable JPEG. */
export async function resizeImage(content: Buffer, options: ResizeOptions): Promise<Buffer> {
  // sharp would also decode formats such as SVG, which must not be served as image/jpeg.
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new InvalidJpegError('the signature is missing');
  }

  const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXELS }).resize(options).jpeg();
  return image.toBuffer().catch((error: Error) => {
    throw new InvalidJpegError(error.message);
  });
}

export async function storeImage(orgId: string, content: Buffer): Promise<Image> {
  const thumbnail = await resizeImage(content, {
    width: THUMBNAIL_SIZE_PX,
    height: THUMBNAIL_SIZE_PX,
  });
  return Image.create({ orgId, content, thumbnail }, { returning: ['id'] });
}

/** The caller authorises the record that references `imageId`. */
export async function readImage(imageId: string | null, size: ImageSize): Promise<Buffer> {
  const column = size === 'full' ? 'content' : 'thumbnail';
  const image = imageId ? await Image.findByPk(imageId, { attributes: [column] }) : null;
  if (!image) throw new NotFoundError('Image');
  return image[column];
}
