/// <reference types="vite/client" />
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { QrScannerProps } from '../../../mobile/src/services/views';

// By default zxing-wasm downloads its binary from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const PROMPT_STYLE: CSSProperties = {
  margin: 'auto',
  maxWidth: 160,
  color: 'white',
  font: '14px/20px system-ui, sans-serif',
  textAlign: 'center',
};

// The transparent input covers the view, so that a click or a dropped file reaches it anywhere.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** Decodes a chosen image file instead of camera frames. */
export function BrowserQrScanner({ isActive, onScan, style }: QrScannerProps): ReactNode {
  const [prompt, setPrompt] = useState('Choose or drop an image of a QR code');

  async function decodeSelectedImage(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    const [barcode] = await readBarcodes(file, { formats: ['QRCode'] });
    input.value = '';
    if (barcode?.isValid) onScan(barcode.text);
    else setPrompt(`No QR code in ${file.name}. Choose another image.`);
  }

  return (
    <View style={style}>
      <span style={PROMPT_STYLE}>{prompt}</span>
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        disabled={!isActive}
        onChange={(event) => decodeSelectedImage(event.target)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
