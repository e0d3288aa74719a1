import type { ReactNode } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../services/views';
import { logError } from '../../utils/errors';
import { ScannerCamera } from '../views/ScannerCamera';

// A new array on each render would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScanner({ onScan, ...cameraProps }: QrScannerProps): ReactNode {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    // Reports the failure of a single frame. Scanning continues with the next.
    onError: logError,
  });
  return <ScannerCamera output={output} {...cameraProps} />;
}
