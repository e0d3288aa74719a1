import type { ReactNode } from 'react';
import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../services/views';
import { ScannerCamera } from '../views/ScannerCamera';

// A new array on each render would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes with AVFoundation, so that the iOS app does not link ML Kit. */
export function QrScanner({ onScan, ...cameraProps }: QrScannerProps): ReactNode {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: (objects) => {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });
  return <ScannerCamera output={output} {...cameraProps} />;
}
