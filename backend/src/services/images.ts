import type { ImageSize } from '@foyer/contract/common';
import sharp, { type ResizeOptions } from 'sharp';
import { NotFoundError } from '../core/errors';
import { Image } from '../models/logs';

const THUMBNAIL_SIZE_PX = 192;
const MAX_INPUT_PIXELS = 20_000_000;

/** Rejects if `content` is not a decodable image. */
export function resizeImage(content: Buffer, options: ResizeOptions): Promise<Buffer> {
  return sharp(content, { limitInputPixels: MAX_INPUT_PIXELS }).resize(options).jpeg().toBuffer();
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
