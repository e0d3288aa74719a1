import type { HttpDevice } from './config';
import { requestDevice } from './requestDevice';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export async function fetchSnapshot(device: HttpDevice): Promise<Buffer> {
  const body = await requestDevice(device, { path: device.url });
  if (!body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new Error('the snapshot URL did not return a JPEG');
  }
  return body;
}
