import { readFileSync } from 'node:fs';

export const HARDWARE_ASSET_DIRECTORY = new URL('./assets/', import.meta.url);
export const FRAME_RATE = 12;

const IVF_FILE_HEADER_BYTES = 32;
const IVF_FRAME_HEADER_BYTES = 12;

export function readAsset(fileName: string): Buffer {
  return readFileSync(new URL(fileName, HARDWARE_ASSET_DIRECTORY));
}

/** Returns the VP8 frames of an IVF file. The first is a keyframe. */
export function readClipFrames(fileName: string): Buffer[] {
  const file = readAsset(fileName);
  const frames: Buffer[] = [];
  let offset = IVF_FILE_HEADER_BYTES;
  while (offset < file.length) {
    const frameOffset = offset + IVF_FRAME_HEADER_BYTES;
    offset = frameOffset + file.readUInt32LE(offset);
    frames.push(file.subarray(frameOffset, offset));
  }
  return frames;
}

/** Selects the gate, lobby or car park scene that suits the camera's name. */
export function selectCameraAssetName(cameraName: string): string {
  if (/\bcar\b|park|garage|barrier|loading/i.test(cameraName)) return 'camera-3';
  if (/lobby|reception|hall|door|lift/i.test(cameraName)) return 'camera-2';
  return 'camera-1';
}
